import type { WifiState } from '@/domain/deviceState';

/** Each change of the Wi-Fi state is delivered as a `wifi` trigger. */
export interface WifiWatcher {
  getState(): WifiState;
}
