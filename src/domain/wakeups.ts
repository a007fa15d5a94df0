import { DAY_MS, HOUR_MS, SECOND_MS } from './duration';

/** A geofence event and the position that verifies it, at most 15 s later, are one wake-up. */
const WAKEUP_DURATION_MS = 20 * SECOND_MS;

/** Returns `wakeupTimes` with `now` added and the times older than 24 h removed. */
export function addWakeup(wakeupTimes: readonly number[], now: number): number[] {
  const recentTimes = wakeupTimes.filter((time) => time <= now && now - time < DAY_MS);
  const isAlreadyAwake = recentTimes.some((time) => now - time < WAKEUP_DURATION_MS);
  return isAlreadyAwake ? recentTimes : [...recentTimes, now];
}

/** Returns 24 counts, oldest first. The last one covers the hour that ends at `now`. */
export function countWakeupsByHour(wakeupTimes: readonly number[], now: number): number[] {
  const agesInHours = wakeupTimes.map((time) => Math.floor((now - time) / HOUR_MS));
  const countsByAge = Array.from(
    { length: DAY_MS / HOUR_MS },
    (_, hourIndex) => agesInHours.filter((age) => age === hourIndex).length,
  );
  return countsByAge.reverse();
}
