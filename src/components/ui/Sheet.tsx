import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/tokens';

import { Backdrop } from './Backdrop';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { Overlay } from './Overlay';
import { SheetBackground, SheetHandle } from './SheetSurface';
import { Text } from './Text';

type SheetProps = {
  title: string;
  isOpen: boolean;
  /** Called on a drag down, a press outside the sheet and hardware back. */
  onClose: () => void;
  /** Mounted only while the sheet is open. */
  children: ReactNode;
};

/** A modal bottom sheet as tall as its content. It stays above the keyboard with any TextField. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} isOpen={isOpen} onClose={onClose}>
      <KeyboardAvoidingArea>
        <Backdrop onPress={onClose} />
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          android_keyboardInputMode="adjustResize"
          topInset={insets.top}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              className="gap-stack px-gutter pt-2"
              style={{ paddingBottom: insets.bottom + SIZES.stack }}
            >
              <Text role="heading" variant="heading" className="pb-1">
                {title}
              </Text>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </KeyboardAvoidingArea>
    </Overlay>
  );
}
