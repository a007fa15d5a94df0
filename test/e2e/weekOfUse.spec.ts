import { expect, type Page } from '@playwright/test';

import { HOUR_MS } from '../../src/domain/duration';
import { test } from '../browser/test';
import { openNewZone } from '../browser/zoneSteps';
import { expectDashboardMode, pressButton, saveZone } from './steps';

async function expectExplanation(page: Page, expectedText: string): Promise<void> {
  await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
}

test.describe('starting in the Silent office, the Dashboard', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.open({ data: 'sample' });
  });

  test('predicts the mode of the remaining zone', async ({ preview, page }) => {
    await openNewZone(page, 'Wi-Fi');
    await pressButton(page, 'Use this network');
    await saveZone(page, 'Studio', 'Vibrate');
    await expectExplanation(page, 'Vibrate when you leave Office');

    await preview.simulate((simulator) => simulator.leaveZone('Office'));

    await expectDashboardMode(page, 'Vibrate');
  });

  test('explains a volume key choice that outlasts the zone', async ({ preview, page }) => {
    await preview.simulate(({ device }) => device.setRingerMode('vibrate'));

    await preview.simulate((simulator) => simulator.leaveZone('Office'));

    await expectExplanation(page, 'Vibrate is your own setting, so it stays');
  });

  test('predicts the mode after Bedtime mode', async ({ preview, page }) => {
    await preview.simulate(async (simulator) => {
      await simulator.leaveZone('Office');
      await simulator.device.setDndEnabled(true);
      await simulator.enterZone('Gym');
    });
    await expectExplanation(page, 'Switches to Vibrate when it ends');

    await preview.simulate(({ device }) => device.setDndEnabled(false));

    await expectDashboardMode(page, 'Vibrate');
  });

  test('does not claim a position after a flat battery', async ({ preview, page }) => {
    await preview.simulate(async ({ device }) => {
      await device.setPosition(null);
      await device.bootDevice();
    });

    await pressButton(page, 'Open Sotto');

    await expectExplanation(page, 'You were last at Office');
  });

  test('predicts the restore once DND access returns', async ({ preview, page }) => {
    await preview.simulate(({ device }) => device.setPermission('dndAccess', false));
    await preview.simulate((simulator) => simulator.leaveZone('Office'));
    await expectExplanation(page, 'Sotto tries again once you allow access');

    await preview.simulate(({ device }) => device.setPermission('dndAccess', true));

    await expectDashboardMode(page, 'Normal');
  });

  test('predicts the time of the restore while location is off', async ({ preview, page }) => {
    await preview.simulate(({ device }) => device.setLocationEnabled(false));
    await expectExplanation(page, 'Back to Normal at 13:24');

    await preview.simulate(({ device }, durationMs) => device.advanceTime(durationMs), 3 * HOUR_MS);

    await expectDashboardMode(page, 'Normal');
  });
});
