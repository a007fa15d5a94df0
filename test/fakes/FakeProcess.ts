import type { Trigger } from '@/domain/trigger';
import type { Services } from '@/services/createServices';

import type { FakeBackgroundMonitor } from './FakeBackgroundMonitor';

/** The app's process: what starts it, and which triggers reach it. */
export class FakeProcess {
  isPoweredOn = true;
  isAppVisible = false;
  /** Android restarts a killed foreground service. */
  isRestartPending = false;
  /** Observes every trigger that reaches the app. */
  onTrigger: (trigger: Trigger) => void = () => {};
  private services: Services | null = null;

  constructor(
    private readonly createServices: () => Services,
    private readonly monitor: FakeBackgroundMonitor,
  ) {}

  /** Starts the process if it is dead. */
  getServices(): Services {
    this.services ??= this.createServices();
    return this.services;
  }

  kill(shouldRestartService: boolean): void {
    const hasService = this.isRestartPending || this.monitor.isServiceRunning();
    this.isRestartPending = shouldRestartService && hasService;
    this.monitor.notification = null;
    this.isAppVisible = false;
    this.services = null;
  }

  async restartService(): Promise<void> {
    if (!this.isRestartPending) return;
    this.isRestartPending = false;
    await this.wakeApp({ type: 'serviceRestart' });
  }

  /** Delivers a trigger for which Android starts the process: an alarm, a geofence event, boot. */
  async wakeApp(trigger: Trigger): Promise<void> {
    if (!this.isPoweredOn) return;
    this.onTrigger(trigger);
    await this.getServices().automation.handleTrigger(trigger);
  }

  /** Delivers a trigger that only a running app receives. A dead one misses it and restarts later. */
  sendBroadcast(trigger: Trigger): Promise<void> {
    const isListening = this.isAppVisible || this.monitor.isServiceRunning();
    return isListening ? this.wakeApp(trigger) : this.restartService();
  }
}
