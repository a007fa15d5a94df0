import { MINUTE_MS, SECOND_MS } from '../duration';
import type { Trigger } from '../trigger';
import { getWatchedZones, isLocationZone, type Zone } from '../zone';
import { detectMovement, getCheckIntervalMs, MAX_CHECK_INTERVAL_MS } from './checkInterval';
import { getHoldDeadline, isDue } from './session';
import type { AutomationState, RunContext, Session } from './state';

const MIN_WIFI_CHECK_INTERVAL_MS = 5 * MINUTE_MS;
/** Retries a failed write and detects what Android does not report, such as a granted permission. */
const MAX_RUN_INTERVAL_MS = 30 * MINUTE_MS;
/** Repeats a position check that a process death interrupted. */
const POSITION_RETRY_DELAY_MS = 30 * SECOND_MS;

const POSITION_CHECK_TRIGGERS: readonly Trigger['type'][] = [
  'appUpdate',
  'boot',
  'foreground',
  'locationSwitch',
  'serviceRestart',
  'zoneSaved',
];

export function schedulePositionCheck(
  state: AutomationState,
  context: RunContext,
): AutomationState {
  const { trigger, now } = context;
  const zones = getWatchedZones(context.zones, context.permissions).filter(isLocationZone);
  if (zones.length === 0 || !context.isLocationEnabled) {
    return { ...state, nextPositionCheckAt: null };
  }
  if (trigger.type === 'positionResult') {
    const lastMovement = detectMovement(state.lastMovement, trigger.position, zones, now);
    return {
      ...state,
      lastMovement,
      nextPositionCheckAt: now + getCheckIntervalMs(lastMovement, now),
    };
  }
  // A time further away than the longest interval means that the clock was set back.
  const isScheduled = (state.nextPositionCheckAt ?? Infinity) <= now + MAX_CHECK_INTERVAL_MS;
  if (!isScheduled || POSITION_CHECK_TRIGGERS.includes(trigger.type)) {
    return { ...state, nextPositionCheckAt: now };
  }
  const sinceWifiCheckMs = now - (state.lastWifiPositionCheckAt ?? -Infinity);
  if (trigger.type === 'wifi' && sinceWifiCheckMs >= MIN_WIFI_CHECK_INTERVAL_MS) {
    return { ...state, nextPositionCheckAt: now, lastWifiPositionCheckAt: now };
  }
  return state;
}

function listSessionDeadlines(
  sessions: readonly Session[],
  context: RunContext,
): (number | null)[] {
  return sessions.flatMap((session) => [
    session.nextExitCheckAt,
    getHoldDeadline(session, context),
  ]);
}

export function isPositionCheckDue(state: AutomationState, context: RunContext): boolean {
  if (state.pendingEnterIds.length > 0) return true;
  if (state.nextPositionCheckAt === null) return false;

  const locationSessions = state.sessions.filter((session) => isLocationZone(session.zone));
  const deadlines = [state.nextPositionCheckAt, ...listSessionDeadlines(locationSessions, context)];
  return deadlines.some((deadline) => isDue(deadline, context.now));
}

/** Returns whether there is a zone to watch or a mode to restore. */
export function isMonitoringRequired(state: AutomationState, zones: readonly Zone[]): boolean {
  return state.snapshot !== null || zones.some((zone) => zone.enabled);
}

/** Returns when the next run is needed if no other trigger arrives, or `null` if none is. */
export function getAlarmTime(state: AutomationState, context: RunContext): number | null {
  const { now } = context;
  if (!isMonitoringRequired(state, context.zones)) return null;

  const maxDelayMs = isPositionCheckDue(state, context)
    ? POSITION_RETRY_DELAY_MS
    : MAX_RUN_INTERVAL_MS;
  const sessionDeadlines = listSessionDeadlines(state.sessions, context);
  const futureDeadlines = [state.nextPositionCheckAt, ...sessionDeadlines]
    .filter((deadline) => deadline !== null)
    .filter((deadline) => deadline > now);
  return Math.min(now + maxDelayMs, ...futureDeadlines);
}
