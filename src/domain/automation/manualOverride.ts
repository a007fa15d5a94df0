import type { RingerMode } from '../ringerMode';
import { getPermittedMode, isExternalDndEnabled } from './ringer';
import type { AutomationState, RunContext, Session } from './state';

/** Returns whether the user changed the mode with the phone's own controls since the last run. */
export function hasUserChangedRinger(previous: AutomationState, { ringer }: RunContext): boolean {
  return (
    previous.snapshot !== null &&
    !isExternalDndEnabled(previous, ringer) &&
    ringer.mode !== previous.observedMode &&
    ringer.mode !== previous.pendingMode
  );
}

/** Returns the mode tapped on the Dashboard, or `null` if there was no tap or it changes nothing. */
export function getSelectedMode({ trigger, ringer, permissions }: RunContext): RingerMode | null {
  if (trigger.type !== 'modeSelected') return null;
  const selectedMode = getPermittedMode(trigger.mode, ringer, permissions);
  return selectedMode === ringer.mode ? null : selectedMode;
}

/** Starts, changes or clears the override on the user's request. */
export function applyUserChoice(previous: AutomationState, context: RunContext): AutomationState {
  if (context.trigger.type === 'overrideCleared') return { ...previous, manualMode: null };

  const changedMode = hasUserChangedRinger(previous, context) ? context.ringer.mode : null;
  const manualMode = getSelectedMode(context) ?? changedMode;
  if (manualMode === null) return previous;

  // A change that another trigger finds together with a new call was made before that call.
  const isNewChange = ['modeSelected', 'ringer'].includes(context.trigger.type);
  const isDuringCall =
    previous.ringThroughState !== 'idle' || (context.isCallerImportant && isNewChange);
  return { ...previous, manualMode, ringThroughState: isDuringCall ? 'dismissed' : 'idle' };
}

/**
 * Returns whether none of `previousSessions` continues under the override. Its mode then replaces
 * the snapshot, so the restore keeps the user's choice.
 */
export function isRestoreSkipped(
  state: AutomationState,
  previousSessions: readonly Session[],
  context: RunContext,
): boolean {
  const isKept = context.manualOverrideUntilExit || previousSessions.length === 0;
  return (
    state.manualMode !== null && isKept && countContinuedSessions(state, previousSessions) === 0
  );
}

/** Ends the override when the sessions that it applies to have changed. */
export function expireOverride(
  state: AutomationState,
  previousSessions: readonly Session[],
  context: RunContext,
): AutomationState {
  if (state.manualMode === null) return state;
  if (isRestoreSkipped(state, previousSessions, context)) {
    const snapshot = state.snapshot && { ...state.snapshot, savedMode: state.manualMode };
    return { ...state, manualMode: null, snapshot };
  }

  const continuedCount = countContinuedSessions(state, previousSessions);
  const haveSessionsChanged =
    continuedCount < previousSessions.length || continuedCount < state.sessions.length;
  return haveSessionsChanged && !context.manualOverrideUntilExit
    ? { ...state, manualMode: null }
    : state;
}

function countContinuedSessions(
  state: AutomationState,
  previousSessions: readonly Session[],
): number {
  const previousZoneIds = new Set(previousSessions.map((session) => session.zone.id));
  return state.sessions.filter((session) => previousZoneIds.has(session.zone.id)).length;
}
