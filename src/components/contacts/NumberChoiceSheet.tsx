import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { NumberChoice } from '@/services/ContactService';

type NumberChoiceSheetProps = {
  contactName: string;
  choices: NumberChoice[];
  onSelect: (choice: NumberChoice) => void;
  onClose: () => void;
};

export function NumberChoiceSheet({
  contactName,
  choices,
  onSelect,
  onClose,
}: NumberChoiceSheetProps): ReactElement {
  return (
    <Sheet isOpen title="Which number?" onClose={onClose}>
      <Text tone="muted" className="-mt-2 pb-1">
        {`${contactName} has ${choices.length} numbers. Choose the one that should ring through.`}
      </Text>
      {choices.map((choice) => (
        <Card key={choice.number} accessible={choice.isSaved}>
          <ListRow
            title={choice.number}
            subtitle={choice.label}
            leading={<IconTile icon="call" tone={choice.isSaved ? 'muted' : 'accent'} />}
            trailing={choice.isSaved && <Badge label="Added" tone="success" />}
            onPress={choice.isSaved ? undefined : () => onSelect(choice)}
          />
        </Card>
      ))}
    </Sheet>
  );
}
