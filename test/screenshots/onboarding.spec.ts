import { expect } from '@playwright/test';

import { captureState } from '../browser/captureState';

const PANELS = [
  { name: 'zones', title: 'Quiet where it matters' },
  { name: 'restoring', title: 'Back to how it was' },
  { name: 'permissions', title: 'Works in your pocket' },
];

for (const [panelIndex, { name, title }] of PANELS.entries()) {
  captureState(
    `onboarding-${name}`,
    async ({ preview, page }) => {
      await preview.open({ isOnboardingDone: false, hasPermissions: false });
      for (let index = 0; index < panelIndex; index += 1) {
        await page.getByRole('button', { name: 'Next' }).click();
      }
      await expect(page.getByRole('heading', { name: title })).toBeInViewport({ ratio: 1 });
    },
    { isFullest: name === 'permissions' },
  );
}
