import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ModeControl } from '@/components/ui/ModeControl';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useFixPermissionMutation } from '@/hooks/useHealth';
import type { ZoneFormControl } from '@/hooks/useZoneEditor';

type ModeFieldProps = { control: ZoneFormControl; hasDndAccess: boolean };

/** Locked Silent can be selected, so that it is still selected after the user allows access. */
export function ModeField({ control, hasDndAccess }: ModeFieldProps): ReactElement {
  const { value: mode, onChange: setMode } = useController({ control, name: 'mode' }).field;
  const { mutate: fixPermission } = useFixPermissionMutation();

  return (
    <View className="gap-2">
      <SectionLabel>Switch to</SectionLabel>
      <ModeControl
        label="Switch to"
        value={mode}
        isSilentLocked={!hasDndAccess}
        onChange={setMode}
      />
      {!hasDndAccess && (
        <Banner
          icon="moon"
          title="Silent needs Do Not Disturb access"
          message="Vibrate works without it."
          action={{ label: 'Allow', onPress: () => fixPermission('dndAccess') }}
        />
      )}
      {!hasDndAccess && mode === 'silent' && (
        <Button
          isCompact
          variant="tonal"
          icon="vibrate"
          label="Use Vibrate"
          onPress={() => setMode('vibrate')}
        />
      )}
    </View>
  );
}
