import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '@/components/ui/ErrorState';

import { NoticeScreen } from './NoticeScreen';

export function UnexpectedErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <NoticeScreen>
      <ErrorState
        title="Something went wrong"
        message="Sotto couldn’t show this screen. Your saved zones and contacts are safe."
        onRetry={resetErrorBoundary}
      />
    </NoticeScreen>
  );
}
