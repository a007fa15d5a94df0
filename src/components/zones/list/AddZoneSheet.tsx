import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { ZONE_LIMIT_MESSAGE } from '@/domain/zoneSchema';

type AddZoneSheetProps = { isOpen: boolean; canAddLocationZone: boolean; onClose: () => void };

export function AddZoneSheet({
  isOpen,
  canAddLocationZone,
  onClose,
}: AddZoneSheetProps): ReactElement {
  const navigation = useNavigation();

  function openEditor(route: 'LocationZoneEditor' | 'WifiZoneEditor'): void {
    onClose();
    navigation.navigate(route);
  }

  return (
    <Sheet title="Add zone" isOpen={isOpen} onClose={onClose}>
      <Card>
        {canAddLocationZone ? (
          <ListRow
            title="Location"
            subtitle="A circle on the map"
            leading={<IconTile icon="location" size="large" />}
            onPress={() => openEditor('LocationZoneEditor')}
          />
        ) : (
          <ListRow
            title="Location"
            badge={<Badge label="Limit reached" tone="warning" />}
            subtitle={ZONE_LIMIT_MESSAGE}
            leading={<IconTile icon="location" tone="muted" size="large" />}
          />
        )}
      </Card>
      <Card>
        <ListRow
          title="Wi-Fi"
          subtitle="A network you connect to"
          leading={<IconTile icon="wifi" size="large" />}
          onPress={() => openEditor('WifiZoneEditor')}
        />
      </Card>
    </Sheet>
  );
}
