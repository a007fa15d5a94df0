import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { useUpdateSettingsMutation } from '@/hooks/useSettings';

const TITLE = 'Keep my manual changes';

export function OverrideSetting({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { mutate: updateSettings } = useUpdateSettingsMutation();

  return (
    <Card>
      <ListRow
        title={TITLE}
        subtitle={
          isEnabled
            ? 'A mode you set in a zone stays, even after you leave.'
            : 'Sotto takes over again when you enter or leave a zone.'
        }
        leading={<IconTile icon="hand-left" />}
        trailing={
          <Toggle
            label={TITLE}
            value={isEnabled}
            onChange={(manualOverrideUntilExit) => updateSettings({ manualOverrideUntilExit })}
          />
        }
      />
    </Card>
  );
}
