import type { Locator, Page } from '@playwright/test';

type PanelTab = 'Move' | 'Calls' | 'Phone' | 'Access' | 'Faults' | 'Data';

/** The simulator panel at phone width. Each action opens it and closes it again. */
export class SimulatorPanel {
  readonly region: Locator;

  constructor(private readonly page: Page) {
    this.region = page.getByRole('region', { name: 'Simulator' });
  }

  async openTab(name: PanelTab): Promise<void> {
    await this.page.getByRole('button', { name: 'Simulator', exact: true }).click();
    await this.region.getByRole('tab', { name }).click();
  }

  pressButton(tab: PanelTab, name: string): Promise<void> {
    return this.pressControl(tab, 'button', name);
  }

  toggleSwitch(tab: PanelTab, name: string): Promise<void> {
    return this.pressControl(tab, 'switch', name);
  }

  private async pressControl(
    tab: PanelTab,
    role: 'button' | 'switch',
    name: string,
  ): Promise<void> {
    await this.openTab(tab);
    await this.region.getByRole(role, { name, exact: true }).click();
    await this.region.getByRole('button', { name: 'Close simulator' }).click();
  }
}
