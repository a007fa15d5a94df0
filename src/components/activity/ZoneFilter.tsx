import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { ChoiceChip } from '@/components/ui/Chip';
import type { FilterZone } from '@/services/ActivityService';

type ZoneFilterProps = {
  zones: FilterZone[];
  /** `null` selects all events. */
  selectedZoneId: string | null;
  onSelect: (zone: FilterZone | null) => void;
};

export function ZoneFilter({ zones, selectedZoneId, onSelect }: ZoneFilterProps): ReactElement {
  const listRef = useRef<FlatList<FilterZone>>(null);

  // Deleting the selected zone selects "All", which may have been scrolled out of view.
  useEffect(() => {
    if (selectedZoneId === null) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selectedZoneId]);

  return (
    <View role="radiogroup" aria-label="Filter by zone" className="-mx-gutter">
      <FlatList
        ref={listRef}
        horizontal
        data={zones}
        keyExtractor={(zone) => zone.id}
        ListHeaderComponent={
          <ChoiceChip
            label="All"
            isSelected={selectedZoneId === null}
            onSelect={() => onSelect(null)}
          />
        }
        renderItem={({ item: zone }) => (
          <ChoiceChip
            label={zone.isDeleted ? `${zone.name} (deleted)` : zone.name}
            isSelected={zone.id === selectedZoneId}
            onSelect={() => onSelect(zone)}
          />
        )}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-gutter"
      />
    </View>
  );
}
