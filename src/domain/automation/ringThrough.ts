import { isExternalDndEnabled } from './ringer';
import { getEffectiveZone } from './session';
import type { AutomationState, RunContext } from './state';

/** Starts ring-through for an important caller, and ends it with the call. */
export function updateRingThrough(state: AutomationState, context: RunContext): AutomationState {
  const { call, isCallerImportant } = context;

  // Another caller can be ringing before a run has read the idle state between the two calls.
  const hasCallEnded = call.status === 'idle' || (call.status === 'ringing' && !isCallerImportant);
  // Once a dismissed call is answered, the next important caller is a waiting call.
  const hasDismissalEnded = state.ringThroughState === 'dismissed' && call.status === 'offhook';
  if (hasCallEnded || hasDismissalEnded) return { ...state, ringThroughState: 'idle' };

  const effectiveMode = getEffectiveZone(state.sessions)?.mode ?? 'normal';
  const shouldStart =
    state.ringThroughState === 'idle' &&
    isCallerImportant &&
    effectiveMode !== 'normal' &&
    state.manualMode !== 'normal' &&
    !isExternalDndEnabled(state, context.ringer);
  return shouldStart ? { ...state, ringThroughState: 'active' } : state;
}
