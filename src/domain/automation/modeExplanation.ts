import { getEffectiveMode, MODE_LABELS, type RingerMode } from '../ringerMode';
import type { Zone } from '../zone';
import type { AutomationStatus, SessionStatus } from './status';

/** Phrases without a full stop, each short enough for one line of the Dashboard. */
export type ModeExplanation = {
  reason: string;
  /** Replaces `reason` where the mode is not displayed beside it. */
  reasonWithMode?: string;
  nextStep: string;
  /** When `nextStep` happens, if a deadline causes it. */
  nextStepAt?: number;
};

type NextStep = Pick<ModeExplanation, 'nextStep' | 'nextStepAt'>;

const DOWNGRADE_REASON = 'Silent needs Do Not Disturb access';

/** Returns why the phone is in its mode and what happens next. */
export function explainMode(status: AutomationStatus): ModeExplanation {
  const { effectiveZone, failedMode } = status;
  const waitingMode = status.manualMode ?? effectiveZone?.mode ?? status.restoreMode;
  const waitingLabel = waitingMode && MODE_LABELS[getWritableMode(waitingMode, status)];

  if (failedMode) {
    const retry = status.permissions.dndAccess
      ? 'Sotto keeps trying'
      : 'Sotto tries again once you allow access';
    return {
      reason: `Your phone didn’t accept ${MODE_LABELS[failedMode]}`,
      nextStep: waitingMode ? retry : `It stays on ${MODE_LABELS[status.mode]}`,
    };
  }
  if (status.isExternalDndEnabled) {
    const verb = effectiveZone ? 'Switches to' : 'Back to';
    return {
      reason: 'Do Not Disturb is on',
      nextStep: waitingLabel ? `${verb} ${waitingLabel} when it ends` : 'Sotto waits until it ends',
    };
  }
  if (status.isRingingThrough) {
    return {
      reason: 'An important call is ringing through',
      nextStep: `${describeReturn(waitingMode ?? status.mode, status)} after the call`,
    };
  }
  if (!effectiveZone) return explainNoSession(status);
  return status.manualMode
    ? explainOverride(effectiveZone, status)
    : explainSession(effectiveZone, status);
}

function explainNoSession(status: AutomationStatus): ModeExplanation {
  if (status.zoneCount === 0) {
    return { reason: 'You’re not in a zone', nextStep: 'Add one and Sotto switches for you' };
  }
  if (status.isPaused) {
    return {
      reason: 'Your zones are paused',
      nextStep: status.permissions.foregroundLocation
        ? 'Allow location all the time to resume'
        : 'Allow precise location to resume',
    };
  }
  if (status.watchedZoneCount === 0) {
    return { reason: 'Your zones are turned off', nextStep: 'Turn one on to switch automatically' };
  }
  if (!status.isLocationEnabled) {
    return {
      reason: 'Sotto can’t tell where you are',
      nextStep: 'Zones resume when location is on',
    };
  }
  return { reason: 'You’re not in a zone', nextStep: describeIdleState(status) };
}

function describeIdleState({ isMonitoringStopped, mode }: AutomationStatus): string {
  if (isMonitoringStopped) return 'Sotto may not notice when you arrive';
  if (mode === 'normal') return 'Sotto switches when you arrive';
  // Without a cause, a quiet mode outside zones looks like a missed restore.
  return `${MODE_LABELS[mode]} is your own setting, so it stays`;
}

function explainOverride(zone: Zone, status: AutomationStatus): ModeExplanation {
  return {
    reason: status.isSilentDowngraded ? DOWNGRADE_REASON : 'You set this',
    reasonWithMode: `You set ${MODE_LABELS[status.mode]} at ${zone.name}`,
    nextStep: status.manualOverrideUntilExit
      ? 'It stays after you leave'
      : 'It stays until you enter or leave a zone',
  };
}

function explainSession(zone: Zone, status: AutomationStatus): ModeExplanation {
  const exit = describeExit(zone, status);
  const modeAtZone = `${MODE_LABELS[status.mode]} at ${zone.name}`;
  return {
    reason: status.isSilentDowngraded ? DOWNGRADE_REASON : describePresence(zone, status),
    reasonWithMode: status.isSilentDowngraded ? `${modeAtZone}: ${DOWNGRADE_REASON}` : modeAtZone,
    ...(status.isMonitoringStopped ? { nextStep: 'Sotto may not notice when you leave' } : exit),
  };
}

function describePresence(zone: Zone, { sessions }: AutomationStatus): string {
  const session = sessions.find((candidate) => candidate.zone.id === zone.id);
  if (session?.holdReason) return `You were last at ${zone.name}`;
  if (session?.isExitPending) return `You may have left ${zone.name}`;
  return zone.type === 'wifi' ? `Connected to ${zone.name}` : `You’re at ${zone.name}`;
}

/** Describes what follows the end of the sessions that have the mode of `effectiveZone`. */
function describeExit(effectiveZone: Zone, status: AutomationStatus): NextStep {
  const endingSessions = status.sessions.filter(({ zone }) => zone.mode === effectiveZone.mode);
  const endTime = Math.max(...endingSessions.map(getEndTime));
  const isHeld = Number.isFinite(endTime);
  const remainingSessions = status.sessions.filter((session) =>
    isHeld ? getEndTime(session) > endTime : !endingSessions.includes(session),
  );
  const remainingMode = getEffectiveMode(remainingSessions.map(({ zone }) => zone.mode));
  const nextMode = remainingMode ?? status.restoreMode ?? status.mode;
  if (status.mode === 'silent' && nextMode !== 'silent' && !status.permissions.dndAccess) {
    return { nextStep: 'Ending Silent needs Do Not Disturb access' };
  }

  const isSwitchToOtherZone = remainingMode !== null && remainingMode !== status.mode;
  const change = isSwitchToOtherZone ? MODE_LABELS[nextMode] : describeReturn(nextMode, status);
  if (isHeld && nextMode !== status.mode) return { nextStep: change, nextStepAt: endTime };
  if (status.sessions.length === 1) return { nextStep: `${change} when you leave` };
  if (!remainingMode) return { nextStep: `${change} when you leave all zones` };
  const zoneNames =
    endingSessions.length > 1 ? `the ${MODE_LABELS[effectiveZone.mode]} zones` : effectiveZone.name;
  return { nextStep: `${change} when you leave ${zoneNames}` };
}

/** Only a held session has an end that is known in advance. */
function getEndTime(session: SessionStatus): number {
  return session.holdDeadline ?? Infinity;
}

function describeReturn(mode: RingerMode, status: AutomationStatus): string {
  const nextMode = mode === status.mode ? mode : getWritableMode(mode, status);
  return `${nextMode === status.mode ? 'Stays on' : 'Back to'} ${MODE_LABELS[nextMode]}`;
}

/** Returns the mode that a switch to `mode` from a different mode results in. */
function getWritableMode(mode: RingerMode, { permissions }: AutomationStatus): RingerMode {
  return mode === 'silent' && !permissions.dndAccess ? 'vibrate' : mode;
}
