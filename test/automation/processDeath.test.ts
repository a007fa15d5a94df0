import { createTestApp, type TestApp } from '@test/createTestApp';
import { ProcessDeathInjector } from '@test/fakes/ProcessDeathInjector';
import {
  createAppInZone,
  DAYCARE_CONTACT,
  INSIDE_POSITION,
  movePhone,
  OUTSIDE_POSITION,
  saveLocationZone,
  saveWifiZone,
  STUDIO_ZONE,
} from '@test/fixtures';

import { MINUTE_MS } from '@/domain/duration';

type Step = (app: TestApp) => Promise<unknown>;

type Scenario = { name: string; setupSteps: Step[]; action: Step };

const BEFORE_FIRST_COMMIT_INDEX = 0;
const AFTER_FIRST_COMMIT_INDEX = 1;

const enterZone: Step = (app) => movePhone(app, INSIDE_POSITION);
const leaveZone: Step = (app) => movePhone(app, OUTSIDE_POSITION);
const tapNormal: Step = (app) => app.services.automation.setManualMode('normal');
const tapSilent: Step = (app) => app.services.automation.setManualMode('silent');
const clearOverride: Step = (app) => app.services.automation.clearManualOverride();
const pressVolumeUp: Step = (app) => app.device.setRingerMode('normal');
const connectWifi: Step = (app) => app.device.connectWifi(STUDIO_ZONE.ssid);
const changeWifi: Step = (app) => app.device.connectWifi('Guest');
const disconnectWifi: Step = (app) => app.device.disconnectWifi();
const waitOneMinute: Step = (app) => app.device.advanceTime(MINUTE_MS);
const startImportantCall: Step = (app) => app.device.startCall(DAYCARE_CONTACT.number);
const endCall: Step = (app) => app.device.endCall();
const enableDnd: Step = (app) => app.device.setDndEnabled(true);
const disableDnd: Step = (app) => app.device.setDndEnabled(false);

const DEVICE_SCENARIOS: Scenario[] = [
  { name: 'entering a zone', setupSteps: [], action: enterZone },
  { name: 'leaving a zone', setupSteps: [enterZone], action: leaveZone },
  { name: 'leaving one of two zones', setupSteps: [enterZone, connectWifi], action: leaveZone },
  { name: 'an override with the volume keys', setupSteps: [enterZone], action: pressVolumeUp },
  { name: 'leaving under an override', setupSteps: [enterZone, tapNormal], action: leaveZone },
  { name: 'connecting to Wi-Fi', setupSteps: [tapNormal], action: connectWifi },
  { name: 'changing the network', setupSteps: [tapNormal, connectWifi], action: changeWifi },
  { name: 'a Wi-Fi disconnection', setupSteps: [tapNormal, connectWifi], action: disconnectWifi },
  {
    name: 'the restore of Silent after a Wi-Fi disconnection',
    setupSteps: [tapSilent, connectWifi, waitOneMinute, disconnectWifi],
    action: waitOneMinute,
  },
  { name: 'the start of ring-through', setupSteps: [enterZone], action: startImportantCall },
  { name: 'the end of ring-through', setupSteps: [enterZone, startImportantCall], action: endCall },
  {
    name: 'the restore after ring-through',
    setupSteps: [enterZone, startImportantCall, leaveZone],
    action: endCall,
  },
  { name: 'the end of the user’s DND', setupSteps: [enableDnd, enterZone], action: disableDnd },
];

const DASHBOARD_SCENARIOS: Scenario[] = [
  { name: 'an override to Normal', setupSteps: [enterZone], action: tapNormal },
  { name: 'an override to Silent', setupSteps: [connectWifi], action: tapSilent },
  { name: 'resuming switching', setupSteps: [enterZone, tapNormal], action: clearOverride },
];

async function readOutcome(app: TestApp) {
  const { sessions, effectiveZone, ...status } = await app.services.automation.getStatus();
  return {
    ...status,
    activeZoneNames: sessions.map((session) => session.zone.name),
    isDndEnabled: app.device.isDndEnabled,
    isRingtonePlaying: app.device.calls.isRingtonePlaying,
    events: app.services.activity.listEvents().map(({ id, at, zoneId, ...event }) => event),
  };
}

async function runScenario({ setupSteps, action }: Scenario, deathIndex: number | null) {
  const app = await createTestApp({ ringerMode: 'vibrate', position: OUTSIDE_POSITION });
  const injector = new ProcessDeathInjector(app.device, app.sqlite);
  await app.services.contacts.addContact(DAYCARE_CONTACT);
  await saveLocationZone(app);
  await saveWifiZone(app);
  for (const runStep of setupSteps) await runStep(app);

  const { hasDied, reachedPoints } = await injector.runAction(() => action(app), deathIndex);
  await app.device.advanceTime(5 * MINUTE_MS);

  const outcome = await readOutcome(app);
  app.sqlite.close();
  return { outcome, hasDied, deathPoints: reachedPoints };
}

async function expectSameOutcomeAfterEachDeath(scenario: Scenario, firstDeathIndex: number) {
  const { outcome: expectedOutcome, deathPoints } = await runScenario(scenario, null);
  expect(deathPoints.length).toBeGreaterThan(firstDeathIndex);

  for (let deathIndex = firstDeathIndex; deathIndex < deathPoints.length; deathIndex += 1) {
    const { outcome, hasDied } = await runScenario(scenario, deathIndex);
    // The key names the death point in a failure's diff.
    const key = `${deathIndex}: ${deathPoints[deathIndex]}`;
    expect(hasDied).toBe(true);
    expect({ [key]: outcome }).toEqual({ [key]: expectedOutcome });
  }
}

describe('a process death before or after any commit or ringer write', () => {
  it.each(DEVICE_SCENARIOS)('does not change the outcome of $name', async (scenario) => {
    await expectSameOutcomeAfterEachDeath(scenario, BEFORE_FIRST_COMMIT_INDEX);
  });
});

describe.each(DASHBOARD_SCENARIOS)('$name on the Dashboard', (scenario) => {
  it('survives any process death after its first commit', async () => {
    await expectSameOutcomeAfterEachDeath(scenario, AFTER_FIRST_COMMIT_INDEX);
  });

  it('has no effect after a process death before its first commit', async () => {
    const expected = await runScenario({ ...scenario, action: async () => {} }, null);

    const { outcome } = await runScenario(scenario, BEFORE_FIRST_COMMIT_INDEX);

    expect(outcome).toEqual(expected.outcome);
  });
});

describe('the event of a write that a process death prevented', () => {
  async function dieBeforeWrite(app: TestApp, action: Step): Promise<void> {
    const injector = new ProcessDeathInjector(app.device, app.sqlite);
    await injector.runAction(() => action(app), AFTER_FIRST_COMMIT_INDEX);
  }

  it('shows no switch when the user’s DND cancels the write', async () => {
    const { app } = await createAppInZone({ zone: { mode: 'vibrate' } });
    await enableDnd(app);
    await dieBeforeWrite(app, tapNormal);

    await waitOneMinute(app);

    expect(app.services.activity.listEvents()[0]).toMatchObject({
      cause: 'manual',
      fromMode: 'silent',
      toMode: 'silent',
    });
  });

  it('shows no switch when the next run writes another mode', async () => {
    const app = await createTestApp();
    await saveWifiZone(app);
    await saveWifiZone(app, { name: 'Library', ssid: 'Library', mode: 'silent' });
    await dieBeforeWrite(app, connectWifi);

    await app.device.connectWifi('Library');

    expect(app.services.activity.listEvents().at(-1)).toMatchObject({
      zoneName: STUDIO_ZONE.name,
      fromMode: 'normal',
      toMode: 'normal',
    });
  });
});
