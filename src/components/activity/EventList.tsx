import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { ActivityEvent } from '@/domain/activity';
import { useClock } from '@/hooks/useClock';
import { useContentPadding } from '@/hooks/useContentPadding';
import type { FilterZone } from '@/services/ActivityService';

import { EventRow } from './EventRow';
import { type EventListItem, groupEventsByDay } from './groupEventsByDay';
import { ZoneFilter } from './ZoneFilter';

type EventListProps = {
  events: ActivityEvent[];
  filterZones: FilterZone[];
  /** Scrolls with the list, above the zone filter. */
  header: ReactNode;
};

export function EventList({ events, filterZones, header }: EventListProps): ReactElement {
  const { now, formatTime } = useClock();
  const contentPadding = useContentPadding();
  const [selection, setSelection] = useState<FilterZone | null>(null);
  // Deleting a zone removes its chip or moves it to the end, so that also clears the filter.
  const selectedZone = filterZones.find(
    (zone) => zone.id === selection?.id && zone.isDeleted === selection.isDeleted,
  );
  const visibleEvents = selectedZone
    ? events.filter((event) => event.zoneId === selectedZone.id)
    : events;

  function renderItem({ item }: { item: EventListItem }): ReactElement {
    if (item.type === 'day') {
      return (
        <View className="pb-2 pt-1.5">
          <SectionLabel>{item.label}</SectionLabel>
        </View>
      );
    }
    return (
      <EventRow
        event={item.event}
        timeLabel={formatTime(item.event.at)}
        isFirstOfDay={item.isFirstOfDay}
        isLastOfDay={item.isLastOfDay}
      />
    );
  }

  return (
    <FlashList
      data={groupEventsByDay(visibleEvents, now)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      // The default keeps the visible rows in position, which hides a newly prepended event.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <View className="gap-stack">
          {header}
          {filterZones.length > 0 && (
            <ZoneFilter
              zones={filterZones}
              selectedZoneId={selectedZone?.id ?? null}
              onSelect={setSelection}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        selectedZone && (
          <EmptyState
            isCompact
            icon="funnel"
            title={`No events for ${selectedZone.name}`}
            message="Pick another zone, or All."
          />
        )
      }
    />
  );
}
