import type { TestApp } from '@test/createTestApp';
import { ProcessDeathInjector } from '@test/fakes/ProcessDeathInjector';

import type { Services } from '@/services/createServices';

import { isKnownLimit } from './knownLimits';
import { performAction } from './performAction';
import { RingerRecorder } from './RingerRecorder';
import type { Action } from './scenario';
import { World } from './World';

/** A death can discard one of these before it is stored, which `World` could not know. */
const UI_ACTION_TYPES: readonly Action['type'][] = [
  'saveZone',
  'toggleZone',
  'deleteZone',
  'tapMode',
  'clearOverride',
  'toggleOverrideUntilExit',
];

/** Applies each action to both the `World` and the app. */
export class Simulation {
  readonly world = new World();
  readonly recorder: RingerRecorder;
  private readonly injector: ProcessDeathInjector;
  private readonly geofenceIds = new Set<string>();
  private deathIndex: number | null = null;
  private isRunInterrupted = false;

  constructor(readonly app: TestApp) {
    this.recorder = new RingerRecorder(app.device);
    this.injector = new ProcessDeathInjector(app.device, app.sqlite);
    app.device.process.onTrigger = () => {
      this.isRunInterrupted = false;
    };
  }

  /** Unlike `app.services`, this leaves the app in the background. */
  get services(): Services {
    return this.app.device.process.getServices();
  }

  /** Returns `false` if `action` was skipped because it is impossible or a known limit. */
  async runAction(action: Action): Promise<boolean> {
    const { app, world, isRunInterrupted } = this;
    const { device } = app;
    const deathIndex = UI_ACTION_TYPES.includes(action.type) ? null : this.deathIndex;
    this.deathIndex = action.type === 'killDuringNextAction' ? action.deathIndex : null;
    if (!this.isPossible(action) || isKnownLimit({ action, world, device, isRunInterrupted })) {
      return false;
    }

    world.applyAction(action);
    const { hasDied } = await this.injector.runAction(
      () => performAction(app, action, world, [...this.geofenceIds]),
      deathIndex,
    );
    if (hasDied) {
      this.isRunInterrupted = true;
      // After boot or a restart, the real service is running before the first run. The fake's is not.
      device.process.isRestartPending = true;
    }
    for (const { id } of device.location.geofences) this.geofenceIds.add(id);
    return true;
  }

  private isPossible(action: Action): boolean {
    switch (action.type) {
      case 'saveZone':
        return action.zone.mode !== 'silent' || this.world.hasPermission('dndAccess');
      case 'tapMode':
        return action.mode !== 'silent' || this.world.hasPermission('dndAccess');
      case 'pressVolumeKeys':
        return action.mode !== this.app.device.ringerMode;
      case 'startCall':
        return this.world.call.caller === undefined;
      default:
        return true;
    }
  }
}
