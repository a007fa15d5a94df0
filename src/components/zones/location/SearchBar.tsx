import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_COMPACT_FONT_SCALE, SIZES } from '@/constants/tokens';

export const SEARCH_LABEL = 'Town or coordinates';
/** The height in dp from the status bar to the bar's lower edge. */
export const SEARCH_BAR_HEIGHT = SIZES.touch + 8;

type SearchBarProps = { backLabel: string; onBack: () => void; children: ReactNode };

/** The frame that the search button and the search input share, so one replaces the other in place. */
export function SearchBar({ backLabel, onBack, children }: SearchBarProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="flex-row items-end gap-2 px-4"
      style={{ height: insets.top + SEARCH_BAR_HEIGHT }}
    >
      <IconButton variant="floating" icon="arrow-back" label={backLabel} onPress={onBack} />
      <View className="h-touch flex-1 flex-row items-center rounded-button border border-border bg-floating">
        {children}
      </View>
    </View>
  );
}

type SearchButtonProps = {
  /** The name of the selected search result. */
  placeName: string | undefined;
  onPress: () => void;
};

export function SearchButton({ placeName, onPress }: SearchButtonProps): ReactElement {
  const label = placeName ?? SEARCH_LABEL;

  return (
    <Touchable
      aria-label={`Search: ${label}`}
      onPress={() => onPress()}
      className="h-touch flex-1 flex-row items-center gap-2 px-3.5"
    >
      <Icon name="search" tone="muted" />
      <Text
        variant="lead"
        weight="semibold"
        tone={placeName ? 'foreground' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="flex-1"
      >
        {label}
      </Text>
    </Touchable>
  );
}
