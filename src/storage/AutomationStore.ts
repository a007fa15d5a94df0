import { getTableColumns } from 'drizzle-orm';

import type { AutomationState } from '@/domain/automation/state';
import type { Transition } from '@/domain/automation/transition';
import type { RingerMode } from '@/domain/ringerMode';

import { type Database, requireRow } from './database';
import type { EventStore } from './EventStore';
import { automationState, restoreSnapshot, SINGLE_ROW_ID } from './schema';
import type { SessionStore } from './SessionStore';

const { id, registeredGeofenceIds, ...stateColumns } = getTableColumns(automationState);
const { savedMode, savedDndFilter, savedAt } = restoreSnapshot;

export class AutomationStore {
  constructor(
    private readonly database: Database,
    private readonly sessions: SessionStore,
    private readonly events: EventStore,
  ) {}

  loadState(): AutomationState {
    const row = this.database.select(stateColumns).from(automationState).get();
    const snapshot = this.database
      .select({ savedMode, savedDndFilter, savedAt })
      .from(restoreSnapshot)
      .get();
    return {
      ...requireRow(row, automationState),
      sessions: this.sessions.listActiveSessions(),
      snapshot: snapshot ?? null,
    };
  }

  /** Commits what a run decided, before it writes the ringer. */
  commitTransition(previous: AutomationState, { state, events }: Transition, now: number): void {
    this.database.transaction(() => {
      this.sessions.replaceActiveSessions(previous.sessions, state.sessions, now);
      this.saveState(previous, state);
      this.events.insertEvents(events);
    });
  }

  /** Commits the result of a ringer write. */
  commitReadBack(previous: AutomationState, state: AutomationState, actualMode: RingerMode): void {
    this.database.transaction(() => {
      this.saveState(previous, state);
      this.events.completePendingEvents(actualMode);
    });
  }

  getRegisteredGeofenceIds(): string[] | null {
    const row = this.database.select({ registeredGeofenceIds }).from(automationState).get();
    return requireRow(row, automationState).registeredGeofenceIds;
  }

  setRegisteredGeofenceIds(geofenceIds: string[] | null): void {
    this.database.update(automationState).set({ registeredGeofenceIds: geofenceIds }).run();
  }

  private saveState(previous: AutomationState, state: AutomationState): void {
    const { sessions, snapshot, ...row } = state;
    this.database.update(automationState).set(row).run();

    if (snapshot === previous.snapshot) return;
    this.database.delete(restoreSnapshot).run();
    if (snapshot) {
      this.database
        .insert(restoreSnapshot)
        .values({ ...snapshot, id: SINGLE_ROW_ID })
        .run();
    }
  }
}
