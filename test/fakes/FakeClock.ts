type Timer = { timeMs: number; callback: () => Promise<void> };

/** Simulated time with named one-shot timers. */
export class FakeClock {
  private readonly timers = new Map<string, Timer>();

  constructor(public now: number) {}

  /** Replaces the timer called `name`. */
  setTimer(name: string, timeMs: number, callback: () => Promise<void>): void {
    this.timers.set(name, { timeMs, callback });
  }

  clearTimer(name: string): void {
    this.timers.delete(name);
  }

  /** Runs the timers that become due in order, awaiting each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTime = this.now + durationMs;
    for (let due = this.findDueTimer(endTime); due; due = this.findDueTimer(endTime)) {
      const [name, timer] = due;
      this.timers.delete(name);
      this.now = Math.max(this.now, timer.timeMs);
      await timer.callback();
    }
    this.now = Math.max(this.now, endTime);
  }

  private findDueTimer(endTime: number): [string, Timer] | undefined {
    const dueTimers = [...this.timers].filter(([, timer]) => timer.timeMs <= endTime);
    return dueTimers.sort(([, first], [, second]) => first.timeMs - second.timeMs)[0];
  }
}
