import { expect, type Locator, type Page } from '@playwright/test';

import { SAMPLE_ZONES } from '../../dev/sampleData';
import { test } from '../browser/test';
import { openZone } from '../browser/zoneSteps';
import { pressButton } from './steps';

function getVisibleMap(page: Page): Locator {
  return page.getByTestId('zone-map').filter({ visible: true });
}

async function getCircleAttribute(page: Page, name: 'cx' | 'r'): Promise<number> {
  const circle = getVisibleMap(page).locator('circle');
  return Number(await circle.getAttribute(name));
}

test.describe('gestures', () => {
  // The camera then has its final position as soon as the editor is open.
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test.beforeEach(async ({ preview, page }) => {
    await preview.open({ data: 'sample' });
    await openZone(page, 'Office');
    await expect(page.getByText('You’re inside')).toBeInViewport();
    await getVisibleMap(page).hover({ position: { x: 60, y: 200 } });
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
});

test('a map that another screen covers fits new bounds without errors', async ({
  preview,
  page,
}) => {
  const largeZone = { ...SAMPLE_ZONES.gym, name: 'Park', radiusM: 2000 };
  await preview.open({ data: 'sample' });
  await openZone(page, 'Home');

  await preview.simulate(({ services }, zone) => services.zones.saveZone(zone), largeZone);
  await expect(page.getByTestId('zone-map').locator('circle')).toHaveCount(4);
  await pressButton(page, 'Back');

  expect(preview.consoleProblems).toEqual([]);
});
