import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Rings } from '@/components/ui/Rings';
import { Text } from '@/components/ui/Text';
import type { ZoneCenter } from '@/hooks/useZoneCenter';

import { LocationProblemBanner } from './LocationProblemBanner';

/** Below this height in dp there is no room for an illustration. */
const COMPACT_HEIGHT = 220;

type MapOverlayProps = {
  zoneCenter: ZoneCenter;
  /** The height in dp between the search bar and the sheet. */
  height: number;
};

function getPlacementHint({ center, isApproximate }: ZoneCenter): string | null {
  if (center === null) return 'Tap the map to place the zone';
  return isApproximate ? 'Now tap the exact spot' : null;
}

export function MapControls({ zoneCenter }: MapOverlayProps): ReactElement {
  const { center, isLocating, locationProblem, selectUserPosition } = zoneCenter;
  const hint = getPlacementHint(zoneCenter);
  // With its label, the button would cover a part of the circle.
  const isIconOnly = center !== null && !isLocating;

  return (
    <>
      <View className="absolute bottom-3 right-4">
        {isIconOnly ? (
          <IconButton
            variant="floating"
            icon="locate"
            label="Use my location"
            onPress={selectUserPosition}
          />
        ) : (
          <LocateButton zoneCenter={zoneCenter} />
        )}
      </View>
      {locationProblem && (
        <View className="mx-4 mt-2">
          <LocationProblemBanner
            isMapAvailable
            problem={locationProblem}
            onLocate={selectUserPosition}
          />
        </View>
      )}
      {!locationProblem && hint && (
        <View accessible aria-live="polite" style={styles.hint}>
          <Chip variant="floating" icon="hand-left" iconTone="accent" label={hint} />
        </View>
      )}
    </>
  );
}

export function OfflineNotice({ zoneCenter, height }: MapOverlayProps): ReactElement {
  const { searchResult, locationProblem, selectUserPosition } = zoneCenter;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-4 py-2"
    >
      {height >= COMPACT_HEIGHT && !locationProblem && <Rings icon="cloud-offline" size={96} />}
      <View>
        <Text variant="rowTitle" className="text-center">
          Map unavailable offline
        </Text>
        <Text variant="secondary" tone="muted" className="text-center">
          {searchResult
            ? `The zone is centred on ${searchResult.label}.`
            : 'You can still save a zone where you are.'}
        </Text>
      </View>
      <LocateButton zoneCenter={zoneCenter} />
      {locationProblem && (
        <LocationProblemBanner
          isMapAvailable={false}
          problem={locationProblem}
          onLocate={selectUserPosition}
        />
      )}
    </ScrollView>
  );
}

function LocateButton({ zoneCenter }: { zoneCenter: ZoneCenter }): ReactElement {
  return (
    <Button
      isCompact
      variant="floating"
      icon="locate"
      label={zoneCenter.isLocating ? 'Finding you…' : 'Use my location'}
      isBusy={zoneCenter.isLocating}
      onPress={zoneCenter.selectUserPosition}
    />
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center', marginTop: 8, pointerEvents: 'none' },
});
