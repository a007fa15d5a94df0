import type { CallWatcher } from '@/device/CallWatcher';
import type { CallState } from '@/domain/deviceState';

import type { FakePermissionControl } from './FakePermissionControl';

export const IDLE_CALL: CallState = { status: 'idle', number: null };

export class FakeCallWatcher implements CallWatcher {
  state = IDLE_CALL;
  regionCode: string | null = 'GB';
  /** A call that arrived muted stays inaudible after a switch to Normal, until the app plays it. */
  isRingtonePlaying = false;

  constructor(private readonly permissions: FakePermissionControl) {}

  getState(): CallState {
    return this.permissions.statuses.phoneState ? this.state : IDLE_CALL;
  }

  ensureRingtonePlaying(): void {
    this.isRingtonePlaying = true;
  }

  getRegionCode(): string | null {
    return this.regionCode;
  }
}
