import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { MAX_ZONE_NAME_LENGTH } from '@/domain/zone';
import type { ZoneFormControl } from '@/hooks/useZoneEditor';

import { ModeField } from './ModeField';

type CommonFieldsProps = {
  control: ZoneFormControl;
  hasDndAccess: boolean;
  /** Uses the name's label as its placeholder, which leaves more room for a map. */
  isCompact?: boolean;
  onNameFocus?: () => void;
};

/** The name, the mode and the enabled toggle, which every zone has. */
export function CommonFields({
  control,
  hasDndAccess,
  isCompact = false,
  onNameFocus,
}: CommonFieldsProps): ReactElement {
  return (
    <>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            label="Zone name"
            isLabelHidden={isCompact}
            placeholder={isCompact ? 'Zone name' : 'Home, Office, Library…'}
            value={field.value}
            counterLimit={MAX_ZONE_NAME_LENGTH}
            error={fieldState.error?.message}
            autoComplete="off"
            returnKeyType="done"
            onChangeText={field.onChange}
            onFocus={onNameFocus}
            onBlur={field.onBlur}
          />
        )}
      />
      <ModeField control={control} hasDndAccess={hasDndAccess} />
      <View className="flex-row items-center justify-between px-1">
        <Text aria-hidden variant="rowTitle">
          Enabled
        </Text>
        <Controller
          control={control}
          name="enabled"
          render={({ field }) => (
            <Toggle label="Enabled" value={field.value} onChange={field.onChange} />
          )}
        />
      </View>
    </>
  );
}
