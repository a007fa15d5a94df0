import type { TestApp } from '@test/createTestApp';
import { DAYCARE_CONTACT, getPointAt, getPositionAt } from '@test/fixtures';

import type { Position } from '@/domain/geometry';
import type { Zone } from '@/domain/zone';

import type { Action, ModelZone } from './scenario';
import type { World } from './World';

const CALLER_NUMBERS = { important: DAYCARE_CONTACT.number, other: '+447400999999', hidden: null };
const COARSE_ERROR_M = 600;
const COARSE_ACCURACY_M = 900;

/**
 * Performs `action` on the phone. `world` already includes it. `geofenceIds` lists every geofence
 * that was ever registered, so a stale event can name a moved or deleted zone.
 */
export async function performAction(
  app: TestApp,
  action: Action,
  world: World,
  geofenceIds: readonly string[],
): Promise<unknown> {
  const { device } = app;
  switch (action.type) {
    case 'move':
    case 'setPositionQuality':
      return device.setPosition(getReportedPosition(world));
    case 'reboot':
      await device.setPosition(getReportedPosition(world));
      return device.bootDevice();
    case 'setWifi':
      return action.ssid === null ? device.disconnectWifi() : device.connectWifi(action.ssid);
    case 'sendStaleEvents':
      return device.deliverGeofenceEvents(
        action.events.map(({ type, geofenceIndex }) => ({
          type,
          geofenceId: geofenceIds[geofenceIndex % geofenceIds.length] ?? 'unknown',
        })),
      );
    case 'saveZone':
      return saveZone(app, action.zone);
    case 'toggleZone': {
      const zone = findZone(app, action.name);
      return zone && app.services.zones.setZoneEnabled(zone.id, !zone.enabled);
    }
    case 'deleteZone': {
      const zone = findZone(app, action.name);
      return zone && app.services.zones.deleteZone(zone.id);
    }
    case 'tapMode':
      return app.services.automation.setManualMode(action.mode);
    case 'pressVolumeKeys':
      return device.setRingerMode(action.mode);
    case 'clearOverride':
      return app.services.automation.clearManualOverride();
    case 'togglePermission':
      return device.setPermission(action.key, world.hasPermission(action.key));
    case 'toggleDnd':
      return device.setDndEnabled(world.isUserDndEnabled);
    case 'toggleLocation':
      return device.setLocationEnabled(world.isLocationEnabled);
    case 'toggleEventDelivery':
      return device.setGeofenceDeliveryEnabled(world.isDeliveringEvents);
    case 'toggleOverrideUntilExit': {
      const { manualOverrideUntilExit } = world;
      return app.services.settings.updateSettings({ manualOverrideUntilExit });
    }
    case 'startCall':
      return device.startCall(CALLER_NUMBERS[action.caller]);
    case 'answerCall':
      return device.answerCall();
    case 'endCall':
      return device.endCall();
    case 'advanceTime':
      return device.advanceTime(action.durationMs);
    case 'repeatRun':
      return device.process.wakeApp({ type: 'alarm' });
    case 'killProcess':
      return device.killProcess();
    case 'updateApp':
      return device.updateApp();
  }
}

function getReportedPosition({ offsetM, positionQuality }: World): Position | null {
  if (positionQuality === 'unavailable') return null;
  return positionQuality === 'coarse'
    ? getPositionAt(offsetM + COARSE_ERROR_M, COARSE_ACCURACY_M)
    : getPositionAt(offsetM);
}

function findZone(app: TestApp, name: string): Zone | undefined {
  return app.services.zones.listZones().find((zone) => zone.name === name);
}

function saveZone(app: TestApp, zone: ModelZone): Promise<Zone> {
  const input = zone.type === 'wifi' ? zone : { ...zone, ...getPointAt(zone.offsetM) };
  return app.services.zones.saveZone({ ...input, id: findZone(app, zone.name)?.id });
}
