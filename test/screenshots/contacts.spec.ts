import { expect, type Page } from '@playwright/test';

import type { ContactPickResult } from '@/device/ContactPicker';

import { captureState } from '../browser/captureState';
import type { Preview } from '../browser/Preview';
import { pressButton } from '../e2e/steps';

const SHEET_OPEN_DURATION_MS = 1000;

async function openSampleContacts(preview: Preview): Promise<void> {
  await preview.open({ data: 'sample' });
  await pressButton(preview.page, /^Contacts/);
}

async function pickContact(preview: Preview, result: ContactPickResult): Promise<void> {
  await preview.simulate(({ device }, pickResult) => {
    device.contactPicker.respondToPicker = async () => pickResult;
  }, result);
  await pressButton(preview.page, 'Add');
  await pressButton(preview.page, /^Choose from contacts/);
}

async function swipeContact(page: Page, name: string): Promise<void> {
  const row = page.getByRole('button', { name });
  await row.dragTo(row, {
    sourcePosition: { x: 280, y: 30 },
    targetPosition: { x: 150, y: 30 },
    steps: 10,
  });
}

captureState('contacts-empty', async ({ preview, page }) => {
  await preview.open();
  await pressButton(page, /^Contacts/);
  await expect(page.getByText('No important contacts yet')).toBeVisible();
});

captureState(
  'contacts-list',
  async ({ preview, page }) => {
    await openSampleContacts(preview);
    await expect(page.getByText('Family doctor')).toBeVisible();
  },
  { isFullest: true },
);

captureState('contacts-swiped', async ({ preview, page }) => {
  await openSampleContacts(preview);
  await swipeContact(page, 'Family doctor');
  await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeVisible();
});

captureState('contacts-undo-toast', async ({ preview, page }) => {
  await openSampleContacts(preview);
  await swipeContact(page, 'Family doctor');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
});

captureState('contacts-restored', async ({ preview, page }) => {
  await openSampleContacts(preview);
  for (const name of ['Mom', 'Family doctor']) {
    await swipeContact(page, name);
    await pressButton(page, 'Delete');
  }
  await expect(page.getByText('2 contacts deleted')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(page.getByRole('heading', { name: '3 contacts' })).toBeVisible();
});

captureState('contacts-contact-sheet', async ({ preview, page }) => {
  await openSampleContacts(preview);
  await pressButton(page, /^Family doctor/);
  await expect(page.getByRole('button', { name: 'Delete contact' })).toBeInViewport();
});

captureState('contacts-add-sheet', async ({ preview, page }) => {
  await openSampleContacts(preview);
  await pressButton(page, 'Add');
  await expect(page.getByText('Enter a number')).toBeInViewport();
});

captureState(
  'contacts-manual-entry-errors',
  async ({ preview, page }) => {
    await openSampleContacts(preview);
    await pressButton(page, 'Add');
    await pressButton(page, /^Enter a number/);
    // Playwright would scroll the sheet's container to reach a control that is still sliding in.
    await page.waitForTimeout(SHEET_OPEN_DURATION_MS);
    await page.getByRole('textbox', { name: 'Phone number' }).fill('+1 202 555 0143');
    await pressButton(page, 'Save contact');
    await expect(page.getByText('This number is already saved as Daycare.')).toBeVisible();
  },
  { isFullest: true },
);

captureState('contacts-number-choice', async ({ preview, page }) => {
  await openSampleContacts(preview);
  await pickContact(preview, {
    status: 'picked',
    name: 'Mom',
    numbers: [
      { label: 'Mobile', number: '+1 202 555 0112' },
      { label: 'Home', number: '+1 202 555 0136' },
      { label: 'Work', number: '+1 202 555 0190' },
    ],
  });
  await expect(page.getByText('+1 202 555 0190')).toBeInViewport();
});

captureState('contacts-picker-denied', async ({ preview, page }) => {
  await openSampleContacts(preview);
  await pickContact(preview, { status: 'denied' });
  await expect(page.getByText('Sotto can’t open your contacts')).toBeInViewport();
});

captureState('contacts-ring-through-inactive', async ({ preview, page }) => {
  await preview.open({ data: 'sample', hasPermissions: false });
  await pressButton(page, /^Contacts/);
  await expect(page.getByText('Ring-through is inactive', { exact: true })).toBeVisible();
});

captureState('contacts-dnd-access-missing', async ({ preview, page }) => {
  await openSampleContacts(preview);
  await preview.simulate(({ device }) => device.setPermission('dndAccess', false));
  await expect(page.getByText(/can turn off Silent for a call/)).toBeVisible();
});

captureState('contacts-error', async ({ preview, page }) => {
  await preview.open();
  await preview.simulate(({ services }) => {
    services.contacts.listContacts = () => {
      throw new Error('SQLITE_IOERR');
    };
  });
  await pressButton(page, /^Contacts/);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
