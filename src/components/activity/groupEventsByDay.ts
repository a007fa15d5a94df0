import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import type { ActivityEvent } from '@/domain/activity';

export type EventListItem =
  | { type: 'day'; key: string; label: string }
  | {
      type: 'event';
      key: string;
      event: ActivityEvent;
      isFirstOfDay: boolean;
      isLastOfDay: boolean;
    };

/** Returns `events` in their order, with a heading item before each local calendar day. */
export function groupEventsByDay(events: readonly ActivityEvent[], now: number): EventListItem[] {
  const items: EventListItem[] = [];
  for (const [index, event] of events.entries()) {
    const isFirstOfDay = !areOnSameDay(event, events[index - 1]);
    const isLastOfDay = !areOnSameDay(event, events[index + 1]);
    if (isFirstOfDay) {
      items.push({ type: 'day', key: `day-${event.id}`, label: formatDay(event.at, now) });
    }
    items.push({ type: 'event', key: event.id, event, isFirstOfDay, isLastOfDay });
  }
  return items;
}

function areOnSameDay(event: ActivityEvent, adjacentEvent: ActivityEvent | undefined): boolean {
  return adjacentEvent !== undefined && isSameDay(event.at, adjacentEvent.at);
}

function formatDay(timeMs: number, now: number): string {
  const ageInDays = differenceInCalendarDays(now, timeMs);
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  return format(timeMs, isSameYear(timeMs, now) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}
