import { expect } from '@playwright/test';

import { captureState } from '../browser/captureState';

for (const tab of ['Move', 'Calls', 'Phone', 'Access', 'Faults', 'Data'] as const) {
  captureState(`simulator-${tab.toLowerCase()}`, async ({ preview }) => {
    await preview.open({ data: 'sample' });
    await preview.panel.openTab(tab);
    await expect(
      preview.panel.region.getByRole('tab', { name: tab, selected: true }),
    ).toBeVisible();
  });
}
