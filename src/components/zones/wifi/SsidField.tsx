import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { WifiState } from '@/domain/deviceState';
import { findSuggestedSsid, getSsidWarning } from '@/domain/ssid';
import { MAX_SSID_LENGTH, type Zone } from '@/domain/zone';
import type { ZoneFormControl } from '@/hooks/useZoneEditor';

type SsidFieldProps = { control: ZoneFormControl; wifi: WifiState; otherZones: readonly Zone[] };

/** Keeps the SSID exactly as typed, and points out likely mistakes below it. */
export function SsidField({ control, wifi, otherZones }: SsidFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'ssid' });
  const { value: ssid, onChange, onBlur } = field;
  const warning = fieldState.invalid ? null : getSsidWarning(ssid, wifi, otherZones);
  const suggestedSsid = findSuggestedSsid(ssid, wifi);

  return (
    <View className="gap-2">
      <TextField
        label="Network name"
        placeholder="As shown in Wi-Fi settings"
        hint={warning ? undefined : 'Capital letters and spaces matter.'}
        value={ssid}
        counterLimit={MAX_SSID_LENGTH}
        error={fieldState.error?.message}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {warning !== null && (
        <Text
          accessibilityLiveRegion="polite"
          variant="secondary"
          tone="warning"
          weight="bold"
          className="px-1"
        >
          {warning}
        </Text>
      )}
      {suggestedSsid !== undefined && (
        <Banner
          icon="wifi"
          title={`Did you mean ${suggestedSsid}?`}
          message="The name has to match exactly."
          action={{ label: 'Use it', onPress: () => onChange(suggestedSsid) }}
        />
      )}
    </View>
  );
}
