import { convert } from 'geo-coordinates-parser';

import type { Coordinates } from '@/domain/geometry';

const DECIMAL_PLACES = 7;

/** Captures the pair in `geo:52.1,5.1;u=35` and in `geo:0,0?q=52.1,5.1(Label)`. */
const GEO_URI = /^geo:(?:.*[?&]q=)?(-?[\d.]+, ?-?[\d.]+)(?:[,;?&(].*)?$/i;

// A decimal comma requires three decimals, so that house numbers such as `12,14 16,18` do not match.
const SIGNED_DEGREES = String.raw`([+-]?\d{1,3}(?:\.\d+|,\d{3,}))°?`;
const SIGNED_PAIR = new RegExp(`^${SIGNED_DEGREES}[ ,;/]+${SIGNED_DEGREES}$`);

const DECIMALS = String.raw`[.,]\d{3,}°?`;
const MINUTES = String.raw`° ?[0-5]?\d(?:[.,]\d+'?|')`;
const MINUTES_AND_SECONDS = String.raw`° ?[0-5]?\d' ?[0-5]?\d(?:[.,]\d+)?"`;
const DEGREE_FRACTION = `(?:${DECIMALS}|${MINUTES}|${MINUTES_AND_SECONDS})`;
const LATITUDE = String.raw`[0-8]?\d${DEGREE_FRACTION}`;
const LONGITUDE = String.raw`(?:1[0-7]\d|0?\d?\d)${DEGREE_FRACTION}`;
const TRAILING_LETTERS = `${LATITUDE} ?[NS][ ,;/]*${LONGITUDE} ?[EW]`;
const LEADING_LETTERS = `[NS] ?${LATITUDE}[ ,;/]*[EW] ?${LONGITUDE}`;
const COMPASS_PAIR = new RegExp(`^(?:${TRAILING_LETTERS}|${LEADING_LETTERS})$`, 'i');

/** Returns the point that `text` denotes, or `null` if it is ambiguous, out of range or not a point. */
export function parseCoordinates(text: string): Coordinates | null {
  const pairText = normalizeNotation(text);
  const point = parseSignedPair(pairText) ?? parseCompassPair(pairText);
  return point && isValidPoint(point) ? point : null;
}

function normalizeNotation(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/''|”/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/^[ ([]+|[ )\]]+$/g, '')
    .replace(GEO_URI, '$1');
}

/** Does not use `convert`, which reads `52.09, 5.12` as degrees and minutes. */
function parseSignedPair(pairText: string): Coordinates | null {
  const [, latText, lngText] = SIGNED_PAIR.exec(pairText) ?? [];
  if (!latText || !lngText) return null;
  return { lat: Number(latText.replace(',', '.')), lng: Number(lngText.replace(',', '.')) };
}

function parseCompassPair(pairText: string): Coordinates | null {
  // `convert` guesses at ambiguous and out-of-range input: it reads `96.65413 S` as 9 degrees.
  if (!COMPASS_PAIR.test(pairText)) return null;
  try {
    const point = convert(truncateSeconds(pairText), DECIMAL_PLACES);
    return { lat: point.decimalLatitude, lng: point.decimalLongitude };
  } catch {
    // `convert` reports invalid input only by throwing.
    return null;
  }
}

/** `convert` accepts at most three decimals of a second, which resolve 3 cm. */
function truncateSeconds(pairText: string): string {
  return pairText.replace(/([.,]\d{3})\d+"/g, '$1"');
}

function isValidPoint({ lat, lng }: Coordinates): boolean {
  // A geo URI uses 0,0 to mean that it carries an address instead of a point.
  const isPlaceholder = lat === 0 && lng === 0;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && !isPlaceholder;
}
