import type { Page } from '@playwright/test';

import type { Preview } from './Preview';

export async function openZones(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Zones' }).click();
  await page.getByRole('heading', { name: 'Zones', exact: true }).waitFor();
}

export async function openNewZone(page: Page, type: 'Location' | 'Wi-Fi'): Promise<void> {
  await openZones(page);
  await page.getByRole('button', { name: 'Add zone' }).click();
  await page.getByRole('dialog').getByRole('button', { name: type }).click();
  await page.getByRole('button', { name: 'Save zone' }).waitFor();
}

export async function openZone(page: Page, zoneName: string): Promise<void> {
  await openZones(page);
  await page.getByRole('button', { name: `${zoneName},` }).click();
  await page.getByRole('button', { name: 'Save zone' }).waitFor();
}

/** Opens a zone whose read fails after the list has loaded. */
export async function openUnreadableZone(preview: Preview, zoneName: string): Promise<void> {
  const zoneRow = preview.page.getByRole('button', { name: `${zoneName},` });
  await openZones(preview.page);
  await zoneRow.waitFor();
  await preview.simulate(({ services }) => {
    services.zones.listZones = () => {
      throw new Error('SQLITE_IOERR');
    };
  });
  await zoneRow.click();
}

export async function searchPlaces(page: Page, query: string): Promise<void> {
  await page.getByRole('button', { name: 'Town or coordinates' }).click();
  await page.getByRole('textbox', { name: 'Town or coordinates' }).fill(query);
}
