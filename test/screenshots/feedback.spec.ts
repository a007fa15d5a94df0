import { expect } from '@playwright/test';

import { captureState } from '../browser/captureState';
import type { Preview } from '../browser/Preview';

const VALID_MESSAGE = 'It would help to pause a zone just for today.';

async function openFeedback(preview: Preview): Promise<void> {
  await preview.open();
  await preview.page.getByRole('button', { name: /^Feedback/ }).click();
}

async function writeFeedback(preview: Preview, message: string): Promise<void> {
  await openFeedback(preview);
  await preview.page.getByRole('radio', { name: 'Idea' }).click();
  await preview.page.getByRole('textbox', { name: 'Message' }).fill(message);
}

captureState('feedback-empty', async ({ preview, page }) => {
  await openFeedback(preview);
  await expect(page.getByText('0/1000')).toBeVisible();
});

captureState('feedback-too-short', async ({ preview, page }) => {
  await writeFeedback(preview, 'Pause');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Write at least 10 characters.')).toBeVisible();
});

captureState('feedback-too-long', async ({ preview, page }) => {
  await writeFeedback(preview, `${VALID_MESSAGE} `.repeat(23));
  await expect(page.getByText('Use 1000 characters or fewer.')).toBeVisible();
});

captureState('feedback-valid', async ({ preview, page }) => {
  await writeFeedback(preview, VALID_MESSAGE);
  await expect(page.getByText('45/1000')).toBeVisible();
});

captureState('feedback-no-mail-app', async ({ preview, page }) => {
  await writeFeedback(preview, VALID_MESSAGE);
  await preview.simulate(({ device }) => {
    device.mailComposer.hasMailApp = false;
  });
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('No mail app found')).toBeVisible();
});

captureState(
  'feedback-composer-opened',
  async ({ preview, page }) => {
    await writeFeedback(preview, VALID_MESSAGE);
    await preview.simulate(({ device }) => {
      device.mailComposer.respondToDraft = async () => {};
    });
    await page.getByRole('button', { name: 'Send' }).click();
    await expect(page.getByText('Opened in your mail app')).toBeVisible();
  },
  { isFullest: true },
);

captureState('feedback-discard-confirmation', async ({ preview, page }) => {
  await writeFeedback(preview, VALID_MESSAGE);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Discard your draft?' })).toBeVisible();
});
