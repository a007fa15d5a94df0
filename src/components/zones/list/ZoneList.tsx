import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { INITIAL_ROW_COUNT, RENDERED_VIEWPORT_COUNT } from '@/constants/lists';
import type { AutomationStatus } from '@/domain/automation/status';
import { isLocationZone, type Zone } from '@/domain/zone';
import { useContentPadding } from '@/hooks/useContentPadding';

import { OVERVIEW_MAP_HEIGHT, OverviewMap } from './OverviewMap';
import { ZoneRow, type ZoneState } from './ZoneRow';
import { ZonesBanner } from './ZonesBanner';

const ROW_HEIGHT = 74;

type ZoneListProps = { zones: readonly Zone[]; status: AutomationStatus };

function getZoneState(zone: Zone, status: AutomationStatus): ZoneState {
  if (zone.enabled && status.isPaused) return 'paused';
  return status.sessions.some((session) => session.zone.id === zone.id) ? 'active' : 'idle';
}

export function ZoneList({ zones, status }: ZoneListProps): ReactElement {
  const contentPadding = useContentPadding();
  const locationZones = useMemo(() => zones.filter(isLocationZone), [zones]);
  const zonesNewestFirst = useMemo(
    () => [...zones].sort((first, second) => second.createdAt - first.createdAt),
    [zones],
  );
  const listRef = useRef<FlatList<Zone>>(null);
  const newestZoneId = zonesNewestFirst[0]?.id;

  // Brings a newly saved zone into view.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestZoneId]);

  return (
    <FlatList
      ref={listRef}
      data={zonesNewestFirst}
      extraData={status}
      keyExtractor={(zone) => zone.id}
      renderItem={({ item }) => <ZoneRow zone={item} state={getZoneState(item, status)} />}
      ListHeaderComponent={
        <View className="gap-stack">
          <ZonesBanner zones={zones} status={status} />
          {locationZones.length > 0 && <OverviewMap zones={locationZones} />}
        </View>
      }
      ListFooterComponent={zones.length > 1 ? <OverlapNote /> : null}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_VIEWPORT_COUNT}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentPadding}
    />
  );
}

function OverlapNote(): ReactElement {
  return (
    <Text variant="secondary" tone="muted" className="px-20 pt-4 text-center">
      Where zones overlap, the quietest mode wins.
    </Text>
  );
}

export function ZoneListSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={OVERVIEW_MAP_HEIGHT} />
      <View aria-hidden>
        <Skeleton height={ROW_HEIGHT} count={3} rowCount={1} />
      </View>
    </>
  );
}
