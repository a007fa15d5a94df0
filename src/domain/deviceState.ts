import type { PermissionStatuses } from './permissions';
import type { RingerState } from './ringerMode';

/** `unreadable`: Wi-Fi may be connected, but Android withholds the SSID or has not answered yet. */
export type WifiState =
  { status: 'connected'; ssids: string[] } | { status: 'unreadable' } | { status: 'disconnected' };

export type CallState = {
  /** `waiting` is an incoming call during another call. */
  status: 'idle' | 'ringing' | 'waiting' | 'offhook';
  /** The caller while `ringing` or `waiting`; `null` if hidden or not yet delivered. */
  number: string | null;
};

/** Everything that one automation run reads from the phone. */
export type DeviceState = {
  now: number;
  ringer: RingerState;
  wifi: WifiState;
  call: CallState;
  permissions: PermissionStatuses;
  isLocationEnabled: boolean;
  isServiceRunning: boolean;
};
