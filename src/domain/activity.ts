import type { RingerMode } from './ringerMode';

export const MAX_EVENT_COUNT = 500;

export const EVENT_CAUSES = [
  'enter',
  'exit',
  'wifi_connect',
  'wifi_disconnect',
  'manual',
  'contact_override',
  'restore_skipped',
] as const;

export type EventCause = (typeof EVENT_CAUSES)[number];

export const EVENT_REASONS = [
  'zone_edited',
  'zone_disabled',
  'zone_deleted',
  'permission_lost',
  'hold_expired',
  'override_cleared',
] as const;

/** Refines the cause when the phone did not move, or when `manual` was not a choice of mode. */
export type EventReason = (typeof EVENT_REASONS)[number];

export type ActivityEvent = {
  id: string;
  at: number;
  zoneId: string | null;
  /** The zone's name at the time, which remains after the zone is deleted. */
  zoneName: string | null;
  fromMode: RingerMode;
  toMode: RingerMode;
  cause: EventCause;
  reason: EventReason | null;
};

/** `toMode` is `null` until the ringer has been read back, so an event never claims a failed switch. */
export type NewEvent = Omit<ActivityEvent, 'id' | 'toMode'> & { toMode: RingerMode | null };
