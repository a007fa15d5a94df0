import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { MailDraft } from '@/device/MailComposer';

import { RowGroup } from '../panel/RowGroup';
import { SystemDialog } from './SystemDialog';

type MailComposerDialogProps = { draft: MailDraft; onClose: () => void };

export function MailComposerDialog({ draft, onClose }: MailComposerDialogProps): ReactElement {
  return (
    <SystemDialog title="Draft in your mail app" onClose={onClose}>
      <RowGroup>
        <ListRow title="Subject" subtitle={draft.subject} />
        <ListRow title="Body" subtitle={draft.body} />
      </RowGroup>
      <Button label="Back to Sotto" variant="secondary" onPress={onClose} />
    </SystemDialog>
  );
}
