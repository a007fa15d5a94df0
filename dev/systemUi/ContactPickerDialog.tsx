import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { ContactPickResult, PickedNumber } from '@/device/ContactPicker';

import { RowGroup } from '../panel/RowGroup';
import { SystemDialog } from './SystemDialog';

const ADDRESS_BOOK: { name: string; summary: string; numbers: PickedNumber[] }[] = [
  {
    name: 'School',
    summary: 'One number',
    numbers: [{ label: 'Work', number: '+1 202 555 0156' }],
  },
  {
    name: 'Dad',
    summary: 'Three numbers',
    numbers: [
      { label: 'Mobile', number: '+1 202 555 0121' },
      { label: 'Home', number: '+1 202 555 0134' },
      { label: 'Work', number: '+1 202 555 0187' },
    ],
  },
  { name: 'Book club', summary: 'No number', numbers: [] },
];

type ContactPickerDialogProps = { onClose: (result: ContactPickResult) => void };

export function ContactPickerDialog({ onClose }: ContactPickerDialogProps): ReactElement {
  const cancelPicker = () => onClose({ status: 'cancelled' });

  return (
    <SystemDialog title="Choose a contact" onClose={cancelPicker}>
      <RowGroup>
        {ADDRESS_BOOK.map(({ name, summary, numbers }) => (
          <ListRow
            key={name}
            leading={<IconTile icon="person" tone="muted" />}
            title={name}
            subtitle={summary}
            onPress={() => onClose({ status: 'picked', name, numbers })}
          />
        ))}
      </RowGroup>
      <Button
        label="Deny access"
        variant="secondary"
        onPress={() => onClose({ status: 'denied' })}
      />
      <Button label="Cancel" variant="text" onPress={cancelPicker} />
    </SystemDialog>
  );
}
