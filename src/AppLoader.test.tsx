import { createTestApp } from '@test/createTestApp';
import { pressControl } from '@test/renderApp';
import { renderAsync, screen } from '@testing-library/react-native';

import { AppLoader } from './AppLoader';

async function renderWithFirstLoadFailing(): Promise<void> {
  const { services } = await createTestApp();
  await services.settings.updateSettings({ onboardingDone: true });
  const loadServices = jest
    .fn()
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'))
    .mockResolvedValue(services);
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await renderAsync(<AppLoader loadServices={loadServices} MapComponent={null} />);
}

describe('AppLoader', () => {
  it('explains that the database failed to open', async () => {
    await renderWithFirstLoadFailing();

    expect(await screen.findByText('Couldn’t open your zones')).toBeOnTheScreen();
  });

  it('opens the app when "Try again" succeeds', async () => {
    await renderWithFirstLoadFailing();

    await pressControl('button', 'Try again');

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  });
});
