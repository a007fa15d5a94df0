import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useClearHistoryMutation } from '@/hooks/useActivity';

export function ClearHistoryButton(): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate: clearHistory } = useClearHistoryMutation();

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Clear history"
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isDestructive
        isOpen={isDialogOpen}
        icon="trash"
        title="Clear history?"
        message="This removes all events for good. Your zones keep working as they are."
        confirmLabel="Clear"
        onConfirm={() => {
          setIsDialogOpen(false);
          clearHistory();
        }}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
