import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { MODE_LABELS } from '@/domain/ringerMode';
import type { Zone } from '@/domain/zone';
import { useSetZoneEnabledMutation } from '@/hooks/useZones';

const ZONE_TYPES = {
  location: { icon: 'location', label: 'location zone', editorRoute: 'LocationZoneEditor' },
  wifi: { icon: 'wifi', label: 'Wi-Fi zone', editorRoute: 'WifiZoneEditor' },
} as const;

const BADGES = {
  idle: null,
  active: { label: 'Active', tone: 'success', hasDot: true },
  paused: { label: 'Paused: needs permission', tone: 'warning' },
} as const;

export type ZoneState = keyof typeof BADGES;

type ZoneRowProps = { zone: Zone; state: ZoneState };

export const ZoneRow = memo(function ZoneRow({ zone, state }: ZoneRowProps): ReactElement {
  const navigation = useNavigation();
  const { mutate: setZoneEnabled } = useSetZoneEnabledMutation();
  const { icon, label: typeLabel, editorRoute } = ZONE_TYPES[zone.type];
  const badge = BADGES[state];
  const modeLabel = MODE_LABELS[zone.mode];
  const detail = zone.type === 'wifi' ? zone.ssid : `${zone.radiusM} m`;
  const ariaLabel = [zone.name, typeLabel, modeLabel, detail, badge?.label]
    .filter(Boolean)
    .join(', ');

  return (
    <Card variant={state === 'active' ? 'highlighted' : 'glass'} className="mt-stack">
      <ListRow
        title={zone.name}
        aria-label={ariaLabel}
        badge={badge && <Badge {...badge} />}
        subtitle={
          <>
            <Text variant="inline" tone={zone.mode}>
              {modeLabel}
            </Text>
            {` · ${detail}`}
          </>
        }
        leading={<IconTile icon={icon} fill={zone.enabled ? zone.mode : 'neutral'} size="large" />}
        trailing={
          // The key keeps the thumb from animating when the list recycles this row for another zone.
          <Toggle
            key={zone.id}
            label={`${zone.name} enabled`}
            value={zone.enabled}
            onChange={(enabled) => setZoneEnabled({ id: zone.id, enabled })}
          />
        }
        onPress={() => navigation.navigate(editorRoute, { zoneId: zone.id })}
      />
    </Card>
  );
});
