import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { FONT_FAMILIES, MAX_COMPACT_FONT_SCALE, SIZES, TYPE_SCALE } from '@/constants/tokens';
import type { AddressResult } from '@/device/AddressSearch';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useTheme } from '@/hooks/useTheme';

import { PlaceResults, SearchTips } from './PlaceResults';
import { SEARCH_LABEL, SearchBar } from './SearchBar';

type PlaceSearchProps = {
  query: string;
  onQueryChange: (query: string) => void;
  onSelect: (result: AddressResult) => void;
  onClose: () => void;
};

/** Covers the editor while the user searches. */
export function PlaceSearch({
  query,
  onQueryChange,
  onSelect,
  onClose,
}: PlaceSearchProps): ReactElement {
  const { colors } = useTheme();
  const { paddingBottom } = useContentPadding();
  const trimmedQuery = query.trim();

  return (
    <View className="flex-1">
      <ScreenBackground />
      <SearchBar backLabel="Close search" onBack={onClose}>
        <View className="pl-3.5">
          <Icon name="search" />
        </View>
        <TextInput
          autoFocus
          aria-label={SEARCH_LABEL}
          placeholder={SEARCH_LABEL}
          value={query}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          selectionColor={colors.accentBorder}
          onChangeText={onQueryChange}
          style={[styles.input, { color: colors.foreground }]}
        />
        {query !== '' && (
          <IconButton
            variant="plain"
            tone="muted"
            icon="close-circle"
            label="Clear search"
            onPress={() => onQueryChange('')}
          />
        )}
      </SearchBar>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-stack px-4 pt-3" style={{ paddingBottom }}>
          {trimmedQuery ? (
            <PlaceResults query={trimmedQuery} onSelect={onSelect} />
          ) : (
            <SearchTips />
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    height: SIZES.touch,
    paddingHorizontal: 8,
    paddingVertical: 0,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TYPE_SCALE.lead.fontSize,
    // The cursor shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
