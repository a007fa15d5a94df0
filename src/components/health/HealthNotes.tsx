import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenSettingsPageMutation } from '@/hooks/useHealth';

export function HealthNotes(): ReactElement {
  const { mutate: openSettingsPage } = useOpenSettingsPageMutation();

  return (
    <Card>
      <ListRow
        title="The Do Not Disturb icon"
        subtitle="Android may turn on Do Not Disturb whenever an app sets Silent. It ends when Sotto switches back."
        leading={<IconTile icon="remove-circle" tone="muted" />}
      />
      <Divider isInset />
      <ListRow
        title="Switching late or not at all?"
        subtitle="Samsung, Xiaomi and others limit apps further. Allow background activity and autostart in Sotto’s app settings."
        leading={<IconTile icon="phone-portrait" tone="muted" />}
        onPress={() => openSettingsPage('appDetails')}
      />
    </Card>
  );
}
