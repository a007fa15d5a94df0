import { AutomationStore } from './AutomationStore';
import { ContactStore } from './ContactStore';
import type { Database } from './database';
import { EventStore } from './EventStore';
import { SessionStore } from './SessionStore';
import { SettingsStore } from './SettingsStore';
import { ZoneStore } from './ZoneStore';

export type Stores = {
  automation: AutomationStore;
  contacts: ContactStore;
  events: EventStore;
  sessions: SessionStore;
  settings: SettingsStore;
  zones: ZoneStore;
};

export function createStores(database: Database, createId: () => string): Stores {
  const events = new EventStore(database, createId);
  const sessions = new SessionStore(database, createId);
  return {
    automation: new AutomationStore(database, sessions, events),
    contacts: new ContactStore(database),
    events,
    sessions,
    settings: new SettingsStore(database),
    zones: new ZoneStore(database),
  };
}
