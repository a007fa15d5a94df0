import { createAppInZone } from '@test/fixtures';
import { pressControl, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

/** Makes the Dashboard throw while it renders, until the returned spy is restored. */
async function renderFailingApp(): Promise<jest.SpyInstance> {
  const { app } = await createAppInZone();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const clockSpy = jest.spyOn(app.device.system, 'uses24HourClock').mockImplementation(() => {
    throw new Error('uses24HourClock failed');
  });
  await renderApp({ app });
  return clockSpy;
}

describe('UnexpectedErrorScreen', () => {
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('replaces a screen that throws', async () => {
    await renderFailingApp();

    expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('returns to the app with its data on "Try again"', async () => {
    const clockSpy = await renderFailingApp();
    clockSpy.mockRestore();

    await pressControl('button', 'Try again');

    expect(await screen.findByText('In: Office, Silent')).toBeOnTheScreen();
  });
});
