import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { MODE_LABELS } from '@/domain/ringerMode';
import type { Zone } from '@/domain/zone';

import { OFFICE_SSID } from '../sampleData';
import { leaveWifi } from '../simulator/movement';
import { useSimulator } from '../simulator/SimulatorContext';
import { ActionRow } from './ActionRow';
import { RowGroup } from './RowGroup';

const NEARBY_SSIDS = [OFFICE_SSID, 'Corner-Cafe'];
const ACTION_LABELS = {
  location: { enter: 'Walk in', leave: 'Walk out' },
  wifi: { enter: 'Connect', leave: 'Disconnect' },
};

export function MoveTab(): ReactElement {
  const simulator = useSimulator();
  const zones = simulator.services.zones.listZones();
  const knownSsids = new Set([...NEARBY_SSIDS, ...simulator.device.wifi.ssids]);
  const otherSsids = [...knownSsids].filter(
    (ssid) => !zones.some((zone) => zone.type === 'wifi' && zone.ssid === ssid),
  );

  return (
    <>
      <RowGroup>
        {zones.length === 0 && (
          <ListRow
            leading={<IconTile icon="walk" tone="muted" />}
            title="Nowhere to walk yet"
            subtitle="Add a zone in Sotto, or load the samples under Data."
          />
        )}
        {zones.map((zone) => (
          <ZoneRow key={zone.id} zone={zone} />
        ))}
      </RowGroup>
      {otherSsids.length > 0 && (
        <>
          <SectionLabel>Other Wi-Fi networks</SectionLabel>
          <RowGroup>
            {otherSsids.map((ssid) => (
              <NetworkRow key={ssid} ssid={ssid} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

function ZoneRow({ zone }: { zone: Zone }): ReactElement {
  const simulator = useSimulator();
  const isInside = simulator.isInZone(zone);

  return (
    <ActionRow
      leading={<IconTile icon={zone.type} tone={zone.enabled ? zone.mode : 'muted'} />}
      title={zone.name}
      subtitle={zone.enabled ? `${MODE_LABELS[zone.mode]} zone` : 'Turned off'}
      actionLabel={ACTION_LABELS[zone.type][isInside ? 'leave' : 'enter']}
      isActive={isInside}
      onAction={() => (isInside ? simulator.leaveZone(zone.name) : simulator.enterZone(zone.name))}
    />
  );
}

function NetworkRow({ ssid }: { ssid: string }): ReactElement {
  const { device } = useSimulator();
  const isConnected = device.wifi.ssids.includes(ssid);

  return (
    <ActionRow
      leading={<IconTile icon="wifi" tone="muted" />}
      title={ssid}
      subtitle={isConnected ? 'Connected' : 'In range'}
      actionLabel={ACTION_LABELS.wifi[isConnected ? 'leave' : 'enter']}
      isActive={isConnected}
      onAction={() => (isConnected ? leaveWifi(device) : device.connectWifi(ssid))}
    />
  );
}
