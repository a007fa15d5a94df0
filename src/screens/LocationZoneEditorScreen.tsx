import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { KeyboardAvoidingArea } from '@/components/ui/KeyboardAvoidingArea';
import { CommonFields } from '@/components/zones/editor/CommonFields';
import { SaveFooter } from '@/components/zones/editor/SaveFooter';
import { ZoneDiscardGuard } from '@/components/zones/editor/ZoneDiscardGuard';
import { ZoneEditorLoader } from '@/components/zones/editor/ZoneEditorLoader';
import { DetailsButton } from '@/components/zones/location/DetailsButton';
import { EditorHeader } from '@/components/zones/location/EditorHeader';
import { EditorMap } from '@/components/zones/location/EditorMap';
import { EditorSheet } from '@/components/zones/location/EditorSheet';
import { PlaceSearch } from '@/components/zones/location/PlaceSearch';
import { RadiusField } from '@/components/zones/location/RadiusField';
import { SEARCH_BAR_HEIGHT, SearchBar, SearchButton } from '@/components/zones/location/SearchBar';
import type { AddressResult } from '@/device/AddressSearch';
import { getDisplayedRadiusM } from '@/domain/zoneForm';
import { useZoneCenter } from '@/hooks/useZoneCenter';
import { useZoneEditor, type ZoneEditorData } from '@/hooks/useZoneEditor';
import type { RootScreenProps } from '@/navigation/routes';

/** In a window shorter than this, in dp, the sheet starts collapsed to leave room for the map. */
const TALL_WINDOW_HEIGHT = 760;

export function LocationZoneEditorScreen({
  route,
}: RootScreenProps<'LocationZoneEditor'>): ReactElement {
  return (
    <ZoneEditorLoader type="location" zoneId={route.params?.zoneId} Editor={LocationZoneEditor} />
  );
}

function LocationZoneEditor(editorData: ZoneEditorData): ReactElement {
  const { initialValues, status } = editorData;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [isSheetExpanded, setIsSheetExpanded] = useState(windowHeight >= TALL_WINDOW_HEIGHT);
  const [sheetHeight, setSheetHeight] = useState(windowHeight / 2);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [query, setQuery] = useState('');
  const expandSheet = () => setIsSheetExpanded(true);
  const closeSearch = () => setIsSearchOpen(false);

  const editor = useZoneEditor(editorData);
  const { control } = editor.form;
  const zoneCenter = useZoneCenter(control, status);
  const { center, searchResult } = zoneCenter;
  const [radius, mode, isEnabled] = useWatch({ control, name: ['radiusM', 'mode', 'enabled'] });
  const radiusM = getDisplayedRadiusM(String(radius));
  const circle = center && { id: 'editedZone', ...center, radiusM, mode, isEnabled };

  function selectSearchResult(result: AddressResult): void {
    zoneCenter.selectSearchResult(result);
    closeSearch();
  }

  return (
    <KeyboardAvoidingArea>
      <EditorMap
        zoneCenter={zoneCenter}
        circle={circle}
        padding={{ top: insets.top + SEARCH_BAR_HEIGHT, bottom: sheetHeight }}
        isCovered={isSearchOpen}
      />
      {isSearchOpen ? (
        <PlaceSearch
          query={query}
          onQueryChange={setQuery}
          onSelect={selectSearchResult}
          onClose={closeSearch}
        />
      ) : (
        <>
          <View className="absolute inset-x-0 top-0">
            <SearchBar backLabel="Back" onBack={navigation.goBack}>
              <SearchButton placeName={searchResult?.label} onPress={() => setIsSearchOpen(true)} />
            </SearchBar>
          </View>
          <EditorSheet
            summary={
              <>
                <EditorHeader
                  zoneName={initialValues.name}
                  zoneCenter={zoneCenter}
                  circle={circle}
                  onDelete={editor.deleteZone}
                />
                <RadiusField control={control} />
              </>
            }
            details={<CommonFields control={control} hasDndAccess={status.permissions.dndAccess} />}
            footer={
              <SaveFooter
                editor={editor}
                secondaryButton={!isSheetExpanded && <DetailsButton onPress={expandSheet} />}
              />
            }
            isExpanded={isSheetExpanded}
            onExpandedChange={setIsSheetExpanded}
            onHeightChange={setSheetHeight}
          />
          <ZoneDiscardGuard editor={editor} />
          <DoubleTapGuard />
        </>
      )}
    </KeyboardAvoidingArea>
  );
}
