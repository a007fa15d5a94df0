import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import type { Action } from './Action';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Text } from './Text';

type ConfirmDialogProps = {
  isOpen: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A third choice, between confirming and cancelling. */
  alternative?: Action;
  onConfirm: () => void;
  /** Also called on a press outside the dialog and on hardware back. */
  onCancel: () => void;
};

export function ConfirmDialog({
  isOpen,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  alternative,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { shadows } = useTheme();

  return (
    <Overlay label={title} isOpen={isOpen} onClose={onCancel}>
      <View className="flex-1 items-center justify-center px-6 py-14">
        <Backdrop onPress={onCancel} />
        <View
          className="w-full max-w-dialog shrink rounded-sheet border border-border bg-sheet"
          style={{ boxShadow: shadows.floating }}
        >
          <ScrollView className="grow-0" contentContainerClassName="gap-stack p-6">
            <View className="items-center gap-stack pb-3">
              <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} size="large" />
              <Text role="heading" variant="heading" className="max-w-full text-center">
                {title}
              </Text>
              <Text tone="muted" className="max-w-full text-center">
                {message}
              </Text>
            </View>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={onConfirm}
            />
            {alternative && <Button variant="tonal" {...alternative} />}
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}
