import { createContext, use, useSyncExternalStore } from 'react';

import type { Simulator } from './Simulator';

export const SimulatorContext = createContext<Simulator | null>(null);

/** Returns the simulator, and renders the caller again after each of its changes. */
export function useSimulator(): Simulator {
  const simulator = use(SimulatorContext);
  if (simulator === null) throw new Error('useSimulator requires a SimulatorContext provider');
  useSyncExternalStore(simulator.subscribe, simulator.getRevision);
  return simulator;
}
