import { DAYCARE_ROW, openContacts, openContactsWithDaycare } from '@test/contactsScreen';
import { type TestApp } from '@test/createTestApp';
import { pressControl } from '@test/renderApp';
import { fireEventAsync, screen } from '@testing-library/react-native';

import type { ContactPickResult } from '@/device/ContactPicker';
const MOBILE_NUMBER = { label: 'Mobile', number: '07400 123456' };
const WORK_NUMBER = { label: 'Work', number: '020 7946 0123' };

async function pickContact(app: TestApp, result: ContactPickResult): Promise<void> {
  app.device.contactPicker.respondToPicker = async () => result;
  await pressControl('button', 'Add');
  await pressControl('button', /^Choose from contacts/);
}

async function openForm(): Promise<void> {
  await pressControl('button', 'Add');
  await pressControl('button', /^Enter a number/);
}

async function fillForm(name: string, number: string): Promise<void> {
  await openForm();
  await fireEventAsync.changeText(screen.getByLabelText('Name'), name);
  await fireEventAsync.changeText(screen.getByLabelText('Phone number'), number);
}

async function dismissSheet(): Promise<void> {
  await fireEventAsync.press(screen.getByTestId('backdrop'));
}

describe('the contact picker', () => {
  it('adds a contact with one number at once', async () => {
    const app = await openContacts();

    await pickContact(app, { status: 'picked', name: 'Daycare', numbers: [MOBILE_NUMBER] });

    expect(await screen.findByRole('button', DAYCARE_ROW)).toBeOnTheScreen();
  });

  it('adds only the chosen one of several numbers', async () => {
    const app = await openContacts();
    await pickContact(app, {
      status: 'picked',
      name: 'Daycare',
      numbers: [MOBILE_NUMBER, WORK_NUMBER],
    });

    await pressControl('button', /Work/);

    expect(app.services.contacts.listContacts()).toMatchObject([{ number: '442079460123' }]);
  });

  it('does not offer a number that is already saved', async () => {
    const app = await openContactsWithDaycare();

    await pickContact(app, {
      status: 'picked',
      name: 'Daycare',
      numbers: [MOBILE_NUMBER, WORK_NUMBER],
    });

    expect(await screen.findByText('Added')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Mobile/ })).not.toBeOnTheScreen();
  });

  it('names a contact without a name after its number', async () => {
    const app = await openContacts();

    await pickContact(app, { status: 'picked', name: '', numbers: [MOBILE_NUMBER] });

    expect(app.services.contacts.listContacts()).toMatchObject([{ name: '+44 7400 123456' }]);
  });

  it.each([
    { numbers: [], expectedMessage: 'That contact has no phone number.' },
    { numbers: [MOBILE_NUMBER], expectedMessage: 'This number is already saved as Daycare.' },
  ])('reports "$expectedMessage"', async ({ numbers, expectedMessage }) => {
    const app = await openContactsWithDaycare();

    await pickContact(app, { status: 'picked', name: 'School', numbers });

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  it('shows no message when it is cancelled', async () => {
    const app = await openContacts();

    await pickContact(app, { status: 'cancelled' });

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('offers the app settings when the permission is denied', async () => {
    const app = await openContacts();
    await pickContact(app, { status: 'denied' });

    await pressControl('button', 'Settings');

    expect(app.device.permissions.openedScreens).toEqual(['appDetails']);
  });
});

describe('manual entry', () => {
  it('lists the saved contact', async () => {
    await openContacts();
    await fillForm('Daycare', '07400 123456');

    await pressControl('button', 'Save contact');

    expect(await screen.findByRole('button', DAYCARE_ROW)).toBeOnTheScreen();
  });

  it('starts empty after a save', async () => {
    await openContacts();
    await fillForm('Daycare', '07400 123456');
    await pressControl('button', 'Save contact');

    await openForm();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it.each([
    ['', '07400 111222', 'Give this contact a name.'],
    ['School', 'call me', 'This doesn’t look like a phone number.'],
    ['School', '0044 (0)7400-123456', 'This number is already saved as Daycare.'],
  ])('rejects "%s" with "%s" and keeps the input', async (name, number, expectedMessage) => {
    await openContactsWithDaycare();
    await fillForm(name, number);

    await pressControl('button', 'Save contact');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(number);
  });

  it('reports a failed save in the open sheet', async () => {
    const app = await openContacts();
    jest.spyOn(app.services.contacts, 'addContact').mockRejectedValue(new Error('SQLITE_FULL'));
    await fillForm('Daycare', '07400 123456');

    await pressControl('button', 'Save contact');

    expect(await screen.findByText(/Couldn’t save this contact/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Daycare');
  });

  it('keeps the input when the sheet is dismissed', async () => {
    await openContacts();
    await fillForm('School', '07400');
    await dismissSheet();

    await openForm();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('School');
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('07400');
  });

  it('asks before leaving the screen with unsaved input', async () => {
    await openContacts();
    await fillForm('School', '07400');
    await dismissSheet();

    await pressControl('button', 'Back');

    expect(screen.getByText('Discard the new contact?')).toBeOnTheScreen();
  });

  it('reopens the form on "Keep editing"', async () => {
    await openContacts();
    await fillForm('School', '07400');
    await dismissSheet();
    await pressControl('button', 'Back');

    await pressControl('button', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('School');
  });
});
