import type { ReactElement } from 'react';

import { useSimulator } from '../simulator/SimulatorContext';
import { ContactPickerDialog } from './ContactPickerDialog';
import { MailComposerDialog } from './MailComposerDialog';
import { SettingsDialog } from './SettingsDialog';

export function SystemUi(): ReactElement | null {
  const request = useSimulator().systemRequest;
  if (request === null) return null;

  switch (request.type) {
    case 'settings':
      return <SettingsDialog screen={request.screen} onClose={request.close} />;
    case 'contactPicker':
      return <ContactPickerDialog onClose={request.close} />;
    case 'mailComposer':
      return <MailComposerDialog draft={request.draft} onClose={request.close} />;
  }
}
