import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useOpenLocationSettingsMutation } from '@/hooks/usePosition';
import type { LocationProblem } from '@/hooks/useZoneCenter';

type LocationProblemBannerProps = {
  problem: LocationProblem;
  isMapAvailable: boolean;
  isCompact?: boolean;
  onLocate: () => void;
};

export function LocationProblemBanner({
  problem,
  isMapAvailable,
  isCompact,
  onLocate,
}: LocationProblemBannerProps): ReactElement {
  const { mutate: openLocationSettings } = useOpenLocationSettingsMutation();
  const alternative = isMapAvailable ? 'search or tap the map' : 'search for a place';
  const banners = {
    permissionMissing: {
      title: 'Precise location isn’t allowed',
      message: `You can still ${alternative}.`,
      action: { label: 'Allow', onPress: onLocate },
    },
    locationOff: {
      title: 'Location is switched off',
      message: `You can still ${alternative}.`,
      action: { label: 'Turn on', onPress: openLocationSettings },
    },
    noFix: {
      title: 'Couldn’t find your position',
      message: `Try near a window, or ${alternative}.`,
    },
  };

  // The banner is translucent, so it needs an opaque base above the map.
  return (
    <View className="self-stretch rounded-card bg-floating">
      <Banner {...banners[problem]} isCompact={isCompact} />
    </View>
  );
}
