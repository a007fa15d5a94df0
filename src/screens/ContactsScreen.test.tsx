import { createTestApp, type TestApp } from '@test/createTestApp';
import { createAppInZone, DAYCARE_CONTACT } from '@test/fixtures';
import { pressControl, renderApp } from '@test/renderApp';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MOTION } from '@/constants/tokens';
import type { ContactPickResult } from '@/device/ContactPicker';

const DAYCARE_ROW = { name: /\+44 7400 123456/ };
const MOBILE_NUMBER = { label: 'Mobile', number: '07400 123456' };
const WORK_NUMBER = { label: 'Work', number: '020 7946 0123' };

async function openContacts(preparedApp?: TestApp): Promise<TestApp> {
  const app = await renderApp({ app: preparedApp });
  await pressControl('button', /^Contacts/);
  return app;
}

async function openContactsWithDaycare(): Promise<TestApp> {
  const app = await createTestApp();
  await app.services.contacts.addContact(DAYCARE_CONTACT);
  return openContacts(app);
}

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

async function deleteContact(rowName: RegExp): Promise<void> {
  await pressControl('button', rowName);
  await pressControl('button', 'Delete contact');
}

describe('ContactsScreen', () => {
  it('explains the purpose while there are no contacts', async () => {
    await openContacts();

    expect(await screen.findByText(/Their calls ring out loud/)).toBeOnTheScreen();
  });

  it('renders only the first rows of 1000 contacts', async () => {
    const app = await createTestApp();
    for (let index = 0; index < 1000; index++) {
      await app.services.contacts.addContact({
        name: `Ward ${index}`,
        number: `07400 ${100_000 + index}`,
      });
    }

    await openContacts(app);

    expect((await screen.findAllByText(/^Ward/)).length).toBeLessThan(30);
  });

  it('loads the contacts on "Try again" after a read failure', async () => {
    const app = await createTestApp();
    await app.services.contacts.addContact(DAYCARE_CONTACT);
    const listContacts = jest
      .spyOn(app.services.contacts, 'listContacts')
      .mockImplementation(() => {
        throw new Error('SQLITE_IOERR');
      });
    await openContacts(app);
    listContacts.mockRestore();

    await pressControl('button', 'Try again');

    expect(await screen.findByRole('button', DAYCARE_ROW)).toBeOnTheScreen();
  });
});

describe('the ring-through notice', () => {
  it('is inactive without the phone-state permission', async () => {
    await openContacts(await createTestApp({ permissions: { phoneState: false } }));

    expect(await screen.findByText('Ring-through is inactive')).toBeOnTheScreen();
  });

  it('turns on after Fix grants the phone-state permission', async () => {
    const app = await createTestApp({ permissions: { phoneState: false } });
    const { permissions } = app.device;
    permissions.respondToScreen = async (key) =>
      permissions.setStatus('phoneState', key === 'phoneState');
    await app.services.contacts.addContact(DAYCARE_CONTACT);
    await openContacts(app);

    await pressControl('button', 'Fix');

    expect(await screen.findByText('Ring-through is on')).toBeOnTheScreen();
  });

  it.each([
    { mode: 'silent', expectedTitle: 'Ring-through is inactive' },
    { mode: 'vibrate', expectedTitle: 'Ring-through is on' },
  ] as const)(
    'says "$expectedTitle" on $mode without DND access',
    async ({ mode, expectedTitle }) => {
      const { app } = await createAppInZone({ zone: { mode } });
      await app.services.contacts.addContact(DAYCARE_CONTACT);
      await app.device.setPermission('dndAccess', false);

      await openContacts(app);

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    },
  );

  it('opens the DND access page on Fix when Silent cannot be ended', async () => {
    const { app } = await createAppInZone();
    await app.device.setPermission('dndAccess', false);
    await openContacts(app);

    await pressControl('button', 'Fix');

    expect(app.device.permissions.openedScreens).toEqual(['dndAccess']);
  });

  it('says that the user’s own Do Not Disturb pauses ring-through', async () => {
    const app = await openContactsWithDaycare();

    await act(() => app.device.setDndEnabled(true));

    expect(await screen.findByText('Ring-through is paused')).toBeOnTheScreen();
  });
});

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

describe('deleting a contact', () => {
  it('works from the contact’s sheet', async () => {
    await openContactsWithDaycare();

    await deleteContact(DAYCARE_ROW.name);

    expect(await screen.findByText('No important contacts yet')).toBeOnTheScreen();
  });

  it('works with the screen-reader action', async () => {
    await openContactsWithDaycare();

    await fireEventAsync(await screen.findByRole('button', DAYCARE_ROW), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(await screen.findByText('No important contacts yet')).toBeOnTheScreen();
  });

  it('is announced to screen readers', async () => {
    await openContactsWithDaycare();
    await pressControl('button', DAYCARE_ROW.name);
    const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressControl('button', 'Delete contact');

    expect(announceMessage).toHaveBeenCalledWith('Daycare deleted');
  });

  it('is reverted by Undo', async () => {
    await openContactsWithDaycare();
    await deleteContact(DAYCARE_ROW.name);

    await pressControl('button', 'Undo');

    expect(await screen.findByRole('button', DAYCARE_ROW)).toBeOnTheScreen();
  });
});

describe('Undo after a second deletion', () => {
  async function deleteFirstOfTwoContacts(): Promise<TestApp> {
    const app = await createTestApp();
    await app.services.contacts.addContact(DAYCARE_CONTACT);
    await app.services.contacts.addContact({ name: 'School', number: WORK_NUMBER.number });
    await openContacts(app);
    await deleteContact(/Daycare/);
    return app;
  }

  it('restores both contacts', async () => {
    const app = await deleteFirstOfTwoContacts();
    await deleteContact(/School/);

    await pressControl('button', 'Undo');

    expect(app.services.contacts.countContacts()).toBe(2);
  });

  it('does not restore a contact whose toast has expired', async () => {
    const app = await deleteFirstOfTwoContacts();
    await act(() => jest.advanceTimersByTimeAsync(MOTION.actionToastDurationMs));
    await deleteContact(/School/);

    await pressControl('button', 'Undo');

    expect(app.services.contacts.listContacts()).toMatchObject([{ name: 'School' }]);
  });
});
