import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';

type DeleteZoneButtonProps = { zoneName: string; onDelete: () => void };

export function DeleteZoneButton({ zoneName, onDelete }: DeleteZoneButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDelete(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="danger"
        label="Delete zone"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        icon="trash"
        title={`Delete ${zoneName}?`}
        message="Your phone will no longer switch there. Its history stays in Activity."
        confirmLabel="Delete"
        onConfirm={confirmDelete}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
