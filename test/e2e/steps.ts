import { expect, type FrameLocator, type Page } from '@playwright/test';

type ModeLabel = 'Normal' | 'Vibrate' | 'Silent';

/** The page at phone width, or the phone's frame in the desktop layout. */
type App = Page | FrameLocator;

export async function pressButton(app: App, name: string | RegExp): Promise<void> {
  await app.getByRole('button', { name, exact: true }).click();
}

export async function openTab(app: App, name: 'Zones' | 'Dashboard' | 'Activity'): Promise<void> {
  await app.getByRole('tab', { name }).click();
}

export async function selectMode(app: App, mode: ModeLabel): Promise<void> {
  await app.getByRole('radio', { name: mode }).click();
}

/** Completes the open zone editor and returns to the Dashboard. */
export async function saveZone(app: App, name: string, mode: ModeLabel): Promise<void> {
  await app.getByRole('textbox', { name: 'Zone name' }).fill(name);
  await selectMode(app, mode);
  await pressButton(app, 'Save zone');
  await openTab(app, 'Dashboard');
}

export async function expectDashboardMode(app: App, expectedMode: ModeLabel): Promise<void> {
  await expect(app.getByRole('radio', { name: expectedMode })).toBeChecked();
}
