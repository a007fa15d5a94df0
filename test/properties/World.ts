import type { CallState } from '@/domain/deviceState';
import type { PermissionKey } from '@/domain/permissions';
import type { RingerMode } from '@/domain/ringerMode';

import {
  type Action,
  type Caller,
  type ModelZone,
  OUTSIDE_OFFSET_M,
  type PositionQuality,
} from './scenario';

const MODES_BY_RESTRICTIVENESS = ['silent', 'vibrate', 'normal'] as const;

export function getStrictestMode(zones: readonly ModelZone[]): RingerMode | undefined {
  return MODES_BY_RESTRICTIVENESS.find((mode) => zones.some((zone) => zone.mode === mode));
}

/** Where the phone is and what the user configured. It reads nothing from the app. */
export class World {
  readonly zones = new Map<string, ModelZone>();
  readonly revokedPermissions = new Set<PermissionKey>();
  offsetM = OUTSIDE_OFFSET_M;
  positionQuality: PositionQuality = 'precise';
  ssid: string | null = null;
  call: { status: CallState['status']; caller?: Caller } = { status: 'idle' };
  isLocationEnabled = true;
  isUserDndEnabled = false;
  isDeliveringEvents = true;
  manualOverrideUntilExit = true;

  hasPermission(key: PermissionKey): boolean {
    return !this.revokedPermissions.has(key);
  }

  listWatchedZones(): ModelZone[] {
    const canWatch =
      this.hasPermission('foregroundLocation') && this.hasPermission('backgroundLocation');
    return [...this.zones.values()].filter((zone) => canWatch && zone.enabled);
  }

  isPhoneIn(zone: ModelZone): boolean {
    return zone.type === 'wifi'
      ? zone.ssid === this.ssid
      : Math.abs(zone.offsetM - this.offsetM) <= zone.radiusM;
  }

  applyAction(action: Action): void {
    switch (action.type) {
      case 'move':
        this.offsetM = action.offsetM;
        break;
      case 'reboot':
        this.offsetM = action.offsetM;
        this.call = { status: 'idle' };
        break;
      case 'setPositionQuality':
        this.positionQuality = action.quality;
        break;
      case 'setWifi':
        this.ssid = action.ssid;
        break;
      case 'saveZone':
        this.zones.set(action.zone.name, action.zone);
        break;
      case 'toggleZone': {
        const zone = this.zones.get(action.name);
        if (zone) this.zones.set(zone.name, { ...zone, enabled: !zone.enabled });
        break;
      }
      case 'deleteZone':
        this.zones.delete(action.name);
        break;
      case 'tapMode':
      case 'pressVolumeKeys':
        if (action.mode !== 'silent') this.isUserDndEnabled = false;
        break;
      case 'togglePermission':
        if (this.hasPermission(action.key)) this.revokedPermissions.add(action.key);
        else this.revokedPermissions.delete(action.key);
        break;
      case 'toggleDnd':
        this.isUserDndEnabled = !this.isUserDndEnabled;
        break;
      case 'toggleLocation':
        this.isLocationEnabled = !this.isLocationEnabled;
        break;
      case 'toggleEventDelivery':
        this.isDeliveringEvents = !this.isDeliveringEvents;
        break;
      case 'toggleOverrideUntilExit':
        this.manualOverrideUntilExit = !this.manualOverrideUntilExit;
        break;
      case 'startCall': {
        const status = this.call.status === 'idle' ? 'ringing' : 'waiting';
        this.call = { status, caller: action.caller };
        break;
      }
      case 'answerCall':
        this.call = { status: 'offhook' };
        break;
      case 'endCall':
        this.call = { status: 'idle' };
        break;
    }
  }
}
