import { expect, type JSHandle, type Page } from '@playwright/test';
import axe from 'axe-core';

import type { PhoneOptions } from '../../dev/simulator/createPhone';
import type { Simulator } from '../../dev/simulator/Simulator';
import { SimulatorPanel } from './SimulatorPanel';

/** Tuesday 10:24 in the browser's time zone, which the Playwright configuration sets to UTC. */
const START_TIME_MS = Date.UTC(2027, 0, 5, 10, 24);

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** The browser preview as a test drives it. */
export class Preview {
  readonly panel: SimulatorPanel;
  /** The console errors, console warnings and uncaught errors that no test has allowed. */
  readonly consoleProblems: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  constructor(readonly page: Page) {
    this.panel = new SimulatorPanel(page);
    page.on('pageerror', (error) => this.recordProblem(String(error.stack)));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) this.recordProblem(message.text());
    });
  }

  /**
   * Opens the app with the clock stopped at 10:24. By default it shows the Dashboard with no data,
   * on a phone that has all permissions, a position and the network "Studio-5G".
   */
  async open(options: PhoneOptions = {}): Promise<void> {
    await this.page.goto('/');
    await this.simulate(
      (simulator, phoneOptions) => {
        simulator.isClockRunning = false;
        return simulator.resetPhone(phoneOptions);
      },
      { isOnboardingDone: true, timeMs: START_TIME_MS, ...options },
    );
    await this.page.getByRole('heading').first().waitFor();
  }

  /**
   * Runs `action` inside the page, so it can use `argument` but no other variable of the test:
   * `preview.simulate(({ device }, number) => device.startCall(number), contact.number)`.
   */
  simulate<Result>(action: (simulator: Simulator) => Result | Promise<Result>): Promise<Result>;
  simulate<Result, Argument>(
    action: (simulator: Simulator, argument: Argument) => Result | Promise<Result>,
    argument: Argument,
  ): Promise<Result>;
  async simulate(
    action: (simulator: Simulator, argument: unknown) => unknown,
    argument?: unknown,
  ): Promise<unknown> {
    const simulator: JSHandle = await this.page.waitForFunction(() => window.simulator);
    const result = await simulator.evaluate(action, argument);
    await this.page.evaluate(() => window.simulator?.notifyChange());
    return result;
  }

  /** Marks the test as failed if axe finds a violation in what the page shows now. */
  async checkAccessibility(): Promise<void> {
    for (const frame of this.page.frames()) {
      // react-native-web gives a Modal its role only after it has faded in.
      await expect(frame.locator('[aria-modal]:not([role])')).toHaveCount(0);
      const hasAxe = await frame.evaluate(() => 'axe' in window);
      if (!hasAxe) await frame.evaluate(axe.source);
      expect.soft(await frame.evaluate(listAxeViolations), 'axe violations').toEqual([]);
    }
  }

  /** Accepts console output that matches `pattern`, for a test that provokes an error. */
  allowConsoleError(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  private recordProblem(text: string): void {
    if (!this.allowedPatterns.some((pattern) => pattern.test(text))) {
      this.consoleProblems.push(text);
    }
  }
}

async function listAxeViolations(): Promise<string[]> {
  const { violations } = await window.axe.run({ iframes: false, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}
