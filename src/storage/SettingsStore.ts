import type { Settings } from '@/domain/settings';

import { createPlaceholders, type Database, requireRow } from './database';
import { settings } from './schema';

function prepareQueries(database: Database) {
  const { onboardingDone, manualOverrideUntilExit, lastWakeups } = settings;
  return {
    selectSettings: database
      .select({ onboardingDone, manualOverrideUntilExit })
      .from(settings)
      .prepare(),
    selectWakeups: database.select({ lastWakeups }).from(settings).prepare(),
    updateWakeups: database.update(settings).set(createPlaceholders({ lastWakeups })).prepare(),
  };
}

export class SettingsStore {
  private readonly queries: ReturnType<typeof prepareQueries>;

  constructor(private readonly database: Database) {
    this.queries = prepareQueries(database);
  }

  getSettings(): Settings {
    return requireRow(this.queries.selectSettings.get(), settings);
  }

  updateSettings(changes: Partial<Settings>): void {
    this.database.update(settings).set(changes).run();
  }

  getWakeupTimes(): number[] {
    return requireRow(this.queries.selectWakeups.get(), settings).lastWakeups;
  }

  setWakeupTimes(lastWakeups: number[]): void {
    this.queries.updateWakeups.run({ lastWakeups });
  }
}
