import { parseRadiusM } from './radius';

describe('parseRadiusM', () => {
  it.each([
    [' 150 ', 150],
    ['150 M', 150],
    ['150 metres', 150],
    ['150.', 150],
    ['150,4', 150],
    ['1,000', 1000],
    ['1.250', 1250],
    ['1 500', 1500],
    ['1’500', 1500],
    ['1,5 km', 1500],
    ['.5km', 500],
    ['١٥٠', 150],
    ['２００', 200],
  ])('reads "%s" as %i m', (text, expectedRadiusM) => {
    expect(parseRadiusM(text)).toBe(expectedRadiusM);
  });

  it.each(['', 'wide', '-150', '1e3', '500 ft', '1.2.3'])('returns null for "%s"', (text) => {
    expect(parseRadiusM(text)).toBeNull();
  });
});
