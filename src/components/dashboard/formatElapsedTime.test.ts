import { MINUTE_MS } from '@/domain/duration';

import { formatElapsedTime } from './formatElapsedTime';

describe('formatElapsedTime', () => {
  it.each([
    [59.9, '59 min'],
    [60, '1 h'],
    [92, '1 h 32 min'],
    [1440, '1 day'],
    [3000, '2 days'],
  ])('formats %d minutes as "%s"', (minutes, expectedText) => {
    expect(formatElapsedTime(minutes * MINUTE_MS)).toBe(expectedText);
  });
});
