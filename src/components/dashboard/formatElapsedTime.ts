import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/duration';
import { formatCount } from '@/domain/text';

/** Returns "32 min", "1 h", "1 h 32 min" or "2 days", rounded down. */
export function formatElapsedTime(elapsedMs: number): string {
  if (elapsedMs >= DAY_MS) return formatCount(Math.floor(elapsedMs / DAY_MS), 'day');

  const hours = Math.floor(elapsedMs / HOUR_MS);
  const minutes = Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
