import type { SystemInfo } from '@/device/SystemInfo';

import type { FakeClock } from './FakeClock';

export class FakeSystemInfo implements SystemInfo {
  has24HourClock = true;
  hasInternet = true;

  constructor(private readonly clock: FakeClock) {}

  getTime(): number {
    return this.clock.now;
  }

  uses24HourClock(): boolean {
    return this.has24HourClock;
  }

  createUuid(): string {
    return crypto.randomUUID();
  }

  async isOnline(): Promise<boolean> {
    return this.hasInternet;
  }
}
