import { applyReadBack } from '@/domain/automation/ringer';
import { isPositionCheckDue } from '@/domain/automation/schedule';
import type { AutomationState, RunContext } from '@/domain/automation/state';
import { computeTransition } from '@/domain/automation/transition';
import type { RingerState } from '@/domain/ringerMode';
import type { Trigger } from '@/domain/trigger';
import { addWakeup } from '@/domain/wakeups';

import type { Dependencies } from '../dependencies';
import { syncGeofences, syncMonitor, syncService } from './monitoring';
import { isImportantCall, readContext } from './readContext';

const LOCATION_WAKEUP_TRIGGERS: readonly Trigger['type'][] = [
  'geofenceEnter',
  'geofenceExit',
  'positionResult',
];

/** One run: read, decide, commit, write the ringer, commit the read-back. Runs must not overlap. */
export async function reconcileState(
  dependencies: Dependencies,
  trigger: Trigger,
): Promise<{ isPositionCheckDue: boolean }> {
  const { device, stores } = dependencies;
  const statusContext = await readContext(dependencies);
  const { now, ringer, call } = statusContext;
  const isCallerImportant = isImportantCall(dependencies, call);
  const context: RunContext = { ...statusContext, trigger, isCallerImportant };

  function finishWrite(pendingState: AutomationState, readBack: RingerState): AutomationState {
    const nextState = applyReadBack(pendingState, readBack);
    const isRingingThrough = nextState.ringThroughState === 'active' && readBack.mode === 'normal';
    if (isRingingThrough && isCallerImportant && call.status === 'ringing') {
      device.calls.ensureRingtonePlaying();
    }
    stores.automation.commitReadBack(pendingState, nextState, readBack.mode);
    return nextState;
  }

  let previous = stores.automation.loadState();
  // The process died after a write and before its read-back was committed.
  if (previous.pendingMode === ringer.mode) previous = finishWrite(previous, ringer);

  const transition = computeTransition(previous, context);
  if (previous.pendingMode !== null && previous.pendingMode !== transition.state.pendingMode) {
    // The process died before a write that this run does not repeat, so its events show no switch.
    const [newestEvent] = stores.events.listEvents();
    if (newestEvent) stores.events.completePendingEvents(newestEvent.fromMode);
  }
  stores.automation.commitTransition(previous, transition, now);

  let { state } = transition;
  if (state.pendingMode !== null) {
    // Android 17 ignores a background write from an app without a foreground service.
    if (!context.isServiceRunning) await syncService(dependencies, state, context);
    state = finishWrite(state, await device.ringer.setMode(state.pendingMode));
  }

  await syncMonitor(dependencies, state, { ...context, ringer: device.ringer.getMode() });
  await syncGeofences(dependencies, context);

  stores.sessions.deleteExpiredSessions(now);
  if (LOCATION_WAKEUP_TRIGGERS.includes(trigger.type)) {
    stores.settings.setWakeupTimes(addWakeup(stores.settings.getWakeupTimes(), now));
  }
  return { isPositionCheckDue: isPositionCheckDue(state, context) };
}
