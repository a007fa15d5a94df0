import { Mutex } from 'async-mutex';

import { type AutomationStatus, getAutomationStatus } from '@/domain/automation/status';
import type { RingerMode } from '@/domain/ringerMode';
import type { Trigger } from '@/domain/trigger';

import type { Dependencies } from '../dependencies';
import { readStatusContext } from './readContext';
import { reconcileState } from './reconcileState';

/** The entry for every trigger. It serializes runs and requests positions between them. */
export class AutomationService {
  private readonly mutex = new Mutex();
  private isAwaitingPosition = false;

  constructor(private readonly dependencies: Dependencies) {}

  /** Resolves after the run for `trigger` and any position check it starts, which can take 15 s. */
  async handleTrigger(trigger: Trigger): Promise<void> {
    const shouldRequestPosition = await this.mutex.runExclusive(async () => {
      if (trigger.type === 'positionResult') this.isAwaitingPosition = false;
      const { isPositionCheckDue } = await reconcileState(this.dependencies, trigger);
      this.dependencies.notifyChange();
      if (!isPositionCheckDue || this.isAwaitingPosition) return false;
      this.isAwaitingPosition = true;
      return true;
    });

    // The request runs outside the lock, and every trigger that arrives meanwhile shares it.
    if (shouldRequestPosition) {
      const position = await this.dependencies.device.location.requestPosition();
      await this.handleTrigger({ type: 'positionResult', position });
    }
  }

  setManualMode(mode: RingerMode): Promise<void> {
    return this.handleTrigger({ type: 'modeSelected', mode });
  }

  clearManualOverride(): Promise<void> {
    return this.handleTrigger({ type: 'overrideCleared' });
  }

  getStatus(): Promise<AutomationStatus> {
    return this.mutex.runExclusive(async () => {
      const context = await readStatusContext(this.dependencies);
      return getAutomationStatus(this.dependencies.stores.automation.loadState(), context);
    });
  }
}
