import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { LocationZone } from '@/domain/zone';
import { useMapAvailability } from '@/hooks/useMapAvailability';
import { useLastKnownPositionQuery } from '@/hooks/usePosition';

import { getOverviewBounds, groupByArea } from '../mapBounds';

export const OVERVIEW_MAP_HEIGHT = 214;
const AREA_BUTTON_CLEARANCE = 52;

type OverviewMapProps = {
  /** At least one zone. */
  zones: readonly LocationZone[];
};

/** Shows one area at a time, because a map of several cities would shrink every circle to a dot. */
export function OverviewMap({ zones }: OverviewMapProps): ReactElement {
  const { MapComponent, isMapAvailable, onMapLoad } = useMapAvailability();
  const { data: userPosition = null } = useLastKnownPositionQuery();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const areas = useMemo(() => {
    const circles = zones.map((zone) => ({ ...zone, isEnabled: zone.enabled }));
    return groupByArea(circles, userPosition);
  }, [userPosition, zones]);
  const areaIndex = selectedIndex % areas.length;
  const areaCircles = areas[areaIndex] ?? [];
  const areaLabel = `Area ${areaIndex + 1} of ${areas.length}`;
  const hasSeveralAreas = areas.length > 1;

  return (
    <Card className="overflow-hidden">
      {MapComponent && (
        <View aria-hidden className="absolute inset-0">
          <MapComponent
            circles={areaCircles}
            userPosition={userPosition}
            bounds={getOverviewBounds(areaCircles)}
            padding={{ top: hasSeveralAreas ? AREA_BUTTON_CLEARANCE : 0, bottom: 0 }}
            onLoad={onMapLoad}
          />
        </View>
      )}
      <View style={{ minHeight: OVERVIEW_MAP_HEIGHT }}>
        {!isMapAvailable && (
          <View className="grow items-center justify-center gap-1 bg-floating p-gutter">
            <IconTile icon="cloud-offline" size="large" />
            <Text variant="rowTitle" className="pt-2 text-center">
              Map unavailable offline
            </Text>
            <Text variant="secondary" tone="muted" className="text-center">
              Your zones work without it.
            </Text>
          </View>
        )}
        {isMapAvailable && hasSeveralAreas && (
          <Button
            isCompact
            variant="floating"
            icon="swap-horizontal"
            label={areaLabel}
            aria-label={`${areaLabel}. Show the next area on the map`}
            onPress={() => setSelectedIndex(areaIndex + 1)}
            className="m-2 self-end"
          />
        )}
      </View>
    </Card>
  );
}
