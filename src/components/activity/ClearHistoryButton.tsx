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
        message="This removes every event, for all zones, and can’t be undone. Your zones keep working."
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
