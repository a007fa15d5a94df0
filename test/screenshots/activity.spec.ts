import { expect, type Page } from '@playwright/test';

import { captureState } from '../browser/captureState';

async function openActivity(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Activity' }).click();
}

captureState('activity-empty', async ({ preview, page }) => {
  await preview.open();
  await openActivity(page);
  await expect(page.getByText('No activity yet')).toBeVisible();
});

captureState(
  'activity-list',
  async ({ preview, page }) => {
    await preview.open({ data: 'sample' });
    await openActivity(page);
    await expect(page.getByText('Important call rang through')).toBeVisible();
  },
  { isFullest: true },
);

captureState('activity-all-causes', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await openActivity(page);
  await expect(page.getByText('Important call rang through')).toBeVisible();
  await page
    .getByRole('heading', { name: 'Today' })
    .evaluate((heading) => heading.scrollIntoView());
  await expect(page.getByText('Left Library')).toBeInViewport();
});

captureState('activity-zone-edited', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await preview.simulate(async ({ services }) => {
    const { effectiveZone } = await services.automation.getStatus();
    if (effectiveZone) await services.zones.saveZone({ ...effectiveZone, mode: 'vibrate' });
  });
  await openActivity(page);
  await expect(page.getByText('Still at Office')).toBeVisible();
});

captureState('activity-filtered', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await openActivity(page);
  await page.getByRole('radio', { name: 'Gym' }).click();
  await expect(page.getByText('Important call rang through')).toBeHidden();
});

captureState('activity-filter-without-events', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await openActivity(page);
  await page.getByRole('radio', { name: 'Campus' }).click();
  await expect(page.getByText('No events for Campus')).toBeVisible();
});

captureState('activity-clear-confirmation', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await openActivity(page);
  await page.getByRole('button', { name: 'Clear history' }).click();
  await expect(page.getByRole('heading', { name: 'Clear history?' })).toBeVisible();
});

captureState('activity-error', async ({ preview, page }) => {
  await preview.open();
  await preview.simulate(({ services }) => {
    services.activity.listEvents = () => {
      throw new Error('SQLITE_IOERR');
    };
  });
  await openActivity(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
