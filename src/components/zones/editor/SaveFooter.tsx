import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { playLightHaptic } from '@/components/ui/haptics';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/tokens';
import { MODE_LABELS } from '@/domain/ringerMode';
import type { ZoneInput } from '@/domain/zoneSchema';
import type { ZoneEditor } from '@/hooks/useZoneEditor';

type SaveFooterProps = { editor: ZoneEditor; secondaryButton?: ReactNode };

function describeEffect({ type, mode, enabled }: ZoneInput): string {
  if (!enabled) return 'Nothing switches until you enable it.';
  return `${MODE_LABELS[mode]} while you’re ${type === 'wifi' ? 'connected' : 'there'}, then back as it was.`;
}

/** Save, below one line that says why it is disabled or what the zone will do. */
export function SaveFooter({ editor, secondaryButton }: SaveFooterProps): ReactElement {
  const { form, saveHint, saveZone } = editor;
  const effect = useWatch({ control: form.control, compute: describeEffect });

  function handleSavePress(): void {
    playLightHaptic();
    saveZone();
  }

  return (
    <View className="gap-2">
      <Text
        accessibilityLiveRegion="polite"
        variant="secondary"
        tone={saveHint ? 'foreground' : 'muted'}
        weight={saveHint ? 'bold' : 'medium'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="text-center"
      >
        {saveHint ?? effect}
      </Text>
      <View className="flex-row items-center gap-stack">
        {secondaryButton}
        <Button
          label="Save zone"
          isDisabled={saveHint !== null}
          onPress={handleSavePress}
          className="flex-1"
        />
      </View>
    </View>
  );
}
