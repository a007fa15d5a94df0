import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MODE_ICONS } from '@/constants/modeIcons';
import { ICON_SIZES } from '@/constants/tokens';
import type { RingerMode } from '@/domain/ringerMode';

import { Gradient } from './Gradient';
import { Icon } from './Icon';

type ZoneMarkerProps = { mode: RingerMode; isEnabled: boolean };

/** 32 dp square; the map anchors it at its centre. */
export function ZoneMarker({ mode, isEnabled }: ZoneMarkerProps): ReactElement {
  return (
    <Gradient
      fill={isEnabled ? mode : 'neutral'}
      className="h-8 w-8 items-center justify-center rounded-marker border-2 border-on-fill"
    >
      <Icon name={MODE_ICONS[mode]} tone="onFill" size={ICON_SIZES.small} />
    </Gradient>
  );
}

/** 28 dp square; the map anchors it at its centre. */
export function UserMarker(): ReactElement {
  return (
    <View className="h-7 w-7 items-center justify-center rounded-full bg-user-position-soft">
      <View className="h-4 w-4 rounded-full border-2 border-on-fill bg-user-position" />
    </View>
  );
}
