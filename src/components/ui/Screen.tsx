import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/tokens';
import { useContentPadding } from '@/hooks/useContentPadding';

import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { ScreenBackground } from './ScreenBackground';

type ScreenProps = {
  children: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Marks the edge at which long content scrolls out of view. */
  hasFooterDivider?: boolean;
  /** `false` leaves scrolling and padding to the children; a list takes `useContentPadding()`. */
  isScrollable?: boolean;
};

export function Screen({
  children,
  footer,
  hasFooterDivider = false,
  isScrollable = true,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { paddingHorizontal, paddingBottom } = useContentPadding();

  return (
    <View className="flex-1">
      <ScreenBackground />
      <KeyboardAvoidingArea>
        <View className="flex-1" style={{ paddingTop: insets.top }}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
              contentContainerStyle={{
                flexGrow: 1,
                gap: SIZES.stack,
                paddingHorizontal,
                paddingBottom: footer ? SIZES.stack : paddingBottom,
              }}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
        {footer ? (
          <View
            className={`gap-stack px-gutter pt-stack ${hasFooterDivider ? 'border-t border-border' : ''}`}
            style={{ paddingBottom: insets.bottom + SIZES.stack }}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingArea>
    </View>
  );
}
