import { z } from 'zod/v3';

import { parseRadiusM } from './radius';
import { RINGER_MODES, type RingerMode } from './ringerMode';
import { countCharacters, getNameKey } from './text';
import { createNameSchema } from './validation';
import {
  isLocationZone,
  MAX_LOCATION_ZONE_COUNT,
  MAX_RADIUS_M,
  MAX_SSID_LENGTH,
  MAX_ZONE_NAME_LENGTH,
  MIN_RADIUS_M,
  type Zone,
} from './zone';

/** `id` is set when an existing zone is edited. */
type CommonFields = { id?: string; name: string; mode: RingerMode; enabled: boolean };

type WifiFields = CommonFields & { type: 'wifi'; ssid: string };

/** A zone as the editor holds it: the centre may be missing and the radius may be typed text. */
export type ZoneInput =
  | WifiFields
  | (CommonFields & {
      type: 'location';
      lat: number | null;
      lng: number | null;
      radiusM: number | string;
    });

export type ValidZoneInput =
  WifiFields | (CommonFields & { type: 'location'; lat: number; lng: number; radiusM: number });

type ZoneSchemaContext = {
  /** Every stored zone except the one being edited. */
  otherZones: readonly Zone[];
  hasDndAccess: boolean;
};

export const ZONE_LIMIT_MESSAGE = `Android allows ${MAX_LOCATION_ZONE_COUNT} location zones. Delete one to add another.`;
const CENTER_MESSAGE = 'Choose where this zone is.';
const RADIUS_MESSAGE = `Choose between ${MIN_RADIUS_M} and ${MAX_RADIUS_M} m.`;

function createRangeSchema(min: number, max: number, message: string) {
  const rangeSchema = z.number({ message }).min(min, message).max(max, message);
  return z.number({ message }).nullable().pipe(rangeSchema);
}

const radiusSchema = z
  .union([z.number().transform(Math.round), z.string().transform(parseRadiusM)], {
    message: RADIUS_MESSAGE,
  })
  .pipe(createRangeSchema(MIN_RADIUS_M, MAX_RADIUS_M, RADIUS_MESSAGE));

const ssidSchema = z
  .string()
  .min(1, 'Enter the network name.')
  .refine(
    (ssid) => countCharacters(ssid) <= MAX_SSID_LENGTH,
    `Network names have ${MAX_SSID_LENGTH} characters or fewer.`,
  );

export function canAddLocationZone(zones: readonly Zone[]): boolean {
  return zones.filter(isLocationZone).length < MAX_LOCATION_ZONE_COUNT;
}

/** The editors and `saveZone` validate with this one schema. */
export function createZoneSchema({
  otherZones,
  hasDndAccess,
}: ZoneSchemaContext): z.ZodType<ValidZoneInput, z.ZodTypeDef, ZoneInput> {
  const usedNameKeys = new Set(otherZones.map((zone) => getNameKey(zone.name)));
  const commonFields = {
    id: z.string().optional(),
    name: createNameSchema(MAX_ZONE_NAME_LENGTH, 'Give this zone a name.').refine(
      (name) => !usedNameKeys.has(getNameKey(name)),
      'You already have a zone with this name.',
    ),
    mode: z
      .enum(RINGER_MODES)
      .refine(
        (mode) => mode !== 'silent' || hasDndAccess,
        'Silent needs Do Not Disturb access. Vibrate works without it.',
      ),
    enabled: z.boolean(),
  };

  return z.discriminatedUnion('type', [
    z.object({ ...commonFields, type: z.literal('wifi'), ssid: ssidSchema }),
    z.object({
      ...commonFields,
      type: z.literal('location').refine(() => canAddLocationZone(otherZones), ZONE_LIMIT_MESSAGE),
      lat: createRangeSchema(-90, 90, CENTER_MESSAGE),
      lng: createRangeSchema(-180, 180, CENTER_MESSAGE),
      radiusM: radiusSchema,
    }),
  ]);
}
