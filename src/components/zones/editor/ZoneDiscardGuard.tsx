import type { ReactElement } from 'react';

import { DiscardGuard } from '@/components/ui/DiscardGuard';
import type { ZoneEditor } from '@/hooks/useZoneEditor';

export function ZoneDiscardGuard({ editor }: { editor: ZoneEditor }): ReactElement {
  return (
    <DiscardGuard
      isEnabled={editor.hasUnsavedChanges}
      title="Discard changes?"
      message="Your changes haven’t been saved."
    />
  );
}
