import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { CommonFields } from '@/components/zones/editor/CommonFields';
import { DeleteZoneButton } from '@/components/zones/editor/DeleteZoneButton';
import { SaveFooter } from '@/components/zones/editor/SaveFooter';
import { ZoneDiscardGuard } from '@/components/zones/editor/ZoneDiscardGuard';
import { ZoneEditorLoader } from '@/components/zones/editor/ZoneEditorLoader';
import { CurrentNetwork } from '@/components/zones/wifi/CurrentNetwork';
import { SsidField } from '@/components/zones/wifi/SsidField';
import { useZoneEditor, type ZoneEditorData } from '@/hooks/useZoneEditor';
import type { RootScreenProps } from '@/navigation/routes';

export function WifiZoneEditorScreen({ route }: RootScreenProps<'WifiZoneEditor'>): ReactElement {
  return <ZoneEditorLoader type="wifi" zoneId={route.params?.zoneId} Editor={WifiZoneEditor} />;
}

function WifiZoneEditor(editorData: ZoneEditorData): ReactElement {
  const { initialValues, otherZones, status } = editorData;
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
      <SsidField control={control} wifi={status.wifi} otherZones={otherZones} />
      <CommonFields control={control} hasDndAccess={status.permissions.dndAccess} />
      <ZoneDiscardGuard editor={editor} />
    </Screen>
  );
}
