import type { Device } from '@/device/Device';
import type { CallState } from '@/domain/deviceState';
import { MINUTE_MS, SECOND_MS } from '@/domain/duration';
import type { Position } from '@/domain/geometry';
import type { PermissionKey } from '@/domain/permissions';
import type { RingerMode } from '@/domain/ringerMode';
import type { GeofenceEvent } from '@/domain/trigger';
import { createServices, type Services } from '@/services/createServices';
import type { Database } from '@/storage/database';

import { FakeAddressSearch } from './FakeAddressSearch';
import { FakeBackgroundMonitor } from './FakeBackgroundMonitor';
import { FakeCallWatcher, IDLE_CALL } from './FakeCallWatcher';
import { FakeClock } from './FakeClock';
import { FakeContactPicker } from './FakeContactPicker';
import { FakeLocationWatcher } from './FakeLocationWatcher';
import { FakeMailComposer } from './FakeMailComposer';
import { FakePermissionControl } from './FakePermissionControl';
import { FakeProcess } from './FakeProcess';
import { FakeRingerControl } from './FakeRingerControl';
import { FakeSystemInfo } from './FakeSystemInfo';
import { FakeWifiWatcher } from './FakeWifiWatcher';

export const GEOFENCER_INTERVAL_MS = 2 * MINUTE_MS;
const RINGER_BROADCAST_DELAY_MS = SECOND_MS;

/** A simulated phone that runs the real services. Each action resolves after the runs it triggers. */
export class FakeDevice implements Device {
  readonly clock = new FakeClock(0);
  readonly system = new FakeSystemInfo(this.clock);
  readonly permissions = new FakePermissionControl();
  readonly location = new FakeLocationWatcher(this.permissions);
  readonly calls = new FakeCallWatcher(this.permissions);
  readonly contactPicker = new FakeContactPicker();
  readonly mailComposer = new FakeMailComposer();
  readonly addressSearch = new FakeAddressSearch();
  readonly wifi = new FakeWifiWatcher(
    () => this.location.isSwitchedOn && this.permissions.statuses.foregroundLocation,
  );
  readonly monitor = new FakeBackgroundMonitor(this.clock, () =>
    this.process.wakeApp({ type: 'alarm' }),
  );
  readonly ringer = new FakeRingerControl({
    permissions: this.permissions,
    canAppWrite: () => this.process.isAppVisible || this.monitor.isServiceRunning(),
    onAppWrite: () => this.scheduleRingerBroadcast(),
  });
  readonly process: FakeProcess;
  /** Decides for each geofence event whether Android delivers it. */
  shouldDeliverEvent: (event: GeofenceEvent) => boolean = () => true;

  constructor(database: Database, startTimeMs: number) {
    this.process = new FakeProcess(() => createServices({ database, device: this }), this.monitor);
    this.clock.now = startTimeMs;
    this.scheduleGeofencer();
  }

  get ringerMode(): RingerMode {
    return this.ringer.getMode().mode;
  }

  get ringerWrites(): RingerMode[] {
    return this.ringer.writes;
  }

  get isDndEnabled(): boolean {
    return this.ringer.isDndEnabled;
  }

  /** Makes the app visible, starting its process if it is dead. */
  openApp(): Services {
    this.process.isAppVisible = true;
    return this.process.getServices();
  }

  /** The app learns of the move from the geofencer, up to 2 min later. `null` means no fix. */
  async setPosition(position: Position | null): Promise<void> {
    this.location.position = position;
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.process.restartService();
    await this.clock.advanceTime(durationMs);
  }

  connectWifi(...ssids: string[]): Promise<void> {
    this.wifi.ssids = ssids;
    return this.process.sendBroadcast({ type: 'wifi' });
  }

  disconnectWifi(): Promise<void> {
    return this.connectWifi();
  }

  /** `number` is `null` for a hidden caller. During an answered call, this is call waiting. */
  startCall(number: string | null): Promise<void> {
    const isInCall = ['offhook', 'waiting'].includes(this.calls.state.status);
    return this.setCallState({ status: isInCall ? 'waiting' : 'ringing', number });
  }

  answerCall(): Promise<void> {
    return this.setCallState({ status: 'offhook', number: null });
  }

  endCall(): Promise<void> {
    return this.setCallState(IDLE_CALL);
  }

  /** Uses the volume keys. Silent chosen this way leaves DND off. */
  setRingerMode(mode: RingerMode): Promise<void> {
    this.ringer.selectMode(mode);
    if (mode !== 'normal') this.calls.isRingtonePlaying = false;
    return this.process.sendBroadcast({ type: 'ringer' });
  }

  setDndEnabled(isEnabled: boolean): Promise<void> {
    this.ringer.isDndEnabled = isEnabled;
    return this.process.sendBroadcast({ type: 'ringer' });
  }

  setLocationEnabled(isEnabled: boolean): Promise<void> {
    this.location.isSwitchedOn = isEnabled;
    if (!isEnabled) this.location.geofences = [];
    return this.process.sendBroadcast({ type: 'locationSwitch' });
  }

  /** Changes a permission and runs the app, as the return from the system settings does. */
  setPermission(key: PermissionKey, isGranted: boolean): Promise<void> {
    this.permissions.setStatus(key, isGranted);
    return this.process.sendBroadcast({ type: 'permissionChange' });
  }

  async setGeofenceDeliveryEnabled(isEnabled: boolean): Promise<void> {
    this.shouldDeliverEvent = () => isEnabled;
  }

  /** Delivers the events for the current position, without waiting for the geofencer's interval. */
  runGeofencer(): Promise<void> {
    const events = this.location.detectGeofenceEvents();
    return this.deliverGeofenceEvents(events.filter((event) => this.shouldDeliverEvent(event)));
  }

  /** Delivers `events` concurrently, as Android does. */
  async deliverGeofenceEvents(events: readonly GeofenceEvent[]): Promise<void> {
    const runs = events.map((event) => this.process.wakeApp(event));
    // If one run rejects, the others must not continue into the next action.
    await Promise.allSettled(runs);
    await Promise.all(runs);
  }

  /** Android restarts the service after the next broadcast or when time next advances. */
  async killProcess({ shouldRestartService = true } = {}): Promise<void> {
    this.process.kill(shouldRestartService);
  }

  async shutDownDevice(): Promise<void> {
    this.forceStopApp();
    this.process.isPoweredOn = false;
    await this.endCall();
  }

  async bootDevice(): Promise<void> {
    await this.shutDownDevice();
    this.process.isPoweredOn = true;
    await this.process.wakeApp({ type: 'boot' });
  }

  updateApp(): Promise<void> {
    this.forceStopApp();
    return this.process.wakeApp({ type: 'appUpdate' });
  }

  /** Removes the process, the alarm and the geofences. */
  forceStopApp(): void {
    this.process.kill(false);
    this.monitor.setAlarm(null);
    this.location.geofences = [];
  }

  private setCallState(state: CallState): Promise<void> {
    this.calls.state = state;
    this.calls.isRingtonePlaying = state.status === 'ringing' && this.ringerMode === 'normal';
    return this.process.sendBroadcast({ type: 'call' });
  }

  private scheduleRingerBroadcast(): void {
    this.clock.setTimer('ringerBroadcast', this.clock.now + RINGER_BROADCAST_DELAY_MS, () =>
      this.process.sendBroadcast({ type: 'ringer' }),
    );
  }

  private scheduleGeofencer(): void {
    this.clock.setTimer('geofencer', this.clock.now + GEOFENCER_INTERVAL_MS, () => {
      this.scheduleGeofencer();
      return this.runGeofencer();
    });
  }
}
