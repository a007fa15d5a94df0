import { test } from '../browser/test';
import { openNewZone } from '../browser/zoneSteps';
import { expectDashboardMode, pressButton, saveZone } from './steps';

test.describe('acceptance check 5: a Vibrate zone for the current network', () => {
  test.beforeEach(async ({ preview, page }) => {
    await preview.open();
    await openNewZone(page, 'Wi-Fi');
    await pressButton(page, 'Use this network');
    await saveZone(page, 'Studio', 'Vibrate');
    await expectDashboardMode(page, 'Vibrate');
  });

  test('restores the previous mode on disconnecting', async ({ preview, page }) => {
    await preview.panel.pressButton('Move', 'Disconnect: Studio');

    await expectDashboardMode(page, 'Normal');
  });

  test('switches to Vibrate on reconnecting', async ({ preview, page }) => {
    await preview.panel.pressButton('Move', 'Disconnect: Studio');
    await expectDashboardMode(page, 'Normal');

    await preview.panel.pressButton('Move', 'Connect: Studio');

    await expectDashboardMode(page, 'Vibrate');
  });
});
