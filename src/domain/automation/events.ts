import type { EventCause, EventReason, NewEvent } from '../activity';
import { canWatchZones } from '../permissions';
import type { Zone } from '../zone';
import { getSelectedMode, hasUserChangedRinger } from './manualOverride';
import { getEffectiveZone, isHoldExpired, isSameRevision, subtractSessions } from './session';
import type { AutomationState, RunContext, Session } from './state';

const START_CAUSES = { location: 'enter', wifi: 'wifi_connect' } as const;
const END_CAUSES = { location: 'exit', wifi: 'wifi_disconnect' } as const;

type EventDescription = { cause: EventCause; zone: Zone | null; reason: EventReason | null };

/** Returns the activity events of the transition from `previous` to `next`, oldest first. */
export function listTransitionEvents(
  previous: AutomationState,
  next: AutomationState,
  isRestoreSkipped: boolean,
  context: RunContext,
): NewEvent[] {
  const { ringer } = context;
  const previousZone = getEffectiveZone(previous.sessions);
  const events: NewEvent[] = [];

  function addEvent(
    { cause, zone, reason }: EventDescription,
    fromMode = ringer.mode,
    toMode = next.pendingMode === null ? ringer.mode : null,
  ): void {
    const zoneFields = { zoneId: zone?.id ?? null, zoneName: zone?.name ?? null };
    events.push({ at: context.now, cause, reason, fromMode, toMode, ...zoneFields });
  }

  const manualChange: EventDescription = { cause: 'manual', zone: previousZone, reason: null };
  if (previousZone && previous.observedMode && hasUserChangedRinger(previous, context)) {
    addEvent(manualChange, previous.observedMode, ringer.mode);
  }
  if (getSelectedMode(context) !== null) addEvent(manualChange);
  if (context.trigger.type === 'overrideCleared' && previous.manualMode !== null) {
    addEvent({ ...manualChange, reason: 'override_cleared' });
  }

  const endedSessions = subtractSessions(previous.sessions, next.sessions);
  for (const session of endedSessions) {
    const isSkipping = isRestoreSkipped && session === endedSessions.at(-1);
    const cause = isSkipping ? 'restore_skipped' : END_CAUSES[session.zone.type];
    addEvent({ cause, zone: session.zone, reason: getEndReason(session, context) });
  }
  for (const { zone } of subtractSessions(next.sessions, previous.sessions)) {
    const isEdited = endedSessions.some((session) => session.zone.id === zone.id);
    addEvent({ cause: START_CAUSES[zone.type], zone, reason: isEdited ? 'zone_edited' : null });
  }

  if (next.ringThroughState === 'active' && previous.ringThroughState !== 'active') {
    addEvent({ cause: 'contact_override', zone: getEffectiveZone(next.sessions), reason: null });
  }
  return events;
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
