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

const PAUSED_LABEL = 'Paused: needs permission';

export type ZoneState = 'idle' | 'active' | 'paused';

type ZoneRowProps = { zone: Zone; state: ZoneState };

export const ZoneRow = memo(function ZoneRow({ zone, state }: ZoneRowProps): ReactElement {
  const navigation = useNavigation();
  const { mutate: setZoneEnabled } = useSetZoneEnabledMutation();
  const { icon, label: typeLabel, editorRoute } = ZONE_TYPES[zone.type];
  const isActive = state === 'active';
  const isPaused = state === 'paused';
  const modeLabel = MODE_LABELS[zone.mode];
  const detail = zone.type === 'wifi' ? zone.ssid : `${zone.radiusM} m`;
  const labelParts = [
    zone.name,
    isActive && 'Active',
    modeLabel,
    detail,
    isPaused && PAUSED_LABEL,
    typeLabel,
  ];

  return (
    <Card variant={isActive ? 'highlighted' : 'glass'} className="mt-stack">
      <ListRow
        title={zone.name}
        aria-label={labelParts.filter(Boolean).join(', ')}
        badge={isActive && <Badge hasDot label="Active" tone="success" />}
        subtitle={
          <>
            <Text variant="inline" tone={zone.mode}>
              {modeLabel}
            </Text>
            {` · ${detail}`}
            {isPaused && <Text variant="inline" tone="warning">{`\n${PAUSED_LABEL}`}</Text>}
          </>
        }
        leading={<IconTile icon={icon} fill={zone.enabled ? zone.mode : 'neutral'} size="large" />}
        trailing={
          <Toggle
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
