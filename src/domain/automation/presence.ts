import { getGeofenceId, getWatchedZones, isLocationZone } from '../zone';
import { updateLocationSession } from './locationPresence';
import { isHoldExpired, isSameRevision } from './session';
import type { AutomationState, RunContext } from './state';
import { updateWifiSession } from './wifiPresence';

/** Starts and ends sessions. The session of a deleted, disabled or paused zone is dropped. */
export function updatePresence(state: AutomationState, context: RunContext): AutomationState {
  const sessions = getWatchedZones(context.zones, context.permissions)
    .map((zone) => {
      const session = state.sessions.find((candidate) => candidate.zone.id === zone.id) ?? null;
      return zone.type === 'location'
        ? updateLocationSession(session, zone, state.pendingEnterIds, context)
        : updateWifiSession(session, zone, context);
    })
    .filter((session) => session !== null);

  return { ...state, sessions, pendingEnterIds: getPendingEnterIds(state, context) };
}

function getPendingEnterIds(state: AutomationState, context: RunContext): string[] {
  const { trigger } = context;
  const zones = getWatchedZones(context.zones, context.permissions).filter(isLocationZone);
  if (!context.isLocationEnabled || zones.length === 0) return [];
  // An event from before a shutdown says nothing about where the phone boots.
  if (trigger.type === 'positionResult' || trigger.type === 'boot') return [];
  if (trigger.type !== 'geofenceEnter' && trigger.type !== 'geofenceExit') {
    return state.pendingEnterIds;
  }

  const otherIds = state.pendingEnterIds.filter((id) => id !== trigger.geofenceId);
  const zone = zones.find((candidate) => getGeofenceId(candidate) === trigger.geofenceId);
  // The next position check can end an edited or expired session, so its zone counts as inactive.
  const isInactive =
    zone &&
    !state.sessions.some(
      (session) => isSameRevision(session.zone, zone) && !isHoldExpired(session, context),
    );
  return trigger.type === 'geofenceEnter' && isInactive
    ? [...otherIds, trigger.geofenceId]
    : otherIds;
}
