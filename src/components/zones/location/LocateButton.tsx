import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { ZoneCenter } from '@/hooks/useZoneCenter';

export function LocateButton({ zoneCenter }: { zoneCenter: ZoneCenter }): ReactElement {
  return (
    <Button
      isCompact
      variant="floating"
      icon="locate"
      label={zoneCenter.isLocating ? 'Finding you…' : 'Use my location'}
      isBusy={zoneCenter.isLocating}
      onPress={zoneCenter.selectUserPosition}
    />
  );
}
