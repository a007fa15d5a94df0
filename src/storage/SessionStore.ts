import { and, eq, getTableColumns, isNull, lt } from 'drizzle-orm';

import { isSameRevision, subtractSessions } from '@/domain/automation/session';
import type { Session } from '@/domain/automation/state';
import { DAY_MS } from '@/domain/duration';

import type { Database } from './database';
import { sessions } from './schema';

const ENDED_SESSION_RETENTION_MS = DAY_MS;

const { id, zoneId, state, endedAt, ...sessionColumns } = getTableColumns(sessions);

export class SessionStore {
  constructor(
    private readonly database: Database,
    private readonly createId: () => string,
  ) {}

  listActiveSessions(): Session[] {
    return this.database
      .select(sessionColumns)
      .from(sessions)
      .where(isNull(endedAt))
      .orderBy(sessions.startedAt)
      .all();
  }

  /** Ends, updates and inserts rows so that the active ones are `nextSessions`. */
  replaceActiveSessions(previousSessions: Session[], nextSessions: Session[], now: number): void {
    for (const { zone } of previousSessions) {
      const continuedSession = nextSessions.find((next) => isSameRevision(next.zone, zone));
      this.database
        .update(sessions)
        .set(continuedSession ?? { state: 'ended', endedAt: now })
        .where(and(eq(zoneId, zone.id), isNull(endedAt)))
        .run();
    }
    for (const session of subtractSessions(nextSessions, previousSessions)) {
      this.database
        .insert(sessions)
        .values({ ...session, id: this.createId(), zoneId: session.zone.id, state: 'active' })
        .run();
    }
  }

  deleteExpiredSessions(now: number): void {
    this.database
      .delete(sessions)
      .where(lt(endedAt, now - ENDED_SESSION_RETENTION_MS))
      .run();
  }
}
