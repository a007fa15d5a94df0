import { createTestApp } from '@test/createTestApp';
import { DAYCARE_CONTACT, getPositionAt } from '@test/fixtures';
import * as fc from 'fast-check';

import { MINUTE_MS, SECOND_MS } from '@/domain/duration';

import { OUTSIDE_OFFSET_M, type Scenario } from './scenario';
import { Simulation } from './Simulation';

/** The number of sequences in each test file. */
const SEQUENCE_COUNT = readIntegerVariable('PROPERTY_SEQUENCE_COUNT', 30);
const SEED = readIntegerVariable('PROPERTY_SEED', 1);

/** Includes time to shrink a counterexample. */
export const PROPERTY_TIMEOUT_MS = 5 * MINUTE_MS + SEQUENCE_COUNT * SECOND_MS;

/** The longest interval between position checks, which repair a lost geofence event. */
export const MAX_DETECTION_DELAY_MS = 30 * MINUTE_MS;

function readIntegerVariable(name: string, defaultValue: number): number {
  const value = Number(process.env[name] ?? defaultValue);
  if (!Number.isInteger(value) || value < 1) {
    throw new Error(`${name} must be a positive integer, received ${process.env[name]}`);
  }
  return value;
}

/**
 * Returns a function that asserts one property of the result of `simulate` for each generated
 * scenario. The properties share a seed, so each scenario is simulated once and its result reused.
 */
export function createPropertyChecker<Result>(
  arbitrary: fc.Arbitrary<Scenario>,
  simulate: (simulation: Simulation, scenario: Scenario) => Promise<Result>,
): (assertProperty: (result: Result) => void) => Promise<void> {
  const resultCache = new Map<string, Result>();

  async function runScenario(scenario: Scenario): Promise<Result> {
    const position = getPositionAt(OUTSIDE_OFFSET_M);
    const app = await createTestApp({ ringerMode: scenario.initialMode, position });
    try {
      const simulation = new Simulation(app);
      await app.services.contacts.addContact(DAYCARE_CONTACT);
      for (const zone of scenario.zones) await simulation.runAction({ type: 'saveZone', zone });
      return await simulate(simulation, scenario);
    } finally {
      app.sqlite.close();
    }
  }

  return (assertProperty) => {
    const property = fc.asyncProperty(arbitrary, async (scenario) => {
      const cacheKey = JSON.stringify(scenario);
      const result = resultCache.get(cacheKey) ?? (await runScenario(scenario));
      resultCache.set(cacheKey, result);
      assertProperty(result);
    });
    // A biased run spends its first sequences on very short ones.
    return fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED, unbiased: true });
  };
}
