import { createTestApp, type TestApp, type TestAppOptions } from '@test/createTestApp';
import { createAppInZone, OFFICE_CENTER, saveWifiZone } from '@test/fixtures';
import { pressControl, renderApp } from '@test/renderApp';
import {
  fillField,
  getSaveButton,
  openNewZone,
  openZone,
  pressHardwareBack,
  pressMap,
} from '@test/zoneScreens';
import { act, fireEvent, screen } from '@testing-library/react-native';

const WITHOUT_DND_ACCESS = { permissions: { dndAccess: false } };

async function fillNewZone(options?: TestAppOptions): Promise<TestApp> {
  const app = await renderApp({ app: await createTestApp(options) });
  await openNewZone('Location');
  await pressMap(OFFICE_CENTER);
  await fillField('Zone name', 'Office');
  return app;
}

async function openActiveZone(): Promise<TestApp> {
  const { app } = await createAppInZone();
  await renderApp({ app });
  await openZone('Office');
  return app;
}

describe('validation', () => {
  it('opens a new form with a hint instead of field errors', async () => {
    await renderApp();

    await openNewZone('Location');

    expect(getSaveButton()).toBeDisabled();
    expect(screen.getByText('To save, choose where this zone is.')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('rejects a name that differs from another only in case and spaces', async () => {
    const app = await createTestApp();
    await saveWifiZone(app, { name: 'Büro' });
    await renderApp({ app });
    await openNewZone('Location');
    await pressMap(OFFICE_CENTER);

    await fillField('Zone name', ' BÜRO');

    expect(getSaveButton()).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent('You already have a zone with this name.');
  });
});

describe('without Do Not Disturb access', () => {
  it('starts a new zone on Vibrate', async () => {
    await fillNewZone(WITHOUT_DND_ACCESS);

    expect(screen.getByRole('radio', { name: 'Vibrate' })).toBeChecked();
  });

  it('blocks saving a Silent zone', async () => {
    await fillNewZone(WITHOUT_DND_ACCESS);

    await pressControl('radio', 'Silent');

    expect(getSaveButton()).toBeDisabled();
    expect(screen.getByText('Silent needs Do Not Disturb access')).toBeOnTheScreen();
  });

  it('enables Save on "Use Vibrate"', async () => {
    await fillNewZone(WITHOUT_DND_ACCESS);
    await pressControl('radio', 'Silent');

    await pressControl('button', 'Use Vibrate');

    expect(getSaveButton()).toBeEnabled();
  });

  it('saves the Silent zone after access is allowed', async () => {
    const app = await fillNewZone(WITHOUT_DND_ACCESS);
    app.device.permissions.respondToScreen = () => app.device.setPermission('dndAccess', true);
    await pressControl('radio', 'Silent');

    await pressControl('button', 'Allow');
    await pressControl('button', 'Save zone');

    expect(app.services.zones.listZones()).toMatchObject([{ mode: 'silent' }]);
  });
});

describe('saving', () => {
  it('creates one zone, with no error, on a double tap', async () => {
    const app = await fillNewZone();
    const saveButton = getSaveButton();

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(app.services.zones.listZones()).toHaveLength(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('returns to the updated list without waiting for a position', async () => {
    const app = await fillNewZone();
    app.device.location.suspendRequests();

    await pressControl('button', 'Save zone');

    expect(await screen.findByRole('switch', { name: 'Office enabled' })).toBeOnTheScreen();
  });

  it('updates an existing zone instead of adding one', async () => {
    const app = await openActiveZone();
    await pressControl('switch', 'Enabled');

    await pressControl('button', 'Save zone');

    expect(app.services.zones.listZones()).toMatchObject([{ name: 'Office', enabled: false }]);
  });

  it('can be repeated after a failure', async () => {
    const app = await fillNewZone();
    jest.spyOn(app.services.zones, 'saveZone').mockRejectedValueOnce(new Error('Disk is full'));
    await pressControl('button', 'Save zone');
    await screen.findByText('That didn’t work. Please try again.');

    await pressControl('button', 'Save zone');

    expect(app.services.zones.listZones()).toMatchObject([{ name: 'Office' }]);
  });
});

describe('deleting', () => {
  it('returns to the list without the zone after confirmation', async () => {
    await openActiveZone();
    await pressControl('button', 'Delete zone');

    await pressControl('button', 'Delete');

    expect(await screen.findByText(/No zones yet/)).toBeOnTheScreen();
  });

  it('keeps the zone on "Cancel"', async () => {
    const app = await openActiveZone();
    await pressControl('button', 'Delete zone');

    await pressControl('button', 'Cancel');

    expect(app.services.zones.listZones()).toHaveLength(1);
  });
});

describe('going back', () => {
  it('leaves an unchanged form without a question', async () => {
    await openActiveZone();

    await pressControl('button', 'Back');

    expect(screen.getByRole('heading', { name: 'Zones' })).toBeOnTheScreen();
  });

  it('asks before hardware back discards a moved centre', async () => {
    await openActiveZone();
    await pressMap({ lat: 48, lng: 2 });

    await pressHardwareBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the typed text on "Keep editing"', async () => {
    await fillNewZone();
    await pressControl('button', 'Back');

    await pressControl('button', 'Keep editing');

    expect(screen.getByLabelText('Zone name')).toHaveDisplayValue('Office');
  });

  it('saves nothing on "Discard"', async () => {
    await fillNewZone();
    await pressControl('button', 'Back');

    await pressControl('button', 'Discard');

    expect(screen.getByText(/No zones yet/)).toBeOnTheScreen();
  });
});

describe.each(['Location', 'Wi-Fi'])('a failed read in the %s editor', (zoneType) => {
  async function openEditorWithReadError(): Promise<void> {
    const app = await renderApp();
    await pressControl('tab', 'Zones');
    await pressControl('button', 'Add zone');
    jest.spyOn(app.services.zones, 'listZones').mockImplementationOnce(() => {
      throw new Error('SQLITE_IOERR');
    });
    await pressControl('button', zoneType);
  }

  it('shows the error state', async () => {
    await openEditorWithReadError();

    expect(await screen.findByText('Couldn’t open this zone')).toBeOnTheScreen();
  });

  it('opens the form on "Try again"', async () => {
    await openEditorWithReadError();

    await pressControl('button', 'Try again');

    expect(await screen.findByLabelText('Zone name')).toBeOnTheScreen();
  });
});
