import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';

import { NoticeScreen } from './NoticeScreen';

export function DatabaseErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <NoticeScreen>
      <ErrorState
        title="Couldn’t open your zones"
        message="Sotto can’t switch your ringer until it can read them. If your phone’s storage is full, free up some space first."
        onRetry={onRetry}
      />
    </NoticeScreen>
  );
}
