import type { LocationWatcher } from '@/device/LocationWatcher';
import { getDistanceM, type Position } from '@/domain/geometry';
import { canWatchZones } from '@/domain/permissions';
import type { GeofenceEvent } from '@/domain/trigger';
import type { Geofence } from '@/domain/zone';

import type { FakePermissionControl } from './FakePermissionControl';

export class FakeLocationWatcher implements LocationWatcher {
  isSwitchedOn = true;
  /** What a position request returns. `null` means that the phone has no fix. */
  position: Position | null = null;
  geofences: readonly Geofence[] = [];
  requestCount = 0;
  registrationCount = 0;
  private readonly lastEventTypes = new Map<string, GeofenceEvent['type']>();
  private suspension: Promise<void> = Promise.resolve();

  constructor(private readonly permissions: FakePermissionControl) {}

  /** Makes position requests wait until the returned function is called. */
  suspendRequests(): () => void {
    let resumeRequests = () => {};
    this.suspension = new Promise((resolve) => {
      resumeRequests = resolve;
    });
    return resumeRequests;
  }

  /** Returns the changes since the last call. Accuracy is ignored, so a coarse fix causes an exit. */
  detectGeofenceEvents(): GeofenceEvent[] {
    const position = this.getAvailablePosition();
    if (position === null || !canWatchZones(this.permissions.statuses)) return [];

    const events: GeofenceEvent[] = [];
    for (const geofence of this.geofences) {
      const isInside = getDistanceM(geofence, position) <= geofence.radiusM;
      const type = isInside ? 'geofenceEnter' : 'geofenceExit';
      if (this.lastEventTypes.get(geofence.id) !== type) {
        events.push({ type, geofenceId: geofence.id });
      }
      this.lastEventTypes.set(geofence.id, type);
    }
    return events;
  }

  async isEnabled(): Promise<boolean> {
    return this.isSwitchedOn;
  }

  async requestPosition(): Promise<Position | null> {
    this.requestCount += 1;
    await this.suspension;
    return this.getAvailablePosition();
  }

  async getLastKnownPosition(): Promise<Position | null> {
    return this.getAvailablePosition();
  }

  /** With location switched off, registration fails without an error. */
  async setGeofences(geofences: readonly Geofence[]): Promise<void> {
    this.registrationCount += 1;
    this.geofences = this.isSwitchedOn ? geofences : [];
    this.lastEventTypes.clear();
  }

  private getAvailablePosition(): Position | null {
    return this.isSwitchedOn && this.permissions.statuses.foregroundLocation ? this.position : null;
  }
}
