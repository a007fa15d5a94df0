import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

type ErrorStateProps = { title: string; message?: string; onRetry: () => void };

export function ErrorState({
  title,
  message = 'Nothing was changed or lost.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="warning"
      fill="warning"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
