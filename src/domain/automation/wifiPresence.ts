import { SECOND_MS } from '../duration';
import type { WifiZone } from '../zone';
import { confirmSession, isHoldExpired, restartEditedSession } from './session';
import type { RunContext, Session } from './state';

/** Covers roaming between access points and reconnecting after boot. */
const RECONNECT_TIMEOUT_MS = 20 * SECOND_MS;

/** Returns the session of `zone` after this run, or `null` if the phone is not in it. */
export function updateWifiSession(
  session: Session | null,
  zone: WifiZone,
  context: RunContext,
): Session | null {
  const { wifi, now } = context;
  if (wifi.status === 'connected') {
    return wifi.ssids.includes(zone.ssid) ? confirmSession(session, zone, now) : null;
  }
  if (session?.zone.type !== 'wifi' || session.zone.ssid !== zone.ssid) return null;
  return updateUnconfirmedSession(restartEditedSession(session, zone, now), context);
}

function updateUnconfirmedSession(session: Session, context: RunContext): Session | null {
  const { wifi, trigger, now } = context;
  const reconnectDeadline = session.nextExitCheckAt;

  const isNewDisconnection = wifi.status === 'disconnected' && reconnectDeadline === null;
  if (isNewDisconnection || trigger.type === 'boot') {
    return { ...session, nextExitCheckAt: now + RECONNECT_TIMEOUT_MS };
  }
  if (reconnectDeadline !== null && now < reconnectDeadline) return session;
  if (wifi.status === 'disconnected' || isHoldExpired(session, context)) return null;
  return { ...session, nextExitCheckAt: null };
}
