import type { ActivityEvent } from '@/domain/activity';
import { DAY_MS } from '@/domain/duration';
import { countWakeupsByHour } from '@/domain/wakeups';

import type { Dependencies } from './dependencies';

/** Counts for the last 24 h. Android has no public API for an app's share of the battery. */
export type BatteryReport = {
  generatedAt: number;
  wakeupCount: number;
  /** 24 counts, oldest first. */
  hourlyWakeupCounts: number[];
  eventCount: number;
};

export type FilterZone = { id: string; name: string; isDeleted: boolean };

export class ActivityService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Returns at most 500 events, newest first. */
  listEvents(): ActivityEvent[] {
    return this.dependencies.stores.events.listEvents();
  }

  /** Returns every stored zone, then each deleted zone that has events, under its last name. */
  listFilterZones(): FilterZone[] {
    const zonesById = new Map<string, FilterZone>();
    for (const { id, name } of this.dependencies.stores.zones.listZones()) {
      zonesById.set(id, { id, name, isDeleted: false });
    }
    for (const { zoneId, zoneName } of this.listEvents()) {
      if (zoneId === null || zoneName === null || zonesById.has(zoneId)) continue;
      zonesById.set(zoneId, { id: zoneId, name: zoneName, isDeleted: true });
    }
    return [...zonesById.values()];
  }

  countEventsSince(timeMs: number): number {
    return this.dependencies.stores.events.countEventsSince(timeMs);
  }

  getBatteryReport(): BatteryReport {
    const { device, stores } = this.dependencies;
    const now = device.system.getTime();
    const hourlyWakeupCounts = countWakeupsByHour(stores.settings.getWakeupTimes(), now);
    return {
      generatedAt: now,
      wakeupCount: hourlyWakeupCounts.reduce((sum, count) => sum + count, 0),
      hourlyWakeupCounts,
      eventCount: this.countEventsSince(now - DAY_MS),
    };
  }

  async clearHistory(): Promise<void> {
    this.dependencies.stores.events.deleteEvents();
    this.dependencies.notifyChange();
  }
}
