import type { Services } from '@/services/createServices';

import type { AppFault, Simulator } from '../simulator/Simulator';

/** Returns the services as the UI sees them: they fail while `simulator.appFault` says so. */
export function injectFaults(simulator: Simulator): Services {
  function overrideMembers<Target extends object>(
    target: Target,
    fault: AppFault,
    overrides: Partial<Target>,
  ): Target {
    return new Proxy(target, {
      get: (_target, key) =>
        Reflect.get(simulator.appFault === fault && key in overrides ? overrides : target, key),
    });
  }

  const { services } = simulator;
  const automation = overrideMembers(services.automation, 'slowRead', {
    getStatus: () => new Promise(() => {}),
  });
  const servicesWithReadFaults = {
    ...services,
    automation: overrideMembers(automation, 'readError', { getStatus: throwSimulatedError }),
    activity: overrideMembers(services.activity, 'readError', { listEvents: throwSimulatedError }),
    contacts: overrideMembers(services.contacts, 'readError', {
      listContacts: throwSimulatedError,
    }),
    zones: overrideMembers(services.zones, 'readError', { listZones: throwSimulatedError }),
  };
  // The app subscribes in an effect, so this error reaches its error boundary.
  return overrideMembers(servicesWithReadFaults, 'unexpectedError', {
    subscribe: throwSimulatedError,
  });
}

export function throwSimulatedError(): never {
  throw new Error('Simulated failure');
}
