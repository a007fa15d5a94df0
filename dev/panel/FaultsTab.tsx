import type { FakeBackgroundMonitor } from '@test/fakes/FakeBackgroundMonitor';
import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/ui/SectionLabel';

import { isGeofenceDeliveryEnabled } from '../simulator/movement';
import type { AppFault } from '../simulator/Simulator';
import { useSimulator } from '../simulator/SimulatorContext';
import { RowGroup } from './RowGroup';
import { SettingRow } from './SettingRow';
import { ToggleRow } from './ToggleRow';

const APP_FAULTS: { fault: AppFault; title: string }[] = [
  { fault: 'slowRead', title: 'Status keeps loading' },
  { fault: 'readError', title: 'Screens can’t read data' },
  { fault: 'databaseError', title: 'Database fails to open' },
  { fault: 'unexpectedError', title: 'Unexpected error' },
  { fault: 'ios', title: 'Running on an iPhone' },
];

export function FaultsTab(): ReactElement {
  const simulator = useSimulator();
  const { device } = simulator;

  return (
    <>
      <RowGroup>
        <ToggleRow
          title="No position"
          subtitle="As in a basement"
          value={!simulator.hasFix}
          onChange={(isOn) => simulator.setFixAvailable(!isOn)}
        />
        <ToggleRow
          title="Slow position"
          subtitle="It arrives when you turn this off"
          value={simulator.isFixSlow}
          onChange={(isOn) => simulator.setFixSlow(isOn)}
        />
        <ToggleRow
          title="Lost zone events"
          subtitle="Skip ahead to see Sotto catch up"
          value={!isGeofenceDeliveryEnabled(device)}
          onChange={(isOn) => device.setGeofenceDeliveryEnabled(!isOn)}
        />
        <SettingRow
          title="Unreadable Wi-Fi name"
          subtitle="Connected, but Android won’t say to what"
          fake={device.wifi}
          field="isSsidRedacted"
        />
        <SettingRow
          title="Ignored mode changes"
          subtitle="As with a hardware mute switch"
          fake={device.ringer}
          field="isIgnoringWrites"
        />
        <ToggleRow
          title="Background service refused"
          subtitle="Android stops it and won’t start it again"
          value={device.monitor.isRefusingStart}
          onChange={(isOn) =>
            simulator.changeSetting(() => setServiceRefused(device.monitor, isOn))
          }
        />
      </RowGroup>

      <SectionLabel>Restart Sotto with a fault</SectionLabel>
      <RowGroup>
        {APP_FAULTS.map(({ fault, title }) => (
          <ToggleRow
            key={fault}
            title={title}
            value={simulator.appFault === fault}
            onChange={(isOn) => simulator.setAppFault(isOn ? fault : null)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function setServiceRefused(monitor: FakeBackgroundMonitor, isRefused: boolean): void {
  monitor.isRefusingStart = isRefused;
  if (isRefused) void monitor.stopService();
}
