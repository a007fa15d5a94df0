import { notifyManager } from '@tanstack/react-query';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { AppLoader } from '@/AppLoader';
import type { MapContextValue } from '@/contexts/MapContext';

import { createTestApp, type TestApp } from './createTestApp';
import { FakeZoneMap } from './fakes/FakeZoneMap';

// Animations and toasts advance only inside `findBy` and `waitFor`, never between two assertions.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
// Query results render within the `act` that caused them, instead of after a timer.
notifyManager.setScheduler(queueMicrotask);

type RenderAppOptions = {
  /** An app with prepared data or device state. The default is a fresh install. */
  app?: TestApp;
  onboardingDone?: boolean;
  MapComponent?: MapContextValue['MapComponent'];
};

/** Renders the real UI, and resolves once its first screen is visible. */
export async function renderApp(options: RenderAppOptions = {}): Promise<TestApp> {
  const { onboardingDone = true, MapComponent = FakeZoneMap } = options;
  const app = options.app ?? (await createTestApp());
  await app.services.settings.updateSettings({ onboardingDone });
  jest.mocked(AppState.addEventListener).mockClear();

  await renderAsync(
    <AppLoader loadServices={async () => app.services} MapComponent={MapComponent} />,
  );
  await screen.findAllByRole('heading');
  return app;
}

/** Waits for the control, presses it, and renders the updates that follow. */
export async function pressControl(
  role: 'button' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

/** Emits the AppState change of a return to the app, such as from the system settings. */
export async function returnToForeground(): Promise<void> {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;

  await act(async () => {
    for (const [eventType, listener] of subscriptions) {
      if (eventType === 'change') listener('active');
    }
  });
}
