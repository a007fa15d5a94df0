import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/tokens';
import type { Circle } from '@/domain/geometry';
import type { ZoneCenter } from '@/hooks/useZoneCenter';

import { DeleteZoneButton } from '../editor/DeleteZoneButton';
import { LocationAccessButton } from './LocationAccessButton';
import { PresenceBadge } from './PresenceBadge';

type EditorHeaderProps = {
  zoneName: string;
  zoneCenter: ZoneCenter;
  circle: Circle | null;
  /** `null` for a new zone. */
  onDelete: (() => void) | null;
};

export function EditorHeader({
  zoneName,
  zoneCenter,
  circle,
  onDelete,
}: EditorHeaderProps): ReactElement {
  const { accessProblem, bannerProblem, userPosition, selectUserPosition } = zoneCenter;

  return (
    <View className="min-h-touch flex-row items-center gap-3">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {onDelete ? 'Edit zone' : 'New zone'}
        </Text>
        <View collapsable={false} aria-live="polite">
          {accessProblem && !bannerProblem && (
            <LocationAccessButton problem={accessProblem} onLocate={selectUserPosition} />
          )}
          {!accessProblem && circle && userPosition && (
            <PresenceBadge circle={circle} userPosition={userPosition} />
          )}
        </View>
      </View>
      {onDelete && <DeleteZoneButton zoneName={zoneName} onDelete={onDelete} />}
    </View>
  );
}
