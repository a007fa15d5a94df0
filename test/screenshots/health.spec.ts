import { expect, type Page } from '@playwright/test';

import { captureState } from '../browser/captureState';

function openHealth(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^Health/ }).click();
}

async function finishOnboarding(page: Page): Promise<void> {
  for (const name of ['Next', 'Next', 'Set up permissions']) {
    await page.getByRole('button', { name }).click();
  }
}

captureState('health-all-allowed', async ({ preview, page }) => {
  await preview.open();
  await openHealth(page);
  await expect(page.getByText('6/6')).toBeVisible();
});

captureState(
  'health-some-missing',
  async ({ preview, page }) => {
    await preview.open();
    await preview.simulate(({ device }) => device.setPermission('backgroundLocation', false));
    await preview.simulate(({ device }) => device.setPermission('phoneState', false));
    await openHealth(page);
    await expect(page.getByText('2 steps to go')).toBeVisible();
  },
  { isFullest: true },
);

captureState('health-none-allowed', async ({ preview, page }) => {
  await preview.open({ isOnboardingDone: false, hasPermissions: false });
  await finishOnboarding(page);
  await expect(page.getByText('6 steps to go')).toBeVisible();
});

captureState('health-location-disclosure', async ({ preview, page }) => {
  await preview.open({ hasPermissions: false });
  await openHealth(page);
  await page.getByRole('button', { name: 'Fix Background location' }).click();
  await expect(page.getByRole('button', { name: 'Agree' })).toBeVisible();
});

captureState(
  'health-device-warnings',
  async ({ preview, page }) => {
    await preview.open({ data: 'sample' });
    await preview.simulate(async ({ device, services }) => {
      device.permissions.hasAutoRevoke = true;
      device.ringer.isIgnoringWrites = true;
      device.monitor.isRefusingStart = true;
      await device.monitor.stopService();
      await device.setLocationEnabled(false);
      await services.automation.setManualMode('normal');
    });
    await openHealth(page);
    await expect(page.getByText('4 things to check')).toBeVisible();
  },
  { isFullest: true },
);

captureState('health-notes', async ({ preview, page }) => {
  await preview.open();
  await openHealth(page);
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await expect(page.getByRole('switch')).toBeInViewport();
});

captureState('health-error', async ({ preview, page }) => {
  await preview.open();
  await openHealth(page);
  await preview.simulate(({ services }) => {
    services.automation.getStatus = () => Promise.reject(new Error('SQLITE_IOERR'));
    return services.health.retryAutomation();
  });
  await expect(page.getByText('Couldn’t check permissions')).toBeVisible();
});

captureState('health-loading', async ({ preview, page }) => {
  await preview.open({ isOnboardingDone: false, hasPermissions: false });
  await preview.simulate(({ services }) => {
    services.automation.getStatus = () => new Promise(() => {});
  });
  await finishOnboarding(page);
  await expect(page.getByRole('heading', { name: 'Checking' })).toBeVisible();
});
