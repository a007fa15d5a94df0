CREATE TABLE `activity_events` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`at` integer NOT NULL,
	`zoneId` text,
	`zoneName` text,
	`fromMode` text NOT NULL,
	`toMode` text,
	`cause` text NOT NULL,
	`reason` text,
	CONSTRAINT "activity_events_from_mode" CHECK("activity_events"."fromMode" in ('normal', 'vibrate', 'silent')),
	CONSTRAINT "activity_events_to_mode" CHECK("activity_events"."toMode" in ('normal', 'vibrate', 'silent')),
	CONSTRAINT "activity_events_cause" CHECK("activity_events"."cause" in ('enter', 'exit', 'wifi_connect', 'wifi_disconnect', 'manual', 'contact_override', 'restore_skipped'))
);
--> statement-breakpoint
CREATE INDEX `activity_events_pending` ON `activity_events` (`toMode`) WHERE "activity_events"."toMode" is null;--> statement-breakpoint
CREATE TABLE `automation_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`manualMode` text,
	`observedMode` text,
	`pendingMode` text,
	`failedMode` text,
	`isDndOwnedByApp` integer DEFAULT false NOT NULL,
	`ringThroughState` text DEFAULT 'idle' NOT NULL,
	`pendingEnterIds` text DEFAULT '[]' NOT NULL,
	`nextPositionCheckAt` integer,
	`lastWifiPositionCheckAt` integer,
	`lastMovement` text,
	`registeredGeofenceIds` text DEFAULT '[]',
	CONSTRAINT "automation_state_id" CHECK("automation_state"."id" = 1),
	CONSTRAINT "automation_state_manual_mode" CHECK("automation_state"."manualMode" in ('normal', 'vibrate', 'silent')),
	CONSTRAINT "automation_state_pending_mode" CHECK("automation_state"."pendingMode" in ('normal', 'vibrate', 'silent')),
	CONSTRAINT "automation_state_ring_through" CHECK("automation_state"."ringThroughState" in ('idle', 'active', 'dismissed'))
);
--> statement-breakpoint
CREATE TABLE `important_contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`number` text NOT NULL,
	`displayNumber` text NOT NULL,
	`matchKey` text NOT NULL,
	`createdAt` integer NOT NULL,
	CONSTRAINT "important_contacts_name" CHECK("important_contacts"."name" <> ''),
	CONSTRAINT "important_contacts_number" CHECK("important_contacts"."number" <> '' and "important_contacts"."number" not glob '*[^0-9]*')
);
--> statement-breakpoint
CREATE UNIQUE INDEX `important_contacts_matchKey_unique` ON `important_contacts` (`matchKey`);--> statement-breakpoint
CREATE TABLE `restore_snapshot` (
	`id` integer PRIMARY KEY NOT NULL,
	`savedMode` text NOT NULL,
	`savedDndFilter` integer NOT NULL,
	`savedAt` integer NOT NULL,
	`owner` text DEFAULT 'automation' NOT NULL,
	CONSTRAINT "restore_snapshot_id" CHECK("restore_snapshot"."id" = 1),
	CONSTRAINT "restore_snapshot_mode" CHECK("restore_snapshot"."savedMode" in ('normal', 'vibrate', 'silent'))
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`zoneId` text NOT NULL,
	`zone` text NOT NULL,
	`state` text NOT NULL,
	`startedAt` integer NOT NULL,
	`endedAt` integer,
	`lastConfirmedAt` integer NOT NULL,
	`nextExitCheckAt` integer,
	`exitCheckCount` integer NOT NULL,
	`isUnconfirmedSinceBoot` integer NOT NULL,
	CONSTRAINT "sessions_state" CHECK("sessions"."state" in ('active', 'ended')),
	CONSTRAINT "sessions_ended_at" CHECK(("sessions"."state" = 'active') = ("sessions"."endedAt" is null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_active_zone` ON `sessions` (`zoneId`) WHERE "sessions"."endedAt" is null;--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`onboardingDone` integer DEFAULT false NOT NULL,
	`manualOverrideUntilExit` integer DEFAULT true NOT NULL,
	`lastWakeups` text DEFAULT '[]' NOT NULL,
	CONSTRAINT "settings_id" CHECK("settings"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE `zones` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`name` text NOT NULL,
	`nameKey` text NOT NULL,
	`mode` text NOT NULL,
	`enabled` integer NOT NULL,
	`lat` real,
	`lng` real,
	`radiusM` integer,
	`ssid` text,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	CONSTRAINT "zones_type" CHECK("zones"."type" in ('location', 'wifi')),
	CONSTRAINT "zones_mode" CHECK("zones"."mode" in ('normal', 'vibrate', 'silent')),
	CONSTRAINT "zones_name" CHECK(length("zones"."name") is not null and length("zones"."name") between 1 and 40),
	CONSTRAINT "zones_lat" CHECK("zones"."type" = 'wifi' or "zones"."lat" is not null and "zones"."lat" between -90 and 90),
	CONSTRAINT "zones_lng" CHECK("zones"."type" = 'wifi' or "zones"."lng" is not null and "zones"."lng" between -180 and 180),
	CONSTRAINT "zones_radius" CHECK("zones"."type" = 'wifi' or "zones"."radiusM" is not null and "zones"."radiusM" between 100 and 2000),
	CONSTRAINT "zones_ssid" CHECK("zones"."type" = 'location' or length("zones"."ssid") is not null and length("zones"."ssid") between 1 and 32)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `zones_nameKey_unique` ON `zones` (`nameKey`);