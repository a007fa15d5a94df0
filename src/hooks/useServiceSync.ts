import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';

/** Refetches every query after a service change, and runs the automation in the foreground. */
export function useServiceSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const { mutate: sendForegroundTrigger } = useMutation({
    mutationFn: () => services.automation.handleTrigger({ type: 'foreground' }),
  });

  useEffect(
    () => services.subscribe(() => void queryClient.invalidateQueries()),
    [queryClient, services],
  );

  useEffect(() => {
    sendForegroundTrigger();
    const subscription = AppState.addEventListener('change', (appState) => {
      // The service keeps the process alive, so polling queries would continue in the background.
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') sendForegroundTrigger();
    });
    return () => {
      subscription.remove();
      // `focusManager` outlives the UI, whose next mount is in the foreground.
      focusManager.setFocused(undefined);
    };
  }, [sendForegroundTrigger]);
}
