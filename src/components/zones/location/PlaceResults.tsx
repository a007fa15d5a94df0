import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Divider } from '@/components/ui/Divider';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { AddressResult } from '@/device/AddressSearch';
import { useAddressSearchQuery } from '@/hooks/useAddressSearch';

const RESULT_ICONS: Record<AddressResult['kind'], IconName> = {
  town: 'business',
  airport: 'airplane',
  coordinates: 'navigate',
};

type PlaceResultsProps = { query: string; onSelect: (result: AddressResult) => void };

export function PlaceResults({ query, onSelect }: PlaceResultsProps): ReactElement {
  const { data: results, isError, refetch } = useAddressSearchQuery(query);

  if (isError) {
    return (
      <View className="p-2">
        <Banner
          title="Search didn’t work"
          message="You can still go back and tap the map."
          action={{ label: 'Try again', onPress: refetch }}
        />
      </View>
    );
  }
  if (!results) return <Skeleton height={200} rowCount={3} />;
  if (results.length === 0) {
    return (
      <>
        <View accessible aria-live="polite" className="gap-0.5 p-3.5">
          <Text variant="subheading">No places found</Text>
          <Text variant="secondary" tone="muted">
            Search has no street addresses or businesses. These work instead:
          </Text>
        </View>
        <Divider isInset />
        <SearchTips />
      </>
    );
  }
  return (
    <>
      {results.map((result, index) => (
        <Fragment key={`${result.label}:${result.lat}:${result.lng}`}>
          {index > 0 && <Divider isInset />}
          <ListRow
            title={result.label}
            subtitle={result.description}
            leading={<IconTile icon={RESULT_ICONS[result.kind]} />}
            onPress={() => onSelect(result)}
          />
        </Fragment>
      ))}
      <Divider />
      <Text variant="caption" tone="muted" className="px-6 py-3 text-center">
        Place data adapted from GeoNames (geonames.org), CC BY 4.0. Airports from OurAirports.
      </Text>
    </>
  );
}

export function SearchTips(): ReactElement {
  return (
    <>
      <ListRow
        title="A town or an airport"
        subtitle="Find it, then tap the exact spot on the map."
        leading={<IconTile icon={RESULT_ICONS.town} tone="muted" />}
      />
      <Divider isInset />
      <ListRow
        title="Coordinates from a map app"
        subtitle="Paste them here, like 52.0946, 5.1236."
        leading={<IconTile icon={RESULT_ICONS.coordinates} tone="muted" />}
      />
    </>
  );
}
