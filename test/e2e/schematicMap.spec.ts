import { expect, type Page } from '@playwright/test';

import { test } from '../browser/test';
import { openZone } from '../browser/zoneSteps';

// The camera then has its final position as soon as the editor is open.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function getCircleAttribute(page: Page, name: 'cx' | 'r'): Promise<number> {
  const circle = page.getByTestId('zone-map').filter({ visible: true }).locator('circle');
  return Number(await circle.getAttribute(name));
}

test.beforeEach(async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await openZone(page, 'Office');
  await expect(page.getByText('You’re inside')).toBeInViewport();
  await page.mouse.move(60, 200);
});

test('dragging pans the map', async ({ page }) => {
  const initialX = await getCircleAttribute(page, 'cx');

  await page.mouse.down();
  await page.mouse.move(140, 200);
  await page.mouse.up();

  await expect.poll(() => getCircleAttribute(page, 'cx')).toBeCloseTo(initialX + 80);
});

test('the wheel zooms the map', async ({ page }) => {
  const initialRadius = await getCircleAttribute(page, 'r');

  await page.mouse.wheel(0, -500);

  await expect.poll(() => getCircleAttribute(page, 'r')).toBeGreaterThan(1.5 * initialRadius);
});
