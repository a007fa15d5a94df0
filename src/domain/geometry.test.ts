import { getPositionAt, OFFICE_ZONE } from '@test/fixtures';

import { getPresence } from './geometry';

describe('getPresence in a zone of 150 m', () => {
  it.each([
    ['inside', 149, 150],
    ['undecided', 0, 151],
    ['undecided', 160, 20],
    ['undecided', 600, 900],
    ['outside', 171, 20],
  ])('is %s at a distance of %i m with an accuracy of %i m', (expected, distanceM, accuracyM) => {
    expect(getPresence(OFFICE_ZONE, getPositionAt(distanceM, accuracyM))).toBe(expected);
  });
});
