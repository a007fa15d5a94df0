import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { Backdrop } from '@/components/ui/Backdrop';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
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

/** Floats above the map while the user searches. */
export function PlaceSearch({
  query,
  onQueryChange,
  onSelect,
  onClose,
}: PlaceSearchProps): ReactElement {
  const { colors } = useTheme();
  const { paddingBottom } = useContentPadding();
  const trimmedQuery = query.trim();

  // Hardware back closes the search instead of the editor.
  usePreventRemove(true, onClose);

  return (
    <View className="flex-1" style={{ paddingBottom }}>
      <Backdrop onPress={onClose} />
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
      <Card variant="floating" className="mx-4 mt-2 shrink overflow-hidden">
        <ScrollView className="grow-0" keyboardShouldPersistTaps="handled">
          {trimmedQuery ? (
            <PlaceResults query={trimmedQuery} onSelect={onSelect} />
          ) : (
            <SearchTips />
          )}
        </ScrollView>
      </Card>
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
