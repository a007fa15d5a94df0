import { getTableColumns } from 'drizzle-orm';

import type { AutomationState } from '@/domain/automation/state';
import type { Transition } from '@/domain/automation/transition';
import type { RingerMode } from '@/domain/ringerMode';

import { createPlaceholders, type Database, requireRow } from './database';
import type { EventStore } from './EventStore';
import { automationState, restoreSnapshot, SINGLE_ROW_ID } from './schema';
import type { SessionStore } from './SessionStore';

function prepareQueries(database: Database) {
  const { id, registeredGeofenceIds, ...stateColumns } = getTableColumns(automationState);
  const { savedMode, savedDndFilter, savedAt } = restoreSnapshot;
  return {
    selectState: database.select(stateColumns).from(automationState).prepare(),
    updateState: database.update(automationState).set(createPlaceholders(stateColumns)).prepare(),
    selectSnapshot: database
      .select({ savedMode, savedDndFilter, savedAt })
      .from(restoreSnapshot)
      .prepare(),
    selectGeofenceIds: database.select({ registeredGeofenceIds }).from(automationState).prepare(),
    updateGeofenceIds: database
      .update(automationState)
      .set(createPlaceholders({ registeredGeofenceIds }))
      .prepare(),
  };
}

export class AutomationStore {
  private readonly queries: ReturnType<typeof prepareQueries>;

  constructor(
    private readonly database: Database,
    private readonly sessions: SessionStore,
    private readonly events: EventStore,
  ) {
    this.queries = prepareQueries(database);
  }

  loadState(): AutomationState {
    return {
      ...requireRow(this.queries.selectState.get(), automationState),
      sessions: this.sessions.listActiveSessions(),
      snapshot: this.queries.selectSnapshot.get() ?? null,
    };
  }

  /** Commits what a run decided, before it writes the ringer. */
  commitTransition(previous: AutomationState, { state, events }: Transition, now: number): void {
    this.database.transaction(() => {
      this.sessions.replaceActiveSessions(previous.sessions, state.sessions, now);
      this.saveState(previous, state);
      if (previous.pendingMode !== null && previous.pendingMode !== state.pendingMode) {
        // The process died before a write that this run does not repeat.
        this.events.cancelPendingSwitches();
      }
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
    return requireRow(this.queries.selectGeofenceIds.get(), automationState).registeredGeofenceIds;
  }

  setRegisteredGeofenceIds(registeredGeofenceIds: string[] | null): void {
    this.queries.updateGeofenceIds.run({ registeredGeofenceIds });
  }

  private saveState(previous: AutomationState, state: AutomationState): void {
    this.queries.updateState.run(state);

    if (state.snapshot === previous.snapshot) return;
    this.database.delete(restoreSnapshot).run();
    if (state.snapshot) {
      this.database
        .insert(restoreSnapshot)
        .values({ ...state.snapshot, id: SINGLE_ROW_ID })
        .run();
    }
  }
}
