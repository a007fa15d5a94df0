import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useOpenSettingsPageMutation } from '@/hooks/useHealth';

type ContactSourceSheetProps = {
  isPickerDenied: boolean;
  onPickContact: () => void;
  onEnterNumber: () => void;
  onClose: () => void;
};

export function ContactSourceSheet({
  isPickerDenied,
  onPickContact,
  onEnterNumber,
  onClose,
}: ContactSourceSheetProps): ReactElement {
  const { mutate: openSettingsPage, isSuccess: hasOpenedSettings } = useOpenSettingsPageMutation();

  return (
    <Sheet isOpen title="Add a contact" onClose={onClose}>
      {isPickerDenied && !hasOpenedSettings && (
        <Banner
          icon="lock-closed"
          title="Sotto can’t open your contacts"
          message="Allow Contacts in Settings, or enter the number yourself."
          action={{ label: 'Settings', onPress: () => openSettingsPage('appDetails') }}
        />
      )}
      <Card>
        <ListRow
          title="Choose from contacts"
          subtitle="Sotto reads only the one you pick"
          leading={<IconTile icon="people" size="large" />}
          onPress={onPickContact}
        />
      </Card>
      <Card>
        <ListRow
          title="Enter a number"
          subtitle="Type a name and phone number"
          leading={<IconTile icon="keypad" size="large" />}
          onPress={onEnterNumber}
        />
      </Card>
    </Sheet>
  );
}
