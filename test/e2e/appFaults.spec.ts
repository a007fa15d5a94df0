import { expect } from '@playwright/test';

import { test } from '../browser/test';
import { pressButton } from './steps';

for (const fault of ['Database fails to open', 'Screens can’t read data', 'Unexpected error']) {
  test(`"Try again" recovers the data after the fault "${fault}" ends`, async ({
    preview,
    page,
  }) => {
    preview.allowConsoleError(/Simulated failure/);
    await preview.open({ data: 'sample' });
    await preview.panel.toggleSwitch('Faults', fault);
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await preview.panel.toggleSwitch('Faults', fault);

    await pressButton(page, 'Try again');

    await expect(page.getByText('In: Office, Silent')).toBeVisible();
  });
}
