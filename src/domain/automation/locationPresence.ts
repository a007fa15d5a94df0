import { MINUTE_MS, SECOND_MS } from '../duration';
import { getDistanceM, getPresence, type Position } from '../geometry';
import { getGeofenceId, type LocationZone } from '../zone';
import { confirmSession, isDue, isHoldExpired, restartEditedSession } from './session';
import type { RunContext, Session } from './state';

/** The delays between the position checks that follow an undecided geofence exit. */
const EXIT_CHECK_DELAYS_MS = [30 * SECOND_MS, MINUTE_MS, 2 * MINUTE_MS, 4 * MINUTE_MS];

/** Returns the session of `zone` after this run, or `null` if the phone is not in it. */
export function updateLocationSession(
  session: Session | null,
  zone: LocationZone,
  pendingEnterIds: readonly string[],
  context: RunContext,
): Session | null {
  const { trigger, now } = context;
  if (!context.isLocationEnabled) {
    const heldSession = keepUnconfirmedSession(session, zone, context);
    return heldSession && cancelExitChecks(heldSession);
  }
  if (trigger.type === 'positionResult') {
    const presence = trigger.position ? getPresence(zone, trigger.position) : 'undecided';
    if (presence === 'inside') return confirmSession(session, zone, now);
    if (presence === 'outside') return null;

    const keptSession = keepUnconfirmedSession(session, zone, context);
    if (keptSession) return advanceExitChecks(keptSession, zone, trigger.position, now);
    return pendingEnterIds.includes(getGeofenceId(zone)) ? confirmSession(null, zone, now) : null;
  }

  return session && applyTrigger(session, zone, context);
}

/** An exit event only schedules a position check; the result of that check ends the session. */
function applyTrigger(session: Session, zone: LocationZone, { trigger, now }: RunContext): Session {
  if (trigger.type === 'boot') {
    return { ...cancelExitChecks(session), isUnconfirmedSinceBoot: true };
  }
  if (trigger.type === 'geofenceEnter' && trigger.geofenceId === getGeofenceId(zone)) {
    return cancelExitChecks(session);
  }
  if (trigger.type === 'geofenceExit' && trigger.geofenceId === getGeofenceId(zone)) {
    return { ...session, nextExitCheckAt: session.nextExitCheckAt ?? now };
  }
  return session;
}

/** Without a deciding position, a session continues while the zone contains its former centre. */
function keepUnconfirmedSession(
  session: Session | null,
  zone: LocationZone,
  context: RunContext,
): Session | null {
  if (session?.zone.type !== 'location' || isHoldExpired(session, context)) return null;
  const containsFormerCenter = getDistanceM(zone, session.zone) <= zone.radiusM;
  return containsFormerCenter ? restartEditedSession(session, zone, context.now) : null;
}

/** Handles an exit check whose `position` is undecided or missing. */
function advanceExitChecks(
  session: Session,
  zone: LocationZone,
  position: Position | null,
  now: number,
): Session | null {
  if (!isDue(session.nextExitCheckAt, now)) return session;
  if (position === null) return null;

  const delayMs = EXIT_CHECK_DELAYS_MS[session.exitCheckCount];
  if (delayMs !== undefined) {
    return {
      ...session,
      nextExitCheckAt: now + delayMs,
      exitCheckCount: session.exitCheckCount + 1,
    };
  }
  const hasLeft = getDistanceM(zone, position) > Math.max(zone.radiusM, position.accuracyM);
  return hasLeft ? null : cancelExitChecks(session);
}

function cancelExitChecks(session: Session): Session {
  return { ...session, nextExitCheckAt: null, exitCheckCount: 0 };
}
