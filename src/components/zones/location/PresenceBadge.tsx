import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { type Circle, getDistanceM, getPresence, type Position } from '@/domain/geometry';

type PresenceBadgeProps = { circle: Circle; userPosition: Position };

/** Says where the phone is relative to `circle`, as far as the accuracy allows. */
export function PresenceBadge({ circle, userPosition }: PresenceBadgeProps): ReactElement | null {
  const presence = getPresence(circle, userPosition);
  const isCenteredOnUser = getDistanceM(circle, userPosition) < 1;

  if (presence === 'outside') return <Badge label="You’re outside" />;
  if (presence === 'inside') {
    return (
      <Badge hasDot tone="success" label={isCenteredOnUser ? 'Centred on you' : 'You’re inside'} />
    );
  }
  return isCenteredOnUser ? <Badge tone="warning" label="Rough position" /> : null;
}
