import { createTestApp, type TestApp, type TestAppOptions } from '@test/createTestApp';
import { saveWifiZone } from '@test/fixtures';
import { pressControl, renderApp } from '@test/renderApp';
import { fillField, getSaveButton, openNewZone, openZone } from '@test/zoneScreens';
import { screen } from '@testing-library/react-native';

async function openConnectedEditor(options?: TestAppOptions): Promise<TestApp> {
  const app = await createTestApp(options);
  await app.device.connectWifi('Studio-5G');
  await renderApp({ app });
  await openNewZone('Wi-Fi');
  return app;
}

describe('the current network', () => {
  it('fills in both names on "Use this network"', async () => {
    await openConnectedEditor();

    await pressControl('button', 'Use this network');

    expect(screen.getByLabelText('Network name')).toHaveDisplayValue('Studio-5G');
    expect(screen.getByLabelText('Zone name')).toHaveDisplayValue('Studio-5G');
  });

  it('keeps a typed zone name on "Use this network"', async () => {
    await openConnectedEditor();
    await fillField('Zone name', 'Work');

    await pressControl('button', 'Use this network');

    expect(screen.getByLabelText('Zone name')).toHaveDisplayValue('Work');
  });

  it('says when the phone is not on Wi-Fi', async () => {
    await renderApp();

    await openNewZone('Wi-Fi');

    expect(screen.getByText('Not on Wi-Fi')).toBeOnTheScreen();
  });

  it('explains an unreadable SSID', async () => {
    await openConnectedEditor({ permissions: { foregroundLocation: false } });

    expect(screen.getByText(/only with location permission/)).toBeOnTheScreen();
  });

  it('links to Health when the SSID is unreadable', async () => {
    await openConnectedEditor({ permissions: { foregroundLocation: false } });

    await pressControl('button', 'Open Health');

    expect(await screen.findByRole('heading', { name: 'Health' })).toBeOnTheScreen();
  });
});

describe('a typed network name', () => {
  it('is saved with its case and spaces', async () => {
    const app = await openConnectedEditor();
    await fillField('Network name', ' Café GUEST ');
    await fillField('Zone name', 'Café');

    await pressControl('button', 'Save zone');

    expect(app.services.zones.listZones()).toMatchObject([{ ssid: ' Café GUEST ' }]);
  });

  it('prompts a suggestion when it nearly matches the connected network', async () => {
    await openConnectedEditor();

    await fillField('Network name', 'studio-5g ');

    expect(screen.getByText('Did you mean Studio-5G?')).toBeOnTheScreen();
  });

  it('is replaced by the suggestion on "Use it"', async () => {
    await openConnectedEditor();
    await fillField('Network name', 'studio-5g ');

    await pressControl('button', 'Use it');

    expect(screen.getByLabelText('Network name')).toHaveDisplayValue('Studio-5G');
  });

  it('prompts a warning when another zone uses it', async () => {
    const app = await createTestApp();
    await saveWifiZone(app);
    await renderApp({ app });
    await openNewZone('Wi-Fi');

    await fillField('Network name', 'Studio-5G');

    expect(screen.getByText('Your zone “Studio” already uses this network.')).toBeOnTheScreen();
  });

  it('prompts no warning when only the edited zone uses it', async () => {
    const app = await createTestApp();
    await saveWifiZone(app);
    await renderApp({ app });

    await openZone('Studio');

    expect(screen.queryByText(/already uses this network/)).toBeNull();
  });

  it('blocks Save at 33 characters', async () => {
    await openConnectedEditor();
    await fillField('Zone name', 'Café');

    await fillField('Network name', 'x'.repeat(33));

    expect(getSaveButton()).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/32 characters or fewer/);
  });

  it('is not truncated at 33 characters', async () => {
    const ssid = 'x'.repeat(33);
    await openConnectedEditor();

    await fillField('Network name', ssid);

    expect(screen.getByLabelText('Network name')).toHaveDisplayValue(ssid);
  });

  it('counts an emoji as one character', async () => {
    await openConnectedEditor();

    await fillField('Network name', '🏠');

    expect(screen.getByText('1/32')).toBeOnTheScreen();
  });
});
