import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { AutomationStatus, SessionStatus } from '@/domain/automation/status';
import { HOLD_EXPLANATIONS } from '@/domain/automation/warnings';
import { MINUTE_MS } from '@/domain/duration';
import { MODE_LABELS } from '@/domain/ringerMode';
import { type Clock, useClock } from '@/hooks/useClock';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { formatElapsedTime } from './formatElapsedTime';

type SessionRowProps = { session: SessionStatus; status: AutomationStatus };

export function SessionRow({ session, status }: SessionRowProps): ReactElement {
  const clock = useClock();
  const hasLargeText = useHasLargeText();
  const { zone } = session;
  const badge = <SessionBadge session={session} status={status} />;

  return (
    <View accessible>
      <ListRow
        title={`In: ${zone.name}, ${MODE_LABELS[zone.mode]}`}
        subtitle={describeSession(session, clock)}
        leading={<IconTile icon={zone.type} fill={zone.mode} size="large" />}
        badge={hasLargeText && badge}
        trailing={!hasLargeText && badge}
      />
    </View>
  );
}

function SessionBadge({ session, status }: SessionRowProps): ReactElement {
  if (status.manualMode) return <Badge label="Overridden" />;
  if (session.holdReason) return <Badge label="Held" tone="warning" />;
  if (status.isExternalDndEnabled || status.isRingingThrough || status.failedMode) {
    return <Badge label="Waiting" />;
  }
  if (session.zone.mode === 'silent' && status.isSilentDowngraded) {
    return <Badge label="On Vibrate" tone="warning" />;
  }
  if (session.zone.mode !== status.mode) return <Badge label="Waiting" />;
  return <Badge label="Active" tone="success" hasDot />;
}

function describeSession(session: SessionStatus, { now, formatTime }: Clock): string {
  const { holdReason, holdDeadline, startedAt } = session;
  if (holdReason && holdDeadline) {
    return `${HOLD_EXPLANATIONS[holdReason]}. Held until ${formatTime(holdDeadline)}.`;
  }
  if (session.isExitPending) return 'Checking if you’ve left';

  const start = `Since ${formatTime(startedAt)}`;
  const elapsedMs = now - startedAt;
  return elapsedMs < MINUTE_MS ? start : `${start} · ${formatElapsedTime(elapsedMs)}`;
}
