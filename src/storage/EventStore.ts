import { count, desc, getTableColumns, gte, isNull, lte, sql } from 'drizzle-orm';

import { type ActivityEvent, MAX_EVENT_COUNT, type NewEvent } from '@/domain/activity';
import type { RingerMode } from '@/domain/ringerMode';

import { createPlaceholders, type Database } from './database';
import { activityEvents } from './schema';

const { sequence, ...eventColumns } = getTableColumns(activityEvents);

function prepareQueries(database: Database) {
  const { toMode } = activityEvents;
  const lastExpiredSequence = sql`(select max(${sequence}) from ${activityEvents}) - ${MAX_EVENT_COUNT}`;
  return {
    insertEvent: database
      .insert(activityEvents)
      .values({
        id: sql.placeholder('id'),
        at: sql.placeholder('at'),
        zoneId: sql.placeholder('zoneId'),
        zoneName: sql.placeholder('zoneName'),
        fromMode: sql.placeholder('fromMode'),
        toMode: sql.placeholder('toMode'),
        cause: sql.placeholder('cause'),
        reason: sql.placeholder('reason'),
      })
      .prepare(),
    deleteExpired: database
      .delete(activityEvents)
      .where(lte(sequence, lastExpiredSequence))
      .prepare(),
    completePending: database
      .update(activityEvents)
      .set(createPlaceholders({ toMode }))
      .where(isNull(toMode))
      .prepare(),
  };
}

export class EventStore {
  private readonly queries: ReturnType<typeof prepareQueries>;

  constructor(
    private readonly database: Database,
    private readonly createId: () => string,
  ) {
    this.queries = prepareQueries(database);
  }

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
    for (const event of events) this.queries.insertEvent.run({ ...event, id: this.createId() });
    this.queries.deleteExpired.run();
  }

  completePendingEvents(toMode: RingerMode): void {
    this.queries.completePending.run({ toMode });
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
