import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';

type DiscardGuardProps = {
  /** Must have rendered as `false` before the screen leaves on its own, such as after a save. */
  isEnabled: boolean;
  title: string;
  message: string;
  onKeepEditing?: () => void;
};

/** Asks for confirmation before its screen is removed, including by hardware back. */
export function DiscardGuard({
  isEnabled,
  title,
  message,
  onKeepEditing,
}: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function dispatchBlockedAction(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  function keepEditing(): void {
    setBlockedAction(null);
    onKeepEditing?.();
  }

  return (
    <ConfirmDialog
      isDestructive
      isOpen={blockedAction !== null}
      icon="arrow-undo"
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={dispatchBlockedAction}
      onCancel={keepEditing}
    />
  );
}
