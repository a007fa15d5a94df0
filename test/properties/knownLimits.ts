import type { FakeDevice } from '@test/fakes/FakeDevice';

import type { Action } from './scenario';
import type { World } from './World';

type Situation = {
  action: Action;
  world: World;
  device: FakeDevice;
  /** The process died during a run, and no run has started since. */
  isRunInterrupted: boolean;
};

/**
 * The cases that Android gives the app no means to handle, each with the actions that lead to it.
 * Two more need no entry. `lostExitWithoutPosition`: the mode is only checked while a precise
 * position is available. `silentVolumeKeysWithDnd`: the fake's volume keys leave DND off.
 */
const KNOWN_LIMITS: Record<string, (situation: Situation) => boolean> = {
  userDndDuringAppDnd: ({ action, world, device }) =>
    action.type === 'toggleDnd' && !world.isUserDndEnabled && device.isDndEnabled,

  // Nothing runs without an enabled zone, so this DND looks like that of an earlier Silent write.
  userDndWhileNotMonitoring: ({ action, world }) =>
    action.type === 'toggleDnd' &&
    !world.isUserDndEnabled &&
    ![...world.zones.values()].some((zone) => zone.enabled),

  userChangeAfterInterruptedWrite: ({ action, isRunInterrupted }) =>
    isRunInterrupted && (action.type === 'pressVolumeKeys' || action.type === 'toggleDnd'),

  silentWithoutDndAccess: ({ action, world, device }) =>
    world.hasPermission('dndAccess')
      ? action.type === 'togglePermission' &&
        action.key === 'dndAccess' &&
        device.ringerMode === 'silent'
      : action.type === 'toggleDnd' ||
        (action.type === 'pressVolumeKeys' && action.mode === 'silent'),
};

export function isKnownLimit(situation: Situation): boolean {
  return Object.values(KNOWN_LIMITS).some((isReached) => isReached(situation));
}
