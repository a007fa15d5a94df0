import type { RingerMode, RingerState } from '@/domain/ringerMode';

export interface RingerControl {
  getMode(): RingerState;
  /**
   * Writes `mode` and resolves with the state read back afterwards. Its mode differs from `mode`
   * when Android refused the write (no DND access) or ignored it (an alert slider, for example).
   */
  setMode(mode: RingerMode): Promise<RingerState>;
  hasPolicyAccess(): boolean;
  openPolicySettings(): Promise<void>;
}
