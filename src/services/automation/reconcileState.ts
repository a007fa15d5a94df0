import { applyReadBack } from '@/domain/automation/ringer';
import { isPositionCheckDue } from '@/domain/automation/schedule';
import type { AutomationState, RunContext } from '@/domain/automation/state';
import { computeTransition } from '@/domain/automation/transition';
import type { Trigger } from '@/domain/trigger';
import { addWakeup } from '@/domain/wakeups';

import type { Dependencies } from '../dependencies';
import { readRunContext } from './readContext';
import { syncGeofences } from './syncGeofences';
import { syncMonitor, syncService } from './syncMonitor';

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
  const context = await readRunContext(dependencies, trigger);

  let previous = stores.automation.loadState();
  if (previous.pendingMode === context.ringer.mode) {
    // The process died after a write and before its read-back was committed.
    previous = finishWrite(dependencies, previous, context);
  }

  const transition = computeTransition(previous, context);
  stores.automation.commitTransition(previous, transition, context.now);

  let { state } = transition;
  let { ringer } = context;
  if (state.pendingMode !== null) {
    // Android 17 ignores a background write from an app without a foreground service.
    if (!context.isServiceRunning) await syncService(dependencies, state, context);
    ringer = await device.ringer.setMode(state.pendingMode);
    state = finishWrite(dependencies, state, { ...context, ringer });
  }

  await syncMonitor(dependencies, state, { ...context, ringer });
  await syncGeofences(dependencies, context);
  recordWakeup(dependencies, context);
  pruneSessions(dependencies, context);
  return { isPositionCheckDue: isPositionCheckDue(state, context) };
}

/** Commits `context.ringer` as the read-back of the write of `pendingState.pendingMode`. */
function finishWrite(
  { device, stores }: Dependencies,
  pendingState: AutomationState,
  { ringer, call, isCallerImportant }: RunContext,
): AutomationState {
  const state = applyReadBack(pendingState, ringer);
  const isRingingThrough = state.ringThroughState === 'active' && ringer.mode === 'normal';
  if (isRingingThrough && isCallerImportant && call.status === 'ringing') {
    // A call that arrived muted stays inaudible after the switch to Normal.
    device.calls.ensureRingtonePlaying();
  }
  stores.automation.commitReadBack(pendingState, state, ringer.mode);
  return state;
}

function recordWakeup({ stores }: Dependencies, { trigger, now }: RunContext): void {
  if (LOCATION_WAKEUP_TRIGGERS.includes(trigger.type)) {
    stores.settings.setWakeupTimes(addWakeup(stores.settings.getWakeupTimes(), now));
  }
}

function pruneSessions({ stores }: Dependencies, { trigger, now }: RunContext): void {
  if (trigger.type === 'alarm' || trigger.type === 'foreground') {
    stores.sessions.deleteExpiredSessions(now);
  }
}
