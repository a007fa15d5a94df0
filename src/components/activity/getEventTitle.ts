import type { ActivityEvent, EventReason } from '@/domain/activity';

const REASON_TITLES: Record<EventReason, (zoneName: string) => string> = {
  zone_edited: (zoneName) => `You edited ${zoneName}`,
  zone_disabled: (zoneName) => `You turned off ${zoneName}`,
  zone_deleted: (zoneName) => `You deleted ${zoneName}`,
  permission_lost: (zoneName) => `Paused ${zoneName} for a missing permission`,
  hold_expired: (zoneName) => `Could no longer detect ${zoneName}`,
  override_cleared: () => 'You resumed automatic switching',
};

/** Returns whether `event` starts the session that replaces the one ended by an edit. */
export function isSessionRestart({
  cause,
  reason,
}: Pick<ActivityEvent, 'cause' | 'reason'>): boolean {
  return reason === 'zone_edited' && (cause === 'enter' || cause === 'wifi_connect');
}

/** Returns the cause in the user's words. An event with a `reason` never says that they moved. */
export function getEventTitle(
  event: Pick<ActivityEvent, 'cause' | 'reason' | 'zoneName' | 'toMode'>,
): string {
  const zoneName = event.zoneName ?? 'a zone';
  const reasonTitle = event.reason && REASON_TITLES[event.reason](zoneName);

  switch (event.cause) {
    case 'enter':
      return isSessionRestart(event) ? `Still at ${zoneName}` : `Arrived at ${zoneName}`;
    case 'wifi_connect':
      return isSessionRestart(event)
        ? `Still connected to ${zoneName}`
        : `Connected to ${zoneName}`;
    case 'exit':
      return reasonTitle ?? `Left ${zoneName}`;
    case 'wifi_disconnect':
      return reasonTitle ?? `Disconnected from ${zoneName}`;
    case 'restore_skipped':
      return `${reasonTitle ?? `Left ${zoneName}`}, kept your choice`;
    case 'manual':
      return reasonTitle ?? 'You changed the mode';
    case 'contact_override':
      return event.toMode === 'normal'
        ? 'Important call rang through'
        : 'Important call couldn’t ring';
  }
}
