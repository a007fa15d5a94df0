import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ModeControl } from '@/components/ui/ModeControl';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/duration';

import { useSimulator } from '../simulator/SimulatorContext';
import { ActionRow } from './ActionRow';
import { RowGroup } from './RowGroup';
import { SettingRow } from './SettingRow';
import { ToggleRow } from './ToggleRow';

const TIME_STEPS = [
  { label: '+5 min', durationMs: 5 * MINUTE_MS },
  { label: '+30 min', durationMs: 30 * MINUTE_MS },
  { label: '+3 h', durationMs: 3 * HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
];

export function PhoneTab(): ReactElement {
  const simulator = useSimulator();
  const { device } = simulator;

  return (
    <>
      <SectionLabel>Volume keys</SectionLabel>
      <ModeControl
        label="Volume keys"
        value={device.ringerMode}
        onChange={(mode) => simulator.runAction(() => device.setRingerMode(mode))}
      />

      <SectionLabel>Skip ahead</SectionLabel>
      <View style={styles.timeSteps}>
        {TIME_STEPS.map(({ label, durationMs }) => (
          <View key={label} style={styles.timeStep}>
            <Button
              isCompact
              label={label}
              variant="tonal"
              onPress={() => simulator.runAction(() => device.advanceTime(durationMs))}
            />
          </View>
        ))}
      </View>

      <SectionLabel>Settings</SectionLabel>
      <RowGroup>
        <ToggleRow
          title="Do Not Disturb"
          subtitle="As Bedtime mode turns it on"
          value={device.isDndEnabled}
          onChange={(isOn) => device.setDndEnabled(isOn)}
        />
        <ToggleRow
          title="Use location"
          value={device.location.isSwitchedOn}
          onChange={(isOn) => device.setLocationEnabled(isOn)}
        />
        <SettingRow title="Internet" fake={device.system} field="hasInternet" />
        <SettingRow title="Mail app installed" fake={device.mailComposer} field="hasMailApp" />
        <SettingRow title="24-hour clock" fake={device.system} field="has24HourClock" />
      </RowGroup>

      <SectionLabel>Power</SectionLabel>
      <RowGroup>
        <ActionRow
          leading={<IconTile icon="close-circle" />}
          title="Sotto"
          subtitle="End the app’s process"
          actionLabel="Kill"
          onAction={() => device.killProcess()}
        />
        <ActionRow
          leading={<IconTile icon="power" />}
          title="Phone"
          subtitle="Turn it off and on again"
          actionLabel="Reboot"
          onAction={() => device.bootDevice()}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  timeSteps: { flexDirection: 'row', gap: 6 },
  timeStep: { flexGrow: 1 },
});
