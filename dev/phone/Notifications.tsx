import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

import { useSimulator } from '../simulator/SimulatorContext';

/** The app's persistent notification and its failure alert, as rows for a card. */
export function Notifications(): ReactElement {
  const { notification, failureAlert } = useSimulator().device.monitor;

  return (
    <>
      <ListRow
        leading={<IconTile icon="radio-button-on" tone={notification ? 'accent' : 'muted'} />}
        title={notification?.title ?? 'No notification'}
        subtitle={notification?.body ?? 'Sotto isn’t watching in the background.'}
      />
      {failureAlert && (
        <ListRow
          leading={<IconTile icon="warning" tone="danger" />}
          title={failureAlert.title}
          subtitle={failureAlert.body}
        />
      )}
    </>
  );
}
