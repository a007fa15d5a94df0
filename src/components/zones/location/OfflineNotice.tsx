import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Rings } from '@/components/ui/Rings';
import { Text } from '@/components/ui/Text';
import type { ZoneCenter } from '@/hooks/useZoneCenter';

import { LocateButton } from './LocateButton';
import { LocationProblemBanner } from './LocationProblemBanner';

/** Below this height in dp there is no room for an illustration. */
const COMPACT_HEIGHT = 220;

type OfflineNoticeProps = {
  zoneCenter: ZoneCenter;
  /** The height in dp between the search bar and the sheet. */
  height: number;
};

export function OfflineNotice({ zoneCenter, height }: OfflineNoticeProps): ReactElement {
  const { searchResult, bannerProblem, selectUserPosition } = zoneCenter;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-4 py-2"
    >
      {height >= COMPACT_HEIGHT && !bannerProblem && <Rings icon="cloud-offline" size={96} />}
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
      {bannerProblem && (
        <LocationProblemBanner
          isMapAvailable={false}
          problem={bannerProblem}
          onLocate={selectUserPosition}
        />
      )}
    </ScrollView>
  );
}
