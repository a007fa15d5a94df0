import { isSameMinute } from 'date-fns/isSameMinute';

import { SECOND_MS } from '@/domain/duration';

import { createPhone } from './createPhone';
import { loadPhone, savePhone } from './phoneStorage';
import { Simulator } from './Simulator';

/** Posted to the parent window once `window.simulator` is set. */
export const SIMULATOR_STARTED_MESSAGE = 'simulatorStarted';

/** Restores the phone of the previous visit, or creates one. Call once per window. */
export async function startSimulator(): Promise<Simulator> {
  const simulator = new Simulator((await loadPhone()) ?? (await createPhone()));
  startClock(simulator);
  startAutosave(simulator);
  window.simulator = simulator;
  window.parent.postMessage(SIMULATOR_STARTED_MESSAGE);
  return simulator;
}

function startClock(simulator: Simulator): void {
  let lastTickTimeMs = Date.now();
  setInterval(() => {
    const elapsedMs = Date.now() - lastTickTimeMs;
    lastTickTimeMs += elapsedMs;
    if (simulator.isClockRunning) void advanceClock(simulator, elapsedMs);
  }, SECOND_MS);
}

/** Notifies only when the displayed time changes, because the panel can have hundreds of rows. */
async function advanceClock({ device, notifyChange }: Simulator, elapsedMs: number): Promise<void> {
  const previousTimeMs = device.clock.now;
  await device.advanceTime(elapsedMs);
  if (!isSameMinute(previousTimeMs, device.clock.now)) notifyChange();
}

function startAutosave(simulator: Simulator): void {
  window.addEventListener('pagehide', () => savePhone(simulator.phone));
  // A browser that is killed sends no pagehide event.
  setInterval(() => savePhone(simulator.phone), 10 * SECOND_MS);
}
