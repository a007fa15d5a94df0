import type { RingerMode } from '@/domain/ringerMode';

import type { Action, ModelZone } from './scenario';
import { getStrictestMode, type World } from './World';

/** Predicts the mode from the `World` and the user's choices. It reads nothing from the app. */
export class RingerModel {
  /** Whether a quiet zone forbade Normal before, during and after the last action. */
  wasQuietThroughout = false;
  private activeZones: ModelZone[] = [];
  private restoreMode: RingerMode | null = null;
  private manualMode: RingerMode | null = null;
  private isRingingThrough = false;
  private isIncomingCallDismissed = false;
  private isMaskedByDnd = false;

  constructor(
    private readonly world: World,
    /** The mode underneath the user's DND. */
    private selectedMode: RingerMode,
  ) {}

  get expectedMode(): RingerMode {
    return this.isMaskedByDnd ? 'silent' : this.selectedMode;
  }

  /** Call after `World.applyAction`. */
  applyAction(action: Action): void {
    this.wasQuietThroughout = this.isQuiet();
    if (action.type === 'tapMode' || action.type === 'pressVolumeKeys') {
      this.chooseMode(action.mode, action.type === 'tapMode');
    }
    if (action.type === 'clearOverride') this.manualMode = null;
    if (action.type === 'startCall') this.isIncomingCallDismissed = false;

    // The network is known at once, and a position only after a request.
    const watchedZones = this.world.listWatchedZones();
    const wifiZones = watchedZones.filter((zone) => zone.type === 'wifi' && this.isActive(zone));
    const previousLocationZones = this.activeZones.filter(
      ({ type, name }) => type === 'location' && watchedZones.some((zone) => zone.name === name),
    );
    this.setActiveZones([...wifiZones, ...previousLocationZones]);
    this.setActiveZones(watchedZones.filter((zone) => this.isActive(zone)));
  }

  expireHeldZones(): void {
    this.setActiveZones([]);
  }

  private chooseMode(mode: RingerMode, isDashboardTap: boolean): void {
    if (mode === this.expectedMode) return;
    // Volume keys that end DND at the mode underneath it look the same as DND ending.
    const isChoice = isDashboardTap || (this.restoreMode !== null && mode !== this.selectedMode);
    this.selectedMode = mode;
    if (!isChoice) return;

    this.isRingingThrough = false;
    this.isIncomingCallDismissed = true;
    if (this.activeZones.length > 0) this.manualMode = mode;
    else this.restoreMode = null;
  }

  private findActiveZone(name: string): ModelZone | undefined {
    return this.activeZones.find((zone) => zone.name === name);
  }

  /** With location off, an active zone is held unless a disconnection or an edit rules it out. */
  private isActive(zone: ModelZone): boolean {
    if (this.world.isLocationEnabled) return this.world.isPhoneIn(zone);

    const heldZone = this.findActiveZone(zone.name);
    return zone.type === 'wifi'
      ? heldZone?.type === 'wifi' && heldZone.ssid === zone.ssid && this.world.ssid !== null
      : heldZone?.type === 'location' && Math.abs(heldZone.offsetM - zone.offsetM) <= zone.radiusM;
  }

  private setActiveZones(zones: ModelZone[]): void {
    const continuedCount = zones.filter((zone) => this.findActiveZone(zone.name)).length;
    const hasChanged = continuedCount < Math.max(zones.length, this.activeZones.length);
    if (!this.world.manualOverrideUntilExit && hasChanged) this.manualMode = null;
    if (this.manualMode !== null && continuedCount === 0) {
      this.restoreMode = this.manualMode;
      this.manualMode = null;
    }
    this.activeZones = zones;

    this.isMaskedByDnd = this.world.isUserDndEnabled;
    this.updateRingThrough();
    if (!this.isMaskedByDnd) this.switchMode();
    this.wasQuietThroughout &&= this.isQuiet();
  }

  private updateRingThrough(): void {
    const { call } = this.world;
    if (call.status === 'idle' || !this.world.hasPermission('phoneState')) {
      this.isRingingThrough = false;
      this.isIncomingCallDismissed = false;
    } else if (call.caller === 'important' && !this.isIncomingCallDismissed) {
      this.isRingingThrough ||= this.isQuiet() && !this.isMaskedByDnd;
    }
  }

  private switchMode(): void {
    const zoneMode = getStrictestMode(this.activeZones);
    this.restoreMode ??= this.selectedMode;
    const targetMode = this.isRingingThrough
      ? 'normal'
      : (this.manualMode ?? zoneMode ?? this.restoreMode);
    const isRefused = targetMode === 'silent' && !this.world.hasPermission('dndAccess');
    this.selectedMode = isRefused ? 'vibrate' : targetMode;
    if (zoneMode === undefined && !this.isRingingThrough) this.restoreMode = null;
  }

  private isQuiet(): boolean {
    const isInQuietZone = this.activeZones.some((zone) => zone.mode !== 'normal');
    return isInQuietZone && this.manualMode !== 'normal' && !this.isRingingThrough;
  }
}
