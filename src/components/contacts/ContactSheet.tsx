import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ImportantContact } from '@/domain/contact';

type ContactSheetProps = { contact: ImportantContact; onDelete: () => void; onClose: () => void };

export function ContactSheet({ contact, onDelete, onClose }: ContactSheetProps): ReactElement {
  return (
    <Sheet isOpen title={contact.name} onClose={onClose}>
      <Card>
        <ListRow
          title={contact.displayNumber}
          subtitle="Important contact"
          leading={<IconTile icon="call" size="large" />}
        />
      </Card>
      <Text variant="secondary" tone="muted" className="px-1 pb-1">
        Deleting stops this number from ringing through. Your phone’s own contacts don’t change.
      </Text>
      <Button variant="danger" icon="trash" label="Delete contact" onPress={onDelete} />
    </Sheet>
  );
}
