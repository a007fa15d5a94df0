import { type SQL, sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  real,
  type SQLiteColumn,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { EVENT_CAUSES, EVENT_REASONS } from '@/domain/activity';
import type { Movement } from '@/domain/automation/checkInterval';
import { RING_THROUGH_STATES } from '@/domain/automation/state';
import { RINGER_MODES } from '@/domain/ringerMode';
import {
  MAX_RADIUS_M,
  MAX_SSID_LENGTH,
  MAX_ZONE_NAME_LENGTH,
  MIN_RADIUS_M,
  type Zone,
} from '@/domain/zone';

// Times are milliseconds since the Unix epoch. After a change, run `npm run build:migrations`.

export const SINGLE_ROW_ID = 1;

function isOneOf(column: SQLiteColumn): SQL {
  return sql`${column} in ${column.enumValues}`.inlineParams();
}

function isBetween(value: SQLiteColumn | SQL, min: number, max: number): SQL {
  return sql`${value} is not null and ${value} between ${min} and ${max}`.inlineParams();
}

function isSingleRow(idColumn: SQLiteColumn): SQL {
  return sql`${idColumn} = ${SINGLE_ROW_ID}`.inlineParams();
}

export const zones = sqliteTable(
  'zones',
  {
    id: text().primaryKey(),
    type: text({ enum: ['location', 'wifi'] }).notNull(),
    name: text().notNull(),
    // SQLite's NOCASE folds ASCII only, so uniqueness uses a key computed by `getNameKey`.
    nameKey: text().notNull().unique(),
    mode: text({ enum: RINGER_MODES }).notNull(),
    enabled: integer({ mode: 'boolean' }).notNull(),
    lat: real(),
    lng: real(),
    radiusM: integer(),
    ssid: text(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [
    check('zones_type', isOneOf(table.type)),
    check('zones_mode', isOneOf(table.mode)),
    check('zones_name', isBetween(sql`length(${table.name})`, 1, MAX_ZONE_NAME_LENGTH)),
    check('zones_lat', sql`${table.type} = 'wifi' or ${isBetween(table.lat, -90, 90)}`),
    check('zones_lng', sql`${table.type} = 'wifi' or ${isBetween(table.lng, -180, 180)}`),
    check(
      'zones_radius',
      sql`${table.type} = 'wifi' or ${isBetween(table.radiusM, MIN_RADIUS_M, MAX_RADIUS_M)}`,
    ),
    check(
      'zones_ssid',
      sql`${table.type} = 'location' or ${isBetween(sql`length(${table.ssid})`, 1, MAX_SSID_LENGTH)}`,
    ),
  ],
);

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    // Not a foreign key: the session of a deleted zone must remain until a run has ended it.
    zoneId: text().notNull(),
    zone: text({ mode: 'json' }).$type<Zone>().notNull(),
    state: text({ enum: ['active', 'ended'] }).notNull(),
    startedAt: integer().notNull(),
    endedAt: integer(),
    lastConfirmedAt: integer().notNull(),
    nextExitCheckAt: integer(),
    exitCheckCount: integer().notNull(),
    isUnconfirmedSinceBoot: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    uniqueIndex('sessions_active_zone')
      .on(table.zoneId)
      .where(sql`${table.endedAt} is null`),
    check('sessions_state', isOneOf(table.state)),
    check('sessions_ended_at', sql`(${table.state} = 'active') = (${table.endedAt} is null)`),
  ],
);

export const restoreSnapshot = sqliteTable(
  'restore_snapshot',
  {
    id: integer().primaryKey(),
    savedMode: text({ enum: RINGER_MODES }).notNull(),
    savedDndFilter: integer().notNull(),
    savedAt: integer().notNull(),
    owner: text({ enum: ['automation'] })
      .notNull()
      .default('automation'),
  },
  (table) => [
    check('restore_snapshot_id', isSingleRow(table.id)),
    check('restore_snapshot_mode', isOneOf(table.savedMode)),
  ],
);

export const automationState = sqliteTable(
  'automation_state',
  {
    id: integer().primaryKey(),
    manualMode: text({ enum: RINGER_MODES }),
    observedMode: text({ enum: RINGER_MODES }),
    pendingMode: text({ enum: RINGER_MODES }),
    failedMode: text({ enum: RINGER_MODES }),
    isDndOwnedByApp: integer({ mode: 'boolean' }).notNull().default(false),
    ringThroughState: text({ enum: RING_THROUGH_STATES }).notNull().default('idle'),
    pendingEnterIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    nextPositionCheckAt: integer(),
    lastWifiPositionCheckAt: integer(),
    lastMovement: text({ mode: 'json' }).$type<Movement>(),
    /** `null` when Android may have dropped the geofences. */
    registeredGeofenceIds: text({ mode: 'json' }).$type<string[]>().default([]),
  },
  (table) => [
    check('automation_state_id', isSingleRow(table.id)),
    check('automation_state_manual_mode', isOneOf(table.manualMode)),
    check('automation_state_pending_mode', isOneOf(table.pendingMode)),
    check('automation_state_ring_through', isOneOf(table.ringThroughState)),
  ],
);

export const importantContacts = sqliteTable(
  'important_contacts',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    number: text().notNull(),
    displayNumber: text().notNull(),
    matchKey: text().notNull().unique(),
    createdAt: integer().notNull(),
  },
  (table) => [
    check('important_contacts_name', sql`${table.name} <> ''`),
    check(
      'important_contacts_number',
      sql`${table.number} <> '' and ${table.number} not glob '*[^0-9]*'`,
    ),
  ],
);

export const activityEvents = sqliteTable(
  'activity_events',
  {
    // Orders events that have the same time, or that follow a change of the clock.
    sequence: integer().primaryKey(),
    id: text().notNull(),
    at: integer().notNull(),
    zoneId: text(),
    zoneName: text(),
    fromMode: text({ enum: RINGER_MODES }).notNull(),
    toMode: text({ enum: RINGER_MODES }),
    cause: text({ enum: EVENT_CAUSES }).notNull(),
    reason: text({ enum: EVENT_REASONS }),
  },
  (table) => [
    index('activity_events_pending')
      .on(table.toMode)
      .where(sql`${table.toMode} is null`),
    check('activity_events_from_mode', isOneOf(table.fromMode)),
    check('activity_events_to_mode', isOneOf(table.toMode)),
    check('activity_events_cause', isOneOf(table.cause)),
  ],
);

export const settings = sqliteTable(
  'settings',
  {
    id: integer().primaryKey(),
    onboardingDone: integer({ mode: 'boolean' }).notNull().default(false),
    manualOverrideUntilExit: integer({ mode: 'boolean' }).notNull().default(true),
    lastWakeups: text({ mode: 'json' }).$type<number[]>().notNull().default([]),
  },
  (table) => [check('settings_id', isSingleRow(table.id))],
);
