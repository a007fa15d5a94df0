import { expect } from '@playwright/test';

import { captureState } from '../browser/captureState';

captureState(
  'app-ios-notice',
  async ({ preview, page }) => {
    await preview.open();
    await preview.panel.toggleSwitch('Faults', 'Running on an iPhone');
    await expect(page.getByText('Sotto needs Android')).toBeVisible();
  },
  { isFullest: true },
);

captureState('app-database-error', async ({ preview, page }) => {
  preview.allowConsoleError(/Simulated failure/);
  await preview.open();
  await preview.panel.toggleSwitch('Faults', 'Database fails to open');
  await expect(page.getByText('Couldn’t open your zones')).toBeVisible();
});

captureState('app-unexpected-error', async ({ preview, page }) => {
  preview.allowConsoleError(/Simulated failure/);
  await preview.open();
  await preview.panel.toggleSwitch('Faults', 'Unexpected error');
  await expect(page.getByText('Something went wrong')).toBeVisible();
});
