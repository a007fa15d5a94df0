import type { FakeDevice } from '@test/fakes/FakeDevice';
import type { SystemScreen } from '@test/fakes/FakePermissionControl';

import type { ContactPickResult } from '@/device/ContactPicker';
import type { MailDraft } from '@/device/MailComposer';
import { getPresence, type Position } from '@/domain/geometry';
import { isLocationZone, type Zone } from '@/domain/zone';
import type { Services } from '@/services/createServices';

import { createPosition, DESK_POSITION } from '../sampleData';
import { createPhone, type Phone, type PhoneOptions } from './createPhone';
import { findPositionOutside, leaveWifi, movePhone } from './movement';

/** A condition under which the app shows a notice, a loading state or an error state. */
export type AppFault = 'ios' | 'databaseError' | 'unexpectedError' | 'readError' | 'slowRead';

/** System UI that the app has opened and is waiting for. */
type SystemRequest =
  | { type: 'settings'; screen: SystemScreen; close: () => void }
  | { type: 'contactPicker'; close: (result: ContactPickResult) => void }
  | { type: 'mailComposer'; draft: MailDraft; close: () => void };

declare global {
  interface Window {
    /** The wide layout's panel and the browser tests reach the simulator through this. */
    simulator?: Simulator;
  }
}

/** The observable state of the preview: a simulated phone and what its display shows. */
export class Simulator {
  appFault: AppFault | null = null;
  launchCount = 0;
  systemRequest: SystemRequest | null = null;
  /** Whether simulated time follows real time. */
  isClockRunning = true;
  private positionWithoutFix = DESK_POSITION;
  private resumePositionRequests: (() => void) | null = null;
  private unsubscribeFromServices = () => {};
  private revision = 0;
  private readonly listeners = new Set<() => void>();

  constructor(public phone: Phone) {
    this.connectSystemUi();
    this.launchApp();
  }

  get device(): FakeDevice {
    return this.phone.device;
  }

  get services(): Services {
    return this.device.process.getServices();
  }

  get hasFix(): boolean {
    return this.device.location.position !== null;
  }

  /** Where the phone physically is, with or without a fix. */
  private get position(): Position {
    return this.device.location.position ?? this.positionWithoutFix;
  }

  get isFixSlow(): boolean {
    return this.resumePositionRequests !== null;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly getRevision = (): number => this.revision;

  readonly notifyChange = (): void => {
    this.revision += 1;
    this.listeners.forEach((listener) => listener());
  };

  /** Runs `action`, and notifies of its immediate effect as well as its final one. */
  async runAction(action: () => unknown): Promise<void> {
    const completion = action();
    this.notifyChange();
    await completion;
    this.notifyChange();
  }

  /** For a setting without a broadcast: an open app reads it on the return from system settings. */
  changeSetting(change: () => void): Promise<void> {
    return this.runAction(async () => {
      change();
      const { process } = this.device;
      if (process.isAppVisible) await process.wakeApp({ type: 'foreground' });
    });
  }

  /** Replaces the phone and all its data. */
  async resetPhone(options?: PhoneOptions): Promise<void> {
    this.setFixSlow(false);
    this.phone = await createPhone(options);
    this.appFault = null;
    this.connectSystemUi();
    this.launchApp();
  }

  launchApp(): void {
    this.unsubscribeFromServices();
    this.unsubscribeFromServices = this.device.openApp().subscribe(this.notifyChange);
    // The navigator would otherwise treat the previous launch's URL as a deep link.
    if (this.launchCount > 0) history.replaceState(null, '', '/');
    this.launchCount += 1;
    this.systemRequest = null;
    this.notifyChange();
  }

  /** A fault restarts the app. `null` does not, so that "Try again" is what recovers it. */
  setAppFault(fault: AppFault | null): void {
    // A pending read never settles, so only a restart ends it.
    const shouldRestart = fault !== null || this.appFault === 'slowRead';
    this.appFault = fault;
    if (shouldRestart) this.launchApp();
    else this.notifyChange();
  }

  setFixAvailable(isAvailable: boolean): Promise<void> {
    this.positionWithoutFix = this.position;
    return this.runAction(() => movePhone(this.device, isAvailable ? this.position : null));
  }

  /** While `isSlow`, position requests stay pending. */
  setFixSlow(isSlow: boolean): void {
    this.resumePositionRequests?.();
    this.resumePositionRequests = isSlow ? this.device.location.suspendRequests() : null;
    this.notifyChange();
  }

  /** Returns whether the phone is physically in `zone`, whatever the app has detected. */
  isInZone(zone: Zone): boolean {
    if (zone.type === 'wifi') return this.device.wifi.ssids.includes(zone.ssid);
    return getPresence(zone, this.position) === 'inside';
  }

  /** Walks into a location zone, or connects to the network of a Wi-Fi zone. */
  enterZone(zoneName: string): Promise<void> {
    const zone = this.getZone(zoneName);
    if (zone.type === 'wifi') return this.runAction(() => this.device.connectWifi(zone.ssid));
    return this.walkTo(createPosition(zone));
  }

  /** Walks out of a location zone without entering another, or disconnects from a Wi-Fi zone. */
  leaveZone(zoneName: string): Promise<void> {
    const zone = this.getZone(zoneName);
    if (zone.type === 'wifi') return this.runAction(() => leaveWifi(this.device));

    const locationZones = this.services.zones.listZones().filter(isLocationZone);
    const avoidedZones = locationZones.filter((other) => other === zone || !this.isInZone(other));
    return this.walkTo(findPositionOutside(this.position, avoidedZones));
  }

  private getZone(zoneName: string): Zone {
    const zone = this.services.zones.listZones().find(({ name }) => name === zoneName);
    if (!zone) throw new Error(`No zone has name ${zoneName}`);
    return zone;
  }

  private walkTo(position: Position): Promise<void> {
    this.positionWithoutFix = position;
    return this.runAction(() => movePhone(this.device, this.hasFix ? position : null));
  }

  private connectSystemUi(): void {
    const { permissions, contactPicker, mailComposer } = this.device;
    permissions.respondToScreen = (screen) =>
      this.openSystemUi<void>((close) => ({ type: 'settings', screen, close }));
    contactPicker.respondToPicker = () =>
      this.openSystemUi<ContactPickResult>((close) => ({ type: 'contactPicker', close }));
    mailComposer.respondToDraft = (draft) =>
      this.openSystemUi<void>((close) => ({ type: 'mailComposer', draft, close }));
  }

  private openSystemUi<Result>(
    createRequest: (close: (result: Result) => void) => SystemRequest,
  ): Promise<Result> {
    return new Promise((resolve) => {
      this.systemRequest = createRequest((result) => {
        this.systemRequest = null;
        this.notifyChange();
        resolve(result);
      });
      this.notifyChange();
    });
  }
}
