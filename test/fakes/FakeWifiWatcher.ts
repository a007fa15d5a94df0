import type { WifiWatcher } from '@/device/WifiWatcher';
import type { WifiState } from '@/domain/deviceState';

export class FakeWifiWatcher implements WifiWatcher {
  ssids: string[] = [];
  /** Simulates Android withholding the SSID although location is available. */
  isSsidRedacted = false;

  constructor(private readonly hasLocationAccess: () => boolean) {}

  getState(): WifiState {
    if (this.ssids.length === 0) return { status: 'disconnected' };
    if (this.isSsidRedacted || !this.hasLocationAccess()) return { status: 'unreadable' };
    return { status: 'connected', ssids: this.ssids };
  }
}
