import type { DeviceState } from '../deviceState';
import { HOUR_MS } from '../duration';
import { getEffectiveMode } from '../ringerMode';
import { getGeofenceId, type Zone } from '../zone';
import type { Session } from './state';

/** How long a session that cannot be observed is kept after its last confirmation. */
const MAX_HOLD_MS = 3 * HOUR_MS;

export type HoldReason = 'locationOff' | 'ssidUnreadable' | 'noPositionSinceBoot';

/** Returns the session of a phone known to be in `zone`: `session` confirmed, or a new one. */
export function confirmSession(session: Session | null, zone: Zone, now: number): Session {
  return {
    zone,
    startedAt: session ? restartEditedSession(session, zone, now).startedAt : now,
    lastConfirmedAt: now,
    nextExitCheckAt: null,
    exitCheckCount: 0,
    isUnconfirmedSinceBoot: false,
  };
}

/** Returns a new session if `zone` was edited since `session` started, else `session`. */
export function restartEditedSession(session: Session, zone: Zone, now: number): Session {
  return isSameRevision(session.zone, zone) ? session : { ...session, zone, startedAt: now };
}

export function isSameRevision(first: Zone, second: Zone): boolean {
  return (
    first.id === second.id &&
    first.name === second.name &&
    first.mode === second.mode &&
    getAreaKey(first) === getAreaKey(second)
  );
}

function getAreaKey(zone: Zone): string {
  return zone.type === 'wifi' ? zone.ssid : getGeofenceId(zone);
}

/** Returns why the phone cannot tell whether `session` continues, or `null` if it can. */
export function getHoldReason(session: Session, device: DeviceState): HoldReason | null {
  if (session.zone.type === 'wifi') {
    return device.wifi.status === 'unreadable' ? 'ssidUnreadable' : null;
  }
  if (!device.isLocationEnabled) return 'locationOff';
  return session.isUnconfirmedSinceBoot ? 'noPositionSinceBoot' : null;
}

/** Returns when a held session ends, or `null` if `session` is not held. */
export function getHoldDeadline(session: Session, device: DeviceState): number | null {
  return getHoldReason(session, device) ? session.lastConfirmedAt + MAX_HOLD_MS : null;
}

export function isHoldExpired(session: Session, device: DeviceState): boolean {
  return isDue(getHoldDeadline(session, device), device.now);
}

export function isDue(deadline: number | null, now: number): boolean {
  return deadline !== null && deadline <= now;
}

/** Returns the active zone that sets the effective mode, or `null` without a session. */
export function getEffectiveZone(sessions: readonly Session[]): Zone | null {
  const zones = sessions.map((session) => session.zone);
  const effectiveMode = getEffectiveMode(zones.map((zone) => zone.mode));
  return zones.find((zone) => zone.mode === effectiveMode) ?? null;
}

/** Returns the `sessions` that `excludedSessions` lacks. An edit makes a session a different one. */
export function subtractSessions(sessions: Session[], excludedSessions: Session[]): Session[] {
  return sessions.filter(
    ({ zone }) => !excludedSessions.some((excluded) => isSameRevision(excluded.zone, zone)),
  );
}
