import { getGeofenceId, getWatchedZones, isLocationZone } from '../zone';
import { updateLocationSession } from './locationPresence';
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
  if (trigger.type === 'positionResult' || !context.isLocationEnabled || zones.length === 0) {
    return [];
  }
  if (trigger.type !== 'geofenceEnter' && trigger.type !== 'geofenceExit') {
    return state.pendingEnterIds;
  }

  const otherIds = state.pendingEnterIds.filter((id) => id !== trigger.geofenceId);
  const zone = zones.find((candidate) => getGeofenceId(candidate) === trigger.geofenceId);
  const isInactive = zone && !state.sessions.some((session) => session.zone.id === zone.id);
  return trigger.type === 'geofenceEnter' && isInactive
    ? [...otherIds, trigger.geofenceId]
    : otherIds;
}
