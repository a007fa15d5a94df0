import { DAYCARE_ROW, openContacts, openContactsWithDaycare } from '@test/contactsScreen';
import { createTestApp, type TestApp } from '@test/createTestApp';
import { createAppInZone, DAYCARE_CONTACT } from '@test/fixtures';
import { pressControl } from '@test/renderApp';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MOTION } from '@/constants/tokens';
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
    await app.services.contacts.addContact({ name: 'School', number: '020 7946 0123' });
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
