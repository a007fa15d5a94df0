import type { Settings } from '@/domain/settings';

import { type Database, requireRow } from './database';
import { settings } from './schema';

const { onboardingDone, manualOverrideUntilExit, lastWakeups } = settings;

export class SettingsStore {
  constructor(private readonly database: Database) {}

  getSettings(): Settings {
    const row = this.database
      .select({ onboardingDone, manualOverrideUntilExit })
      .from(settings)
      .get();
    return requireRow(row, settings);
  }

  getWakeupTimes(): number[] {
    const row = this.database.select({ lastWakeups }).from(settings).get();
    return requireRow(row, settings).lastWakeups;
  }

  updateSettings(changes: Partial<Settings>): void {
    this.database.update(settings).set(changes).run();
  }

  setWakeupTimes(wakeupTimes: number[]): void {
    this.database.update(settings).set({ lastWakeups: wakeupTimes }).run();
  }
}
