import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/tokens';

import { DeleteZoneButton } from '../editor/DeleteZoneButton';

type EditorHeaderProps = {
  zoneName: string;
  badge: ReactNode;
  /** `null` for a new zone. */
  onDelete: (() => void) | null;
};

export function EditorHeader({ zoneName, badge, onDelete }: EditorHeaderProps): ReactElement {
  return (
    <View className="min-h-touch flex-row items-center gap-3">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {onDelete ? 'Edit zone' : 'New zone'}
        </Text>
        <View collapsable={false} aria-live="polite">
          {badge}
        </View>
      </View>
      {onDelete && <DeleteZoneButton zoneName={zoneName} onDelete={onDelete} />}
    </View>
  );
}
