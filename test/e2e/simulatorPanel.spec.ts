import { expect } from '@playwright/test';

import { test } from '../browser/test';
import { expectDashboardMode, openTab } from './steps';

test.beforeEach(async ({ preview }) => {
  await preview.open({ data: 'sample' });
});

for (const fault of ['No position', 'Slow position']) {
  test(`"${fault}" delays an exit until it is turned off`, async ({ preview, page }) => {
    await preview.panel.toggleSwitch('Faults', fault);
    await preview.panel.pressButton('Move', 'Walk out: Office');
    await expectDashboardMode(page, 'Silent');

    await preview.panel.toggleSwitch('Faults', fault);

    await expectDashboardMode(page, 'Normal');
  });
}

test('skipping ahead lets the app detect an exit whose event was lost', async ({
  preview,
  page,
}) => {
  await preview.panel.toggleSwitch('Faults', 'Lost zone events');
  await preview.panel.pressButton('Move', 'Walk out: Office');
  await expectDashboardMode(page, 'Silent');

  await preview.panel.pressButton('Phone', '+30 min');

  await expectDashboardMode(page, 'Normal');
});

test('a refused service removes the notification', async ({ preview: { panel } }) => {
  await panel.toggleSwitch('Faults', 'Background service refused');

  await panel.openTab('Faults');
  await expect(panel.region).toContainText('No notification');
});

test('a setting without a broadcast reaches the open screen', async ({ preview, page }) => {
  await openTab(page, 'Activity');

  await preview.panel.toggleSwitch('Phone', '24-hour clock');

  await expect(page.getByText('9:47 AM')).toBeVisible();
});
