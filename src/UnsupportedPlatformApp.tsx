import type { ReactElement } from 'react';

import { AppShell } from '@/components/app/AppShell';
import { NoticeScreen } from '@/components/app/NoticeScreen';
import { EmptyState } from '@/components/ui/EmptyState';

export function UnsupportedPlatformApp(): ReactElement {
  return (
    <AppShell>
      <NoticeScreen>
        <EmptyState
          icon="phone-portrait"
          title="Sotto needs Android"
          message="iOS doesn’t let apps change the ringer, so Sotto can’t switch it for you. A Focus with a location schedule, in Settings, does something similar."
        />
      </NoticeScreen>
    </AppShell>
  );
}
