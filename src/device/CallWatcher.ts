import type { CallState } from '@/domain/deviceState';

/** Each change of the call state is delivered as a `call` trigger. */
export interface CallWatcher {
  /** Returns `idle` without the phone-state permission. */
  getState(): CallState;
  /** Plays the default ringtone until the call stops ringing, unless Android already plays one. */
  ensureRingtonePlaying(): void;
  /** Returns the upper-case ISO 3166-1 code of the SIM's country, else the locale's, else `null`. */
  getRegionCode(): string | null;
}
