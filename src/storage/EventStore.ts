import { count, desc, getTableColumns, gte, isNull, lte, sql } from 'drizzle-orm';

import { type ActivityEvent, MAX_EVENT_COUNT, type NewEvent } from '@/domain/activity';
import type { RingerMode } from '@/domain/ringerMode';

import type { Database } from './database';
import { activityEvents } from './schema';

const { sequence, ...eventColumns } = getTableColumns(activityEvents);

export class EventStore {
  constructor(
    private readonly database: Database,
    private readonly createId: () => string,
  ) {}

  /** Returns the newest first. An event whose write has not been read back shows no switch. */
  listEvents(): ActivityEvent[] {
    const rows = this.database
      .select(eventColumns)
      .from(activityEvents)
      .orderBy(desc(sequence))
      .all();
    return rows.map((row) => ({ ...row, toMode: row.toMode ?? row.fromMode }));
  }

  countEventsSince(timeMs: number): number {
    const row = this.database
      .select({ total: count() })
      .from(activityEvents)
      .where(gte(activityEvents.at, timeMs))
      .get();
    return row?.total ?? 0;
  }

  /** Appends `events` and deletes those beyond the newest `MAX_EVENT_COUNT`. */
  insertEvents(events: readonly NewEvent[]): void {
    if (events.length === 0) return;
    const rows = events.map((event) => ({ ...event, id: this.createId() }));
    this.database.insert(activityEvents).values(rows).run();

    const lastExpiredSequence = sql`(select max(${sequence}) from ${activityEvents}) - ${MAX_EVENT_COUNT}`;
    this.database.delete(activityEvents).where(lte(sequence, lastExpiredSequence)).run();
  }

  completePendingEvents(toMode: RingerMode): void {
    this.database.update(activityEvents).set({ toMode }).where(isNull(activityEvents.toMode)).run();
  }

  /** Completes the pending events as having changed no mode. */
  cancelPendingSwitches(): void {
    const { fromMode, toMode } = activityEvents;
    this.database.update(activityEvents).set({ toMode: fromMode }).where(isNull(toMode)).run();
  }

  deleteEvents(): void {
    this.database.delete(activityEvents).run();
  }
}
