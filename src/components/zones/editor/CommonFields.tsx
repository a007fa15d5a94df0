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
};

/** The name, the mode and the enabled toggle, which every zone has. */
export function CommonFields({ control, hasDndAccess }: CommonFieldsProps): ReactElement {
  return (
    <>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            label="Zone name"
            placeholder="Home, Office, Library…"
            value={field.value}
            counterLimit={MAX_ZONE_NAME_LENGTH}
            error={fieldState.error?.message}
            autoComplete="off"
            returnKeyType="done"
            onChangeText={field.onChange}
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
