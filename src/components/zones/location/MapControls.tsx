import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { ZoneCenter } from '@/hooks/useZoneCenter';

import { LocateButton } from './LocateButton';
import { LocationProblemBanner } from './LocationProblemBanner';

/** Below this height in dp the full banner would overlap the locate button. */
const COMPACT_HEIGHT = 140;

type MapControlsProps = {
  zoneCenter: ZoneCenter;
  /** The height in dp between the search bar and the sheet. */
  height: number;
};

function getPlacementHint({ center, isApproximate }: ZoneCenter): string | null {
  if (center === null) return 'Tap the map to place the zone';
  return isApproximate ? 'Now tap the exact spot' : null;
}

export function MapControls({ zoneCenter, height }: MapControlsProps): ReactElement {
  const { center, isLocating, bannerProblem, selectUserPosition } = zoneCenter;
  const hasLargeText = useHasLargeText();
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
      {bannerProblem && (
        <View className="mx-4 mt-2">
          <LocationProblemBanner
            isMapAvailable
            isCompact={hasLargeText || height < COMPACT_HEIGHT}
            problem={bannerProblem}
            onLocate={selectUserPosition}
          />
        </View>
      )}
      {!bannerProblem && hint && (
        <View accessible aria-live="polite" style={styles.hint}>
          <Chip variant="floating" icon="hand-left" iconTone="accent" label={hint} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center', marginTop: 8, pointerEvents: 'none' },
});
