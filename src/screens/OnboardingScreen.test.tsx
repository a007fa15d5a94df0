import type { TestApp } from '@test/createTestApp';
import { pressControl, renderApp } from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

async function pressHardwareBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function finishOnboarding(): Promise<TestApp> {
  const app = await renderApp({ onboardingDone: false });
  for (const name of ['Next', 'Next', 'Set up permissions']) await pressControl('button', name);
  return app;
}

describe('Onboarding', () => {
  it('exposes only the first panel on first launch', async () => {
    await renderApp({ onboardingDone: false });

    expect(screen.getByRole('heading')).toHaveTextContent('Quiet where it matters');
  });

  it('shows the next panel on "Next"', async () => {
    await renderApp({ onboardingDone: false });

    await pressControl('button', 'Next');

    expect(screen.getByRole('heading')).toHaveTextContent('Back to how it was');
  });

  it('shows the previous panel on hardware back', async () => {
    await renderApp({ onboardingDone: false });
    await pressControl('button', 'Next');

    await pressHardwareBack();

    expect(screen.getByRole('heading')).toHaveTextContent('Quiet where it matters');
  });

  it('leads to the Dashboard on "Skip"', async () => {
    await renderApp({ onboardingDone: false });

    await pressControl('button', 'Skip');

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  it('is stored as done after skipping', async () => {
    const app = await renderApp({ onboardingDone: false });

    await pressControl('button', 'Skip');

    expect(app.services.settings.getSettings().onboardingDone).toBe(true);
  });

  it('is stored as done after finishing', async () => {
    const app = await finishOnboarding();

    expect(app.services.settings.getSettings().onboardingDone).toBe(true);
  });

  it('ends in Health', async () => {
    await finishOnboarding();

    expect(await screen.findByRole('heading', { name: 'Health' })).toBeOnTheScreen();
  });

  it('continues from Health to the Dashboard', async () => {
    await finishOnboarding();

    await pressControl('button', 'Continue');

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  it('does not return on hardware back from Health', async () => {
    await finishOnboarding();

    await pressHardwareBack();

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });
});
