import type { z } from 'zod/v3';

import { parseRadiusM } from './radius';
import { DEFAULT_RADIUS_M, MAX_RADIUS_M, MIN_RADIUS_M, type Zone } from './zone';
import { ZONE_LIMIT_MESSAGE, type ZoneInput } from './zoneSchema';

type FieldHint = { field: string; invalidHint: string; emptyHint?: string };

/** In the order of the fields on the screen. */
const FIELD_HINTS: FieldHint[] = [
  { field: 'type', invalidHint: ZONE_LIMIT_MESSAGE },
  { field: 'lat', invalidHint: 'To save, choose where this zone is.' },
  { field: 'lng', invalidHint: 'To save, choose where this zone is.' },
  { field: 'radiusM', invalidHint: 'To save, correct the radius.' },
  {
    field: 'ssid',
    invalidHint: 'To save, shorten the network name.',
    emptyHint: 'To save, choose a network.',
  },
  { field: 'name', invalidHint: 'To save, change the name.', emptyHint: 'To save, add a name.' },
  { field: 'mode', invalidHint: 'To save, allow Silent or choose Vibrate.' },
];

/** Returns what to do about the first invalid field of `values`, or `null` if there is none. */
export function getSaveHint(schema: z.ZodType, values: Record<string, unknown>): string | null {
  const issues = schema.safeParse(values).error?.issues ?? [];

  for (const { field, invalidHint, emptyHint = invalidHint } of FIELD_HINTS) {
    const isInvalid = issues.some(({ path }) => path[0] === field);
    if (isInvalid) return String(values[field]).trim() === '' ? emptyHint : invalidHint;
  }
  return null;
}

export function getNewZoneValues(type: Zone['type'], hasDndAccess: boolean): ZoneInput {
  const mode = hasDndAccess ? 'silent' : 'vibrate';
  const commonValues = { name: '', mode, enabled: true } as const;

  if (type === 'wifi') return { ...commonValues, type, ssid: '' };
  return { ...commonValues, type, lat: null, lng: null, radiusM: String(DEFAULT_RADIUS_M) };
}

export function getZoneValues({ createdAt, updatedAt, ...values }: Zone): ZoneInput {
  return values.type === 'wifi' ? values : { ...values, radiusM: String(values.radiusM) };
}

/** Returns the allowed radius that the slider and the circle show for `radiusText`. */
export function getDisplayedRadiusM(radiusText: string): number {
  const radiusM = parseRadiusM(radiusText) ?? MIN_RADIUS_M;
  return Math.min(Math.max(radiusM, MIN_RADIUS_M), MAX_RADIUS_M);
}
