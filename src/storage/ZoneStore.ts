import { eq, sql } from 'drizzle-orm';

import { getNameKey } from '@/domain/text';
import type { Zone } from '@/domain/zone';

import type { Database } from './database';
import { zones } from './schema';

const EMPTY_AREA = { lat: null, lng: null, radiusM: null, ssid: null };

export class ZoneStore {
  /** Every run reads all zones, and only this class writes them. */
  private cachedZones: readonly Zone[] | null = null;

  constructor(private readonly database: Database) {}

  /** Returns the zones in the order of their creation. */
  listZones(): readonly Zone[] {
    this.cachedZones ??= this.database
      .select()
      .from(zones)
      .orderBy(sql`rowid`)
      .all()
      .map(parseZoneRow);
    return this.cachedZones;
  }

  saveZone(zone: Zone): void {
    const row = { ...EMPTY_AREA, ...zone, nameKey: getNameKey(zone.name) };
    this.database
      .insert(zones)
      .values(row)
      .onConflictDoUpdate({ target: zones.id, set: row })
      .run();
    this.cachedZones = null;
  }

  deleteZone(id: string): void {
    this.database.delete(zones).where(eq(zones.id, id)).run();
    this.cachedZones = null;
  }
}

function parseZoneRow(row: typeof zones.$inferSelect): Zone {
  const { type, lat, lng, radiusM, ssid, nameKey, ...commonFields } = row;
  if (type === 'wifi' && ssid !== null) return { ...commonFields, type, ssid };
  if (type === 'location' && lat !== null && lng !== null && radiusM !== null) {
    return { ...commonFields, type, lat, lng, radiusM };
  }
  throw new Error(`Zone ${row.id} lacks a column that type ${type} requires`);
}
