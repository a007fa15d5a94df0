import type { FakeDevice } from '@test/fakes/FakeDevice';
import type { SystemScreen } from '@test/fakes/FakePermissionControl';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

import { PermissionToggles } from '../panel/PermissionToggles';
import { useSimulator } from '../simulator/SimulatorContext';
import { SystemDialog } from './SystemDialog';

type Prompt = Exclude<SystemScreen, 'appDetails'>;

const QUESTIONS: Record<Prompt, string> = {
  foregroundLocation: 'Allow Sotto to use this phone’s precise location?',
  backgroundLocation: 'Allow Sotto to use your location all the time?',
  dndAccess: 'Allow Sotto to change Do Not Disturb?',
  batteryOptimization: 'Allow Sotto to always run in the background?',
  notifications: 'Allow Sotto to send you notifications?',
  phoneState: 'Allow Sotto to see phone calls and call logs?',
  location: 'Allow this phone to use location?',
  unusedAppRestrictions: 'Allow Sotto to keep its permissions when unused?',
};

type SettingsDialogProps = { screen: SystemScreen; onClose: () => void };

export function SettingsDialog({ screen, onClose }: SettingsDialogProps): ReactElement {
  const simulator = useSimulator();

  if (screen === 'appDetails') {
    return (
      <SystemDialog title="App info: Sotto" onClose={onClose}>
        <PermissionToggles />
        <Button label="Done" variant="secondary" onPress={onClose} />
      </SystemDialog>
    );
  }

  const handleAllow = () => {
    void simulator.changeSetting(() => acceptPrompt(simulator.device, screen));
    onClose();
  };

  return (
    <SystemDialog title={QUESTIONS[screen]} onClose={onClose}>
      <Button label="Allow" variant="tonal" onPress={handleAllow} />
      <Button label="Don’t allow" variant="secondary" onPress={onClose} />
    </SystemDialog>
  );
}

function acceptPrompt(device: FakeDevice, prompt: Prompt): void {
  if (prompt === 'location') void device.setLocationEnabled(true);
  else if (prompt === 'unusedAppRestrictions') device.permissions.hasAutoRevoke = false;
  else device.permissions.setStatus(prompt, true);
}
