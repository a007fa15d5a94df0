import type { Settings } from '@/domain/settings';

import type { AutomationService } from './automation/AutomationService';
import type { Dependencies } from './dependencies';

export class SettingsService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly automation: AutomationService,
  ) {}

  getSettings(): Settings {
    return this.dependencies.stores.settings.getSettings();
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    this.dependencies.stores.settings.updateSettings(changes);
    await this.automation.handleTrigger({ type: 'settingsChange' });
  }
}
