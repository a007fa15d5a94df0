import { createPhone } from './createPhone';
import { Simulator } from './Simulator';

export async function startSimulator(): Promise<Simulator> {
  window.simulator = new Simulator(await createPhone());
  return window.simulator;
}
