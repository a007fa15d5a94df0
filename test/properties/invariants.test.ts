import type { RingerMode } from '@/domain/ringerMode';

import {
  createPropertyChecker,
  MAX_DETECTION_DELAY_MS,
  PROPERTY_TIMEOUT_MS,
} from './checkProperty';
import { type Action, OUTSIDE_OFFSET_M, type Scenario, unpredictableScenario } from './scenario';
import type { Simulation } from './Simulation';
import { getStrictestMode, type World } from './World';

const WAIT_FOR_DETECTION: Action = { type: 'advanceTime', durationMs: MAX_DETECTION_DELAY_MS };
const EXIT_ACTIONS: Action[] = [
  { type: 'move', offsetM: OUTSIDE_OFFSET_M },
  { type: 'setWifi', ssid: null },
  WAIT_FOR_DETECTION,
];

jest.setTimeout(PROPERTY_TIMEOUT_MS);

/** Returns the actions that end everything that takes precedence over a zone or hides it. */
function listRecoveryActions(world: World, hasUserChosenMode: boolean): Action[] {
  const actions: Action[] = [
    { type: 'setPositionQuality', quality: 'precise' },
    { type: 'advanceTime', durationMs: 0 },
  ];
  for (const key of world.revokedPermissions) actions.push({ type: 'togglePermission', key });
  if (!world.isLocationEnabled) actions.push({ type: 'toggleLocation' });
  if (world.isUserDndEnabled) actions.push({ type: 'toggleDnd' });
  if (world.call.status !== 'idle') actions.push({ type: 'endCall' });
  if (hasUserChosenMode) actions.push({ type: 'clearOverride' });
  return [...actions, WAIT_FOR_DETECTION];
}

/** Returns the modes that may replace the snapshot, depending on when the app noticed a zone. */
function listChosenModes({ initialMode, actions }: Scenario): RingerMode[] {
  const modes = actions.flatMap((action) => ('mode' in action ? [action.mode] : []));
  const hasLostDndAccess = actions.some((action) => 'key' in action && action.key === 'dndAccess');
  const isSilentDowngraded = hasLostDndAccess && [initialMode, ...modes].includes('silent');
  return isSilentDowngraded ? [...modes, 'vibrate'] : modes;
}

async function readEffects({ app: { device }, services }: Simulation) {
  return {
    status: await services.automation.getStatus(),
    eventCount: services.activity.listEvents().length,
    writeCount: device.ringerWrites.length,
    positionRequestCount: device.location.requestCount,
    registrationCount: device.location.registrationCount,
  };
}

async function recordRepeatedRun(simulation: Simulation) {
  await simulation.runAction({ type: 'repeatRun' });
  const before = await readEffects(simulation);
  await simulation.runAction({ type: 'repeatRun' });
  return { before, after: await readEffects(simulation) };
}

async function simulateScenario(simulation: Simulation, scenario: Scenario) {
  const { world, recorder } = simulation;
  const { device } = simulation.app;
  const chosenModes = listChosenModes(scenario);
  const repeatedRuns = [];
  const actionsThatEndedDnd: Action[] = [];

  for (const action of scenario.actions) {
    await simulation.runAction(action);
    if (action.type === 'repeatRun') repeatedRuns.push(await recordRepeatedRun(simulation));
    if (world.isUserDndEnabled && !device.isDndEnabled) actionsThatEndedDnd.push(action);
  }

  const recoveryActions = listRecoveryActions(world, chosenModes.length > 0);
  for (const action of recoveryActions) await simulation.runAction(action);
  const occupiedZones = world.listWatchedZones().filter((zone) => world.isPhoneIn(zone));
  const { sessions } = await simulation.services.automation.getStatus();
  const settledMode = device.ringerMode;

  for (const action of EXIT_ACTIONS) await simulation.runAction(action);
  const { restoreMode } = await simulation.services.automation.getStatus();
  const loggedSwitches = simulation.services.activity
    .listEvents()
    .filter((event) => event.fromMode !== event.toMode)
    .map(({ at, fromMode, toMode }) => ({ at, fromMode, toMode }));

  return {
    occupiedZones,
    settledZoneNames: sessions.map((session) => session.zone.name),
    settledMode,
    userModes: [scenario.initialMode, ...chosenModes],
    finalMode: device.ringerMode,
    finalRestoreMode: restoreMode,
    repeatedRuns,
    actionsThatEndedDnd,
    loggedSwitches,
    actualSwitches: recorder.switches,
    maxWriteCountPerRun: recorder.maxWriteCountPerRun,
  };
}

const checkProperty = createPropertyChecker(unpredictableScenario, simulateScenario);

describe('with actions in quick succession, bad positions and deaths during a run', () => {
  beforeAll(() => {
    // A death that is injected during geofence registration is logged as a failed registration.
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  it('the sessions settle on the zones that the phone is in', () =>
    checkProperty(({ settledZoneNames, occupiedZones }) => {
      expect(new Set(settledZoneNames)).toEqual(new Set(occupiedZones.map((zone) => zone.name)));
    }));

  it('the mode settles on the effective mode', () =>
    checkProperty(({ settledMode, occupiedZones }) => {
      if (occupiedZones.length > 0) expect(settledMode).toBe(getStrictestMode(occupiedZones));
    }));

  it('leaving every zone returns to a mode that the user set', () =>
    checkProperty(({ finalMode, userModes }) => {
      expect(userModes).toContain(finalMode);
    }));

  it('no snapshot remains after the restore', () =>
    checkProperty(({ finalRestoreMode }) => {
      expect(finalRestoreMode).toBeNull();
    }));

  it('a repeated run changes nothing', () =>
    checkProperty(({ repeatedRuns }) => {
      for (const { before, after } of repeatedRuns) expect(after).toEqual(before);
    }));

  it('the automation never ends the user’s own DND', () =>
    checkProperty(({ actionsThatEndedDnd }) => {
      expect(actionsThatEndedDnd).toEqual([]);
    }));

  it('a run writes the ringer at most once', () =>
    checkProperty(({ maxWriteCountPerRun }) => {
      expect(maxWriteCountPerRun).toBeLessThanOrEqual(1);
    }));

  it('no event claims a switch that did not happen', () =>
    checkProperty(({ loggedSwitches, actualSwitches }) => {
      expect(actualSwitches).toEqual(expect.arrayContaining(loggedSwitches));
    }));
});
