import type { RingerControl } from '@/device/RingerControl';
import { DND_FILTER_OFF, type RingerMode, type RingerState } from '@/domain/ringerMode';

import type { FakePermissionControl } from './FakePermissionControl';

const DND_FILTER_PRIORITY = 2;

type RingerEnvironment = {
  permissions: FakePermissionControl;
  /** Android 17 ignores a write unless the app is visible or runs a foreground service. */
  canAppWrite: () => boolean;
  onAppWrite: () => void;
};

export class FakeRingerControl implements RingerControl {
  /** The mode underneath DND. */
  selectedMode: RingerMode = 'normal';
  isDndEnabled = false;
  /** Simulates an alert slider that overrides the app. */
  isIgnoringWrites = false;
  /** Without a vibrator, Android turns a Vibrate write into Silent. */
  hasVibrator = true;
  /** Some phones turn DND on only after the read-back of a Silent write, or never. */
  enablesDndWithSilent = true;
  /** The modes that the app wrote, in order, including refused and ignored ones. */
  readonly writes: RingerMode[] = [];

  constructor(private readonly environment: RingerEnvironment) {}

  /** Normal and Vibrate turn DND off, whoever turned it on. */
  selectMode(mode: RingerMode): void {
    this.selectedMode = mode;
    if (mode !== 'silent') this.isDndEnabled = false;
  }

  getMode(): RingerState {
    return this.isDndEnabled
      ? { mode: 'silent', dndFilter: DND_FILTER_PRIORITY }
      : { mode: this.selectedMode, dndFilter: DND_FILTER_OFF };
  }

  async setMode(requestedMode: RingerMode): Promise<RingerState> {
    this.writes.push(requestedMode);
    const mode = requestedMode === 'vibrate' && !this.hasVibrator ? 'silent' : requestedMode;
    const previousMode = this.getMode().mode;
    const entersOrLeavesSilent = (mode === 'silent') !== (previousMode === 'silent');
    const isRefused = entersOrLeavesSilent && !this.hasPolicyAccess();
    if (isRefused || this.isIgnoringWrites || !this.environment.canAppWrite()) {
      return this.getMode();
    }

    this.selectMode(mode);
    if (mode === 'silent' && this.enablesDndWithSilent) this.isDndEnabled = true;
    if (mode !== previousMode) this.environment.onAppWrite();
    return this.getMode();
  }

  hasPolicyAccess(): boolean {
    return this.environment.permissions.statuses.dndAccess;
  }

  openPolicySettings(): Promise<void> {
    return this.environment.permissions.requestPermission('dndAccess');
  }
}
