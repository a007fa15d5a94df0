import { getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/examples.mobile.json';

import { normalizePhoneNumber } from './phoneNumber';

describe('normalizePhoneNumber', () => {
  it.each([
    ['international format', '+44 7400 123456'],
    ['national format', '07400 123456'],
    ['a 00 prefix and a trunk zero', '0044 (0)7400-123456'],
    ['direction marks', '\u202a+44 7400\u00a0123456\u202c'],
    ['Arabic-Indic digits', '٠٧٤٠٠ ١٢٣٤٥٦'],
    ['full-width digits', '＋４４７４００１２３４５６'],
    ['non-breaking hyphens', '07400‑123‑456'],
    ['a tel: URI', 'tel:+447400123456'],
    ['an extension', '07400 123456 ext. 12'],
  ])('reads %s', (_, text) => {
    expect(normalizePhoneNumber(text, 'GB')?.number).toBe('447400123456');
  });

  it.each(['US', null])('reads a 00 prefix in region %p', (regionCode) => {
    expect(normalizePhoneNumber('0044 (0)7400-123456', regionCode)?.number).toBe('447400123456');
  });

  it('keeps the digits of a short code', () => {
    expect(normalizePhoneNumber('111', 'GB')).toEqual({ number: '111', displayNumber: '111' });
  });

  it.each([
    '',
    '+',
    '12',
    '000',
    '+44 7400 12',
    'call me',
    'room 101',
    'a@example.com',
    '1'.repeat(18),
  ])('rejects "%s"', (text) => {
    expect(normalizePhoneNumber(text, 'GB')).toBeNull();
  });

  it('gives the national and E.164 forms of every mobile example the same digits', () => {
    const mismatchedRegions = getCountries().filter((region) => {
      const example = getExampleNumber(region, examples);
      const national = normalizePhoneNumber(example?.formatNational() ?? '', region);
      const international = normalizePhoneNumber(example?.number ?? '', region);
      return national === null || national.number !== international?.number;
    });

    expect(mismatchedRegions).toEqual([]);
  });
});
