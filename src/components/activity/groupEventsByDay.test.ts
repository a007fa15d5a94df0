import type { ActivityEvent } from '@/domain/activity';

import { groupEventsByDay } from './groupEventsByDay';

const NOW = new Date('2027-01-04T00:30').getTime();

function createEvent(localTime: string): ActivityEvent {
  return {
    id: localTime,
    at: new Date(localTime).getTime(),
    zoneId: null,
    zoneName: null,
    fromMode: 'normal',
    toMode: 'silent',
    cause: 'manual',
    reason: null,
  };
}

describe('groupEventsByDay', () => {
  it.each([
    ['2027-01-04T00:00', 'Today'],
    ['2027-01-03T23:59', 'Yesterday'],
    ['2027-01-02T23:59', 'Saturday 2 January'],
    ['2026-12-31T12:00', 'Thursday 31 December 2026'],
  ])('labels the day of %s as "%s"', (localTime, expectedLabel) => {
    const [dayItem] = groupEventsByDay([createEvent(localTime)], NOW);

    expect(dayItem).toMatchObject({ type: 'day', label: expectedLabel });
  });

  it('starts a new group at local midnight', () => {
    const events = ['2027-01-04T00:20', '2027-01-04T00:00', '2027-01-03T23:59'].map(createEvent);

    expect(groupEventsByDay(events, NOW)).toMatchObject([
      { label: 'Today' },
      { event: events[0], isFirstOfDay: true, isLastOfDay: false },
      { event: events[1], isFirstOfDay: false, isLastOfDay: true },
      { label: 'Yesterday' },
      { event: events[2], isFirstOfDay: true, isLastOfDay: true },
    ]);
  });
});
