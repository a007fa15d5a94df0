import { expect } from '@playwright/test';

import { test } from '../browser/test';
import { expectDashboardMode, pressButton } from './steps';

test.describe('acceptance check 7: a contact picked while a zone has silenced the phone', () => {
  test.beforeEach(async ({ preview, page }) => {
    await preview.open({ data: 'sample' });
    await pressButton(page, /Contacts/);
    await pressButton(page, 'Add');
    await pressButton(page, /^Choose from contacts/);
    await pressButton(page, /^School/);
    await expect(page.getByText('+1 202 555 0156')).toBeVisible();
    await pressButton(page, 'Back');
    await expectDashboardMode(page, 'Silent');
  });

  test('rings aloud', async ({ preview: { panel } }) => {
    await panel.pressButton('Calls', 'Call me: School');

    await panel.openTab('Calls');
    await expect(panel.region).toContainText('Ringer: Normal');
    await expect(panel.region).toContainText('Ringing aloud');
  });

  test('leaves the phone on Silent after the call', async ({ preview, page }) => {
    await preview.panel.pressButton('Calls', 'Call me: School');
    await preview.panel.pressButton('Calls', 'Answer');
    await expectDashboardMode(page, 'Normal');

    await preview.panel.pressButton('Calls', 'End');

    await expectDashboardMode(page, 'Silent');
  });

  test('does not make an unknown number ring', async ({ preview: { panel } }) => {
    await panel.pressButton('Calls', 'Call me: Unknown number');

    await panel.openTab('Calls');
    await expect(panel.region).toContainText('No ringtone');
    await expect(panel.region).toContainText('Ringer: Silent');
  });
});
