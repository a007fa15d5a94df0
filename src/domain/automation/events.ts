import type { EventCause, EventReason, NewEvent } from '../activity';
import { canWatchZones } from '../permissions';
import type { RingerMode } from '../ringerMode';
import type { Zone } from '../zone';
import { getSelectedMode, hasUserChangedRinger } from './manualOverride';
import { getEffectiveZone, isHoldExpired, isSameRevision, subtractSessions } from './session';
import type { AutomationState, RunContext, Session } from './state';

const START_CAUSES = { location: 'enter', wifi: 'wifi_connect' } as const;
const END_CAUSES = { location: 'exit', wifi: 'wifi_disconnect' } as const;

type EventDescription = { cause: EventCause; zone: Zone | null; reason?: EventReason | null };

/** Returns the activity events of the transition from `previous` to `next`, oldest first. */
export function listTransitionEvents(
  previous: AutomationState,
  next: AutomationState,
  isRestoreSkipped: boolean,
  context: RunContext,
): NewEvent[] {
  const { ringer, now } = context;
  const toMode = next.pendingMode === null ? ringer.mode : null;
  const descriptions = [
    ...describeDashboardChange(previous, context),
    ...describeSessionChanges(previous, next, isRestoreSkipped, context),
    ...describeRingThroughStart(previous, next),
  ];
  const events = descriptions.map((description) =>
    createEvent(description, ringer.mode, toMode, now),
  );

  // A change with the phone's own controls happened before this run, so it has its own modes.
  const zone = getEffectiveZone(previous.sessions);
  if (zone && previous.observedMode && hasUserChangedRinger(previous, context)) {
    events.unshift(createEvent({ cause: 'manual', zone }, previous.observedMode, ringer.mode, now));
  }
  return events;
}

function createEvent(
  { cause, zone, reason = null }: EventDescription,
  fromMode: RingerMode,
  toMode: RingerMode | null,
  at: number,
): NewEvent {
  return {
    at,
    cause,
    reason,
    fromMode,
    toMode,
    zoneId: zone?.id ?? null,
    zoneName: zone?.name ?? null,
  };
}

function describeDashboardChange(
  previous: AutomationState,
  context: RunContext,
): EventDescription[] {
  const zone = getEffectiveZone(previous.sessions);
  if (getSelectedMode(context) !== null) return [{ cause: 'manual', zone }];

  const isOverrideCleared =
    context.trigger.type === 'overrideCleared' && previous.manualMode !== null;
  return isOverrideCleared ? [{ cause: 'manual', zone, reason: 'override_cleared' }] : [];
}

function describeSessionChanges(
  previous: AutomationState,
  next: AutomationState,
  isRestoreSkipped: boolean,
  context: RunContext,
): EventDescription[] {
  const descriptions: EventDescription[] = [];
  const endedSessions = subtractSessions(previous.sessions, next.sessions);
  for (const session of endedSessions) {
    const isLastSession = session === endedSessions.at(-1);
    const cause =
      isRestoreSkipped && isLastSession ? 'restore_skipped' : END_CAUSES[session.zone.type];
    descriptions.push({ cause, zone: session.zone, reason: getEndReason(session, context) });
  }
  for (const { zone } of subtractSessions(next.sessions, previous.sessions)) {
    const isEdited = endedSessions.some((session) => session.zone.id === zone.id);
    const reason = isEdited ? 'zone_edited' : null;
    descriptions.push({ cause: START_CAUSES[zone.type], zone, reason });
  }
  return descriptions;
}

function describeRingThroughStart(
  previous: AutomationState,
  next: AutomationState,
): EventDescription[] {
  const hasStarted = next.ringThroughState === 'active' && previous.ringThroughState !== 'active';
  return hasStarted ? [{ cause: 'contact_override', zone: getEffectiveZone(next.sessions) }] : [];
}

/** Returns `null` if the session ended because the phone left the zone. */
function getEndReason(session: Session, context: RunContext): EventReason | null {
  const { trigger } = context;
  const zone = context.zones.find((candidate) => candidate.id === session.zone.id);
  if (!zone) return 'zone_deleted';
  if (!zone.enabled) return 'zone_disabled';
  if (!canWatchZones(context.permissions)) return 'permission_lost';
  if (!isSameRevision(session.zone, zone)) return 'zone_edited';

  const hasPosition = trigger.type === 'positionResult' && trigger.position !== null;
  return !hasPosition && isHoldExpired(session, context) ? 'hold_expired' : null;
}
