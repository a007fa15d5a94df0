import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { ChoiceChip } from '@/components/ui/Chip';
import type { FilterZone } from '@/services/ActivityService';

type ZoneFilterProps = {
  zones: FilterZone[];
  /** `null` selects all events. */
  selectedZoneId: string | null;
  onSelect: (zoneId: string | null) => void;
};

export function ZoneFilter({ zones, selectedZoneId, onSelect }: ZoneFilterProps): ReactElement {
  const options = [
    { id: null, label: 'All' },
    ...zones.map(({ id, name, isDeleted }) => ({
      id,
      label: isDeleted ? `${name} (deleted)` : name,
    })),
  ];

  return (
    <View role="radiogroup" aria-label="Filter by zone" className="-mx-gutter">
      <FlatList
        horizontal
        data={options}
        keyExtractor={({ id }) => id ?? 'all'}
        renderItem={({ item: { id, label } }) => (
          <ChoiceChip
            label={label}
            isSelected={id === selectedZoneId}
            onSelect={() => onSelect(id)}
          />
        )}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-gutter"
      />
    </View>
  );
}
