import type { PermissionStatuses } from '../permissions';
import { isDndEnabled, type RingerMode, type RingerState } from '../ringerMode';
import { getEffectiveZone } from './session';
import type { AutomationState, RunContext } from './state';

/** Returns whether DND that the app did not turn on is active. Any write would turn it off. */
export function isExternalDndEnabled(state: AutomationState, ringer: RingerState): boolean {
  return isDndEnabled(ringer) && !state.isDndOwnedByApp;
}

/** Returns `vibrate` in place of a `silent` that Android would refuse, else `mode`. */
export function getPermittedMode(
  mode: RingerMode,
  ringer: RingerState,
  permissions: PermissionStatuses,
): RingerMode {
  return mode === 'silent' && ringer.mode !== 'silent' && !permissions.dndAccess ? 'vibrate' : mode;
}

/** Returns the mode that the phone should be in, or `null` if the app does not control it. */
export function getTargetMode(state: AutomationState): RingerMode | null {
  if (state.ringThroughState === 'active') return 'normal';
  const effectiveMode = getEffectiveZone(state.sessions)?.mode;
  return state.manualMode ?? effectiveMode ?? state.snapshot?.savedMode ?? null;
}

/** Saves the mode before the first session changes it. External DND hides that mode, so it waits. */
export function takeSnapshot(state: AutomationState, { ringer, now }: RunContext): AutomationState {
  if (state.snapshot || state.sessions.length === 0 || isExternalDndEnabled(state, ringer)) {
    return state;
  }
  const snapshot = { savedMode: ringer.mode, savedDndFilter: ringer.dndFilter, savedAt: now };
  return { ...state, snapshot };
}

/** Sets `pendingMode` to the mode to write. Only `selectedMode` is written during external DND. */
export function planRingerWrite(
  state: AutomationState,
  selectedMode: RingerMode | null,
  { ringer, permissions }: RunContext,
): AutomationState {
  if (isExternalDndEnabled(state, ringer)) {
    return { ...state, pendingMode: selectedMode, failedMode: null };
  }

  const targetMode = selectedMode ?? getTargetMode(state) ?? ringer.mode;
  const pendingMode = getPermittedMode(targetMode, ringer, permissions);
  if (pendingMode === ringer.mode) return applyReadBack({ ...state, pendingMode }, ringer);

  // Silent turns DND on, as does Vibrate without a vibrator. Ownership of that DND is stored
  // before the write, so it survives a process death during it.
  return { ...state, observedMode: ringer.mode, pendingMode, isDndOwnedByApp: true };
}

/** Records the result of writing `pendingMode`, and deletes the snapshot once it is restored. */
export function applyReadBack(state: AutomationState, ringer: RingerState): AutomationState {
  const isApplied = ringer.mode === state.pendingMode;
  const isRestored =
    isApplied && state.sessions.length === 0 && state.ringThroughState !== 'active';
  // DND can appear after the read-back, so its ownership lasts until the next run.
  const hasBecomeSilent = ringer.mode === 'silent' && state.observedMode !== 'silent';
  return {
    ...state,
    snapshot: isRestored ? null : state.snapshot,
    observedMode:
      isExternalDndEnabled(state, ringer) && !isApplied ? state.observedMode : ringer.mode,
    pendingMode: null,
    failedMode: isApplied ? null : state.pendingMode,
    isDndOwnedByApp: state.isDndOwnedByApp && (isDndEnabled(ringer) || hasBecomeSilent),
  };
}
