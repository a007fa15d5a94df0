import * as fc from 'fast-check';

import { parseCoordinates } from './parseCoordinates';

describe('parseCoordinates', () => {
  it.each([
    '51.5075, -0.1275',
    '51.5075,-0.1275',
    ' 51.5075\t-0.1275\n',
    '(51.5075000, -0.1275000)',
    '51,5075, -0,1275',
    '51,5075; -0,1275',
    '51.5075, −0.1275',
    '５１．５０７５，－０．１２７５',
    '\u200e51.5075, \u200e-0.1275',
    '51.5075° N, 0.1275° W',
    '51,5075° N, 0,1275° W',
    `51°30'27.0"N 0°07'39.0"W`,
    '51° 30′ 27″ N, 0° 7′ 39″ W',
    '51º30’27”N 0º07’39”W',
    `51° 30' 27.0000'' N 0° 7' 39.0000'' W`,
    'N 51° 30.450 W 000° 07.650',
    'geo:51.5075,-0.1275',
    'geo:51.5075,-0.1275,11;u=35',
    'geo:51.5075,-0.1275?z=17',
    'geo:0,0?q=51.5075,-0.1275(Charing Cross)',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 51.5075, lng: -0.1275 });
  });

  it('reads two decimals as a fraction of a degree, not as minutes', () => {
    expect(parseCoordinates('52.09, 5.12')).toEqual({ lat: 52.09, lng: 5.12 });
  });

  it('reads a point on the prime meridian', () => {
    expect(parseCoordinates('51.4779, 0.0000')).toEqual({ lat: 51.4779, lng: 0 });
  });

  it('converts any degrees, minutes and seconds', () => {
    const angleParts = fc.tuple(fc.nat(89), fc.nat(59), fc.integer({ min: 1, max: 59 }));

    fc.assert(
      fc.property(angleParts, ([degrees, minutes, seconds]) => {
        const angle = `${degrees}°${minutes}'${seconds}"`;
        const expectedDegrees = degrees + minutes / 60 + seconds / 3600;

        expect(parseCoordinates(`${angle}S ${angle}E`)).toEqual({
          lat: expect.closeTo(-expectedDegrees, 6),
          lng: expect.closeTo(expectedDegrees, 6),
        });
      }),
    );
  });

  it.each([
    '91.0001, 5.1236',
    '152.0946, 5.1236',
    '52.0946, -180.0001',
    '96.65413 S, 139.68602 E',
    'S 68.74459 E 214.12023',
    `95°05'40"N 5°07'25"E`,
    `52°05'40"N 205°07'25"E`,
    `52°65'40"N 5°07'25"E`,
    `52°05'70"N 5°07'25"E`,
  ])('rejects the out-of-range value in %s', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it.each([
    '10115',
    '3511 12',
    '100-0001',
    '01.310-100',
    '12, 14',
    '12,14 16,18',
    '1 N 2 E',
    '52,0946',
    '12.05.2026',
  ])('rejects %j, which is not a point', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it.each(['-33.8568 N, 151.2153 E', '52.0946 N, 5.1236 N', '18.24S 22.45E'])(
    'rejects the ambiguous %j',
    (text) => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );

  it('rejects a geo URI that carries an address', () => {
    expect(parseCoordinates('geo:0.0,0.0?q=10+Downing+Street')).toBeNull();
  });
});
