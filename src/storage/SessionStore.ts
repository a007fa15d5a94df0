import { and, eq, getTableColumns, isNull, lt, sql } from 'drizzle-orm';

import { isSameRevision, subtractSessions } from '@/domain/automation/session';
import type { Session } from '@/domain/automation/state';
import { DAY_MS } from '@/domain/duration';

import { createPlaceholders, type Database } from './database';
import { sessions } from './schema';

const ENDED_SESSION_RETENTION_MS = DAY_MS;

function prepareQueries(database: Database) {
  const { id, zoneId, state, endedAt, ...sessionColumns } = getTableColumns(sessions);
  const isActiveInZone = and(eq(zoneId, sql.placeholder('zoneId')), isNull(endedAt));
  return {
    selectActive: database
      .select(sessionColumns)
      .from(sessions)
      .where(isNull(endedAt))
      .orderBy(sessions.startedAt)
      .prepare(),
    updateActive: database
      .update(sessions)
      .set(createPlaceholders(sessionColumns))
      .where(isActiveInZone)
      .prepare(),
    endActive: database
      .update(sessions)
      .set({ state: 'ended', ...createPlaceholders({ endedAt }) })
      .where(isActiveInZone)
      .prepare(),
    deleteEnded: database
      .delete(sessions)
      .where(lt(endedAt, sql.placeholder('endedBefore')))
      .prepare(),
  };
}

export class SessionStore {
  private readonly queries: ReturnType<typeof prepareQueries>;

  constructor(
    private readonly database: Database,
    private readonly createId: () => string,
  ) {
    this.queries = prepareQueries(database);
  }

  listActiveSessions(): Session[] {
    return this.queries.selectActive.all();
  }

  /** Ends, updates and inserts rows so that the active ones are `nextSessions`. */
  replaceActiveSessions(previousSessions: Session[], nextSessions: Session[], now: number): void {
    for (const { zone } of subtractSessions(previousSessions, nextSessions)) {
      this.queries.endActive.run({ zoneId: zone.id, endedAt: now });
    }
    for (const session of nextSessions) {
      const row = { ...session, zoneId: session.zone.id };
      const previous = previousSessions.find(({ zone }) => isSameRevision(zone, session.zone));
      if (!previous) {
        this.database
          .insert(sessions)
          .values({ ...row, id: this.createId(), state: 'active' })
          .run();
      } else if (session !== previous) {
        this.queries.updateActive.run(row);
      }
    }
  }

  deleteExpiredSessions(now: number): void {
    this.queries.deleteEnded.run({ endedBefore: now - ENDED_SESSION_RETENTION_MS });
  }
}
