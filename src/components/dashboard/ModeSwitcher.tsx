import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ModeControl } from '@/components/ui/ModeControl';
import type { RingerMode } from '@/domain/ringerMode';
import { useSetManualModeMutation } from '@/hooks/useAutomation';
import { useFixPermissionMutation } from '@/hooks/useHealth';

type ModeSwitcherProps = { mode: RingerMode; hasDndAccess: boolean };

export function ModeSwitcher({ mode, hasDndAccess }: ModeSwitcherProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate: setManualMode } = useSetManualModeMutation();
  const { mutate: fixPermission } = useFixPermissionMutation();
  const isSilentLocked = !hasDndAccess && mode !== 'silent';

  function selectMode(selectedMode: RingerMode): void {
    if (selectedMode === 'silent' && isSilentLocked) setIsDialogOpen(true);
    else setManualMode(selectedMode);
  }

  function requestDndAccess(): void {
    setIsDialogOpen(false);
    fixPermission('dndAccess');
  }

  function selectVibrate(): void {
    setIsDialogOpen(false);
    setManualMode('vibrate');
  }

  return (
    <>
      <ModeControl
        label="Ringer mode"
        value={mode}
        isSilentLocked={isSilentLocked}
        onChange={selectMode}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        icon="moon"
        title="Silent needs Do Not Disturb access"
        message="Android requires it to silence your phone. Vibrate works without it."
        confirmLabel="Allow"
        alternative={
          mode === 'vibrate' ? undefined : { label: 'Use Vibrate', onPress: selectVibrate }
        }
        cancelLabel={mode === 'vibrate' ? 'Keep Vibrate' : 'Cancel'}
        onConfirm={requestDndAccess}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
