import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { EditorExit } from '@/hooks/useEditorExit';

export function DiscardDialog({ exit }: { exit: EditorExit }): ReactElement {
  return (
    <ConfirmDialog
      isDestructive
      isOpen={exit.isConfirmingDiscard}
      icon="arrow-undo"
      title="Discard changes?"
      message="Your changes haven’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={exit.closeEditor}
      onCancel={exit.cancelDiscard}
    />
  );
}
