import { GEOFENCER_INTERVAL_MS } from '@test/fakes/FakeDevice';

import { HOUR_MS, SECOND_MS } from '@/domain/duration';

import {
  createPropertyChecker,
  MAX_DETECTION_DELAY_MS,
  PROPERTY_TIMEOUT_MS,
} from './checkProperty';
import { RingerModel } from './RingerModel';
import { type Action, OUTSIDE_OFFSET_M, predictableScenario, type Scenario } from './scenario';
import type { Simulation } from './Simulation';
import type { World } from './World';

const RECONNECT_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_HOLD_MS = 3 * HOUR_MS;

jest.setTimeout(PROPERTY_TIMEOUT_MS);

/** Returns how long the app may take to react to `action`. */
function getAllowedDelayMs(action: Action, world: World): number {
  if (action.type === 'move') {
    return world.isDeliveringEvents ? GEOFENCER_INTERVAL_MS : MAX_DETECTION_DELAY_MS;
  }
  return action.type === 'setWifi' && action.ssid === null ? RECONNECT_TIMEOUT_MS : SECOND_MS;
}

async function simulateScenario(simulation: Simulation, { initialMode, actions }: Scenario) {
  const { world } = simulation;
  const { device } = simulation.app;
  const model = new RingerModel(world, initialMode);
  let locationToggledAt = 0;

  async function runStep(action: Action) {
    const previousWriteCount = device.ringerWrites.length;
    if (action.type === 'toggleLocation') locationToggledAt = device.clock.now;
    if (await simulation.runAction(action)) model.applyAction(action);
    // Advancing time would restart a killed process before the next action.
    if (action.type !== 'killProcess') await device.advanceTime(getAllowedDelayMs(action, world));

    // A hold counts from the last position check, whose time the model does not know.
    const earliestHoldDeadline = locationToggledAt + MAX_HOLD_MS - MAX_DETECTION_DELAY_MS;
    if (!world.isLocationEnabled && device.clock.now >= earliestHoldDeadline) {
      await device.advanceTime(MAX_DETECTION_DELAY_MS);
      model.expireHeldZones();
    }
    return {
      mode: device.ringerMode,
      expectedMode: model.expectedMode,
      quietZoneWrites: model.wasQuietThroughout
        ? device.ringerWrites.slice(previousWriteCount)
        : [],
    };
  }

  const steps = [];
  for (const action of actions) steps.push(await runStep(action));

  await runStep({ type: 'endCall' });
  await runStep({ type: 'setWifi', ssid: null });
  if (!world.isLocationEnabled) await runStep({ type: 'toggleLocation' });
  const exitStep = await runStep({ type: 'move', offsetM: OUTSIDE_OFFSET_M });
  return { steps, exitStep };
}

const checkProperty = createPropertyChecker(predictableScenario, simulateScenario);

describe('when the app has time to react to each action', () => {
  it('the mode is the one that the zones, calls and choices of the user imply', () =>
    checkProperty(({ steps }) => {
      expect(steps.map((step) => step.mode)).toEqual(steps.map((step) => step.expectedMode));
    }));

  it('Normal is not written in a quiet zone, even briefly, without a call or a choice', () =>
    checkProperty(({ steps }) => {
      expect(steps.flatMap((step) => step.quietZoneWrites)).not.toContain('normal');
    }));

  it('leaving every zone returns to the snapshot, or keeps the manual choice', () =>
    checkProperty(({ exitStep }) => {
      expect(exitStep.mode).toBe(exitStep.expectedMode);
    }));
});
