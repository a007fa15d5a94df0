import { QueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/ui/Toast';

/** All data is on the phone, so nothing waits for a network or retries automatically. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: {
        networkMode: 'always',
        // An `onError` option of useMutation replaces this default.
        onError: () =>
          showToast({ variant: 'error', message: 'That didn’t work. Please try again.' }),
      },
    },
  });
}
