import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { CommonFields } from '@/components/zones/editor/CommonFields';
import { DeleteZoneButton } from '@/components/zones/editor/DeleteZoneButton';
import { DiscardDialog } from '@/components/zones/editor/DiscardDialog';
import { SaveFooter } from '@/components/zones/editor/SaveFooter';
import { ZoneEditorLoader } from '@/components/zones/editor/ZoneEditorLoader';
import { CurrentNetwork } from '@/components/zones/wifi/CurrentNetwork';
import { MAX_SSID_LENGTH } from '@/domain/zone';
import { useZoneEditor, type ZoneEditorData } from '@/hooks/useZoneEditor';
import type { RootScreenProps } from '@/navigation/routes';

export function WifiZoneEditorScreen({ route }: RootScreenProps<'WifiZoneEditor'>): ReactElement {
  return <ZoneEditorLoader type="wifi" zoneId={route.params?.zoneId} Editor={WifiZoneEditor} />;
}

function WifiZoneEditor(editorData: ZoneEditorData): ReactElement {
  const { initialValues, status } = editorData;
  const navigation = useNavigation();
  const editor = useZoneEditor(editorData);
  const { control, getValues, setValue } = editor.form;
  const [mode, selectedSsid] = useWatch({ control, name: ['mode', 'ssid'] });

  function selectNetwork(ssid: string): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('ssid', ssid, options);
    if (getValues('name') === '') setValue('name', ssid, options);
  }

  return (
    <Screen hasFooterDivider footer={<SaveFooter editor={editor} />}>
      <ScreenHeader
        title="Wi-Fi zone"
        subtitle="Switches when you connect"
        onBack={navigation.goBack}
        action={
          editor.deleteZone && (
            <DeleteZoneButton zoneName={initialValues.name} onDelete={editor.deleteZone} />
          )
        }
      />
      <CurrentNetwork
        status={status}
        mode={mode}
        selectedSsid={selectedSsid}
        onSelect={selectNetwork}
      />
      <Controller
        control={control}
        name="ssid"
        render={({ field, fieldState }) => (
          <TextField
            label="Network name"
            placeholder="As shown in Wi-Fi settings"
            hint="Capital letters and spaces matter."
            value={field.value}
            counterLimit={MAX_SSID_LENGTH}
            error={fieldState.error?.message}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
      <CommonFields control={control} hasDndAccess={status.permissions.dndAccess} />
      <DiscardDialog exit={editor.exit} />
    </Screen>
  );
}
