import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/tokens';
import type { ActivityEvent, EventCause, EventReason } from '@/domain/activity';
import { MODE_LABELS } from '@/domain/ringerMode';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { getEventTitle, isSessionRestart } from './getEventTitle';

const ICONS: Record<EventCause | EventReason, IconName> = {
  enter: 'enter-outline',
  exit: 'exit-outline',
  wifi_connect: 'wifi',
  wifi_disconnect: 'wifi-outline',
  manual: 'hand-left',
  contact_override: 'call',
  restore_skipped: 'exit-outline',
  zone_edited: 'pencil',
  zone_disabled: 'pause',
  zone_deleted: 'trash',
  permission_lost: 'lock-closed',
  hold_expired: 'hourglass',
  override_cleared: 'play',
};

/** Their titles do not name the zone, so the subtitle does. */
const CAUSES_WITH_ZONE_PREFIX: EventCause[] = ['manual', 'contact_override'];

type EventRowProps = {
  event: ActivityEvent;
  timeLabel: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
};

/** A virtualized list cannot wrap rows in a Card, so each row draws its part of the day's card. */
export function EventRow({
  event,
  timeLabel,
  isFirstOfDay,
  isLastOfDay,
}: EventRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const { cause, reason, zoneName, fromMode, toMode } = event;
  const title = getEventTitle(event);
  // The preceding row, of the edit itself, already shows a restart's mode change.
  const isRestart = isSessionRestart(event);
  const hasModeChanged = fromMode !== toMode && !isRestart;
  const unchangedPrefix = isRestart ? 'After your edit: ' : 'Stayed on ';
  const icon = reason && !isRestart ? ICONS[reason] : ICONS[cause];
  const zonePrefix = CAUSES_WITH_ZONE_PREFIX.includes(cause) ? zoneName : null;
  const spokenChange = hasModeChanged
    ? `${MODE_LABELS[fromMode]} to ${MODE_LABELS[toMode]}`
    : `${unchangedPrefix}${MODE_LABELS[toMode]}`;
  const topClass = isFirstOfDay ? 'rounded-t-card border-t' : '';
  const bottomClass = isLastOfDay ? 'rounded-b-card border-b' : '';
  const timeText = (
    <Text variant="secondary" tone="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {timeLabel}
    </Text>
  );

  return (
    <View
      accessible
      role="group"
      aria-label={[title, zonePrefix, spokenChange, timeLabel].filter(Boolean).join('. ')}
      className={`border-x border-border bg-card ${topClass} ${bottomClass}`}
    >
      {!isFirstOfDay && <Divider isInset />}
      <ListRow
        title={title}
        subtitle={
          <>
            {zonePrefix && `${zonePrefix} · `}
            {hasModeChanged ? `${MODE_LABELS[fromMode]} → ` : unchangedPrefix}
            <Text variant="inline" tone={toMode}>
              {MODE_LABELS[toMode]}
            </Text>
          </>
        }
        leading={<IconTile icon={icon} tone={hasModeChanged ? toMode : 'muted'} />}
        // A large title needs the width of the time column, so the time follows it instead.
        badge={hasLargeText && timeText}
        trailing={!hasLargeText && timeText}
      />
    </View>
  );
}
