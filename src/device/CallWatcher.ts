import type { CallState } from '@/domain/deviceState';

/**
 * A change of the call status or number is delivered as a `call` trigger, but only between
 * `BackgroundMonitor.startService` and `stopService`. In that period it also arrives after a process
 * death or a refused start. A ringing call can be reported without its number first.
 */
export interface CallWatcher {
  /** Returns `idle` without the phone-state permission. */
  getState(): CallState;
  /** Plays the default ringtone until the call stops ringing, unless Android already plays one. */
  ensureRingtonePlaying(): void;
  /** Returns the upper-case ISO 3166-1 code of the SIM's country, else the locale's, else `null`. */
  getRegionCode(): string | null;
}
