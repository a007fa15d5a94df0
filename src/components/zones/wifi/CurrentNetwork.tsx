import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { AutomationStatus } from '@/domain/automation/status';
import type { RingerMode } from '@/domain/ringerMode';

type CurrentNetworkProps = {
  status: AutomationStatus;
  mode: RingerMode;
  selectedSsid: string;
  onSelect: (ssid: string) => void;
};

export function CurrentNetwork({
  status,
  mode,
  selectedSsid,
  onSelect,
}: CurrentNetworkProps): ReactElement {
  const { wifi } = status;

  if (wifi.status === 'unreadable') return <UnreadableNetwork status={status} />;
  if (wifi.status === 'disconnected') {
    return (
      <Card>
        <ListRow
          title="Not on Wi-Fi"
          subtitle="Connect, or type the name below."
          leading={<IconTile icon="wifi" tone="muted" size="large" />}
        />
      </Card>
    );
  }
  return (
    <>
      {wifi.ssids.map((ssid) => (
        <Card key={ssid} className="gap-3 p-3.5">
          <View accessible className="flex-row items-center gap-3">
            <IconTile icon="wifi" fill={mode} size="large" />
            <View className="flex-1">
              <Text variant="secondary" tone="muted">
                Connected now
              </Text>
              <Text variant="subheading">{ssid}</Text>
            </View>
          </View>
          <Button
            isCompact
            variant="tonal"
            icon={ssid === selectedSsid ? 'checkmark-circle' : undefined}
            label="Use this network"
            onPress={() => onSelect(ssid)}
          />
        </Card>
      ))}
    </>
  );
}

function explainUnreadableSsid({ permissions, isLocationEnabled }: AutomationStatus): string {
  if (!permissions.foregroundLocation) return 'Android shows it only with location permission.';
  if (!isLocationEnabled) return 'Android hides it while location is off.';
  return 'Android isn’t sharing it right now.';
}

function UnreadableNetwork({ status }: { status: AutomationStatus }): ReactElement {
  const navigation = useNavigation();

  return (
    <Card>
      <ListRow
        title="Can’t read the Wi-Fi name"
        subtitle={`${explainUnreadableSsid(status)} You can still type it below.`}
        leading={<IconTile icon="wifi" tone="warning" size="large" />}
      />
      <Button
        isCompact
        variant="tonal"
        label="Open Health"
        onPress={() => navigation.navigate('Health')}
        className="mx-3.5 mb-3.5"
      />
    </Card>
  );
}
