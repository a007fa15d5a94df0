import { type ReactElement, useEffect, useState } from 'react';

import { PhoneDisplay } from './phone/PhoneDisplay';
import type { Simulator } from './simulator/Simulator';
import { SimulatorContext } from './simulator/SimulatorContext';
import { startSimulator } from './simulator/startSimulator';

/** Runs the simulated phone and fills the window with its display. */
export function PhoneLayout(): ReactElement | null {
  const [simulator, setSimulator] = useState<Simulator | null>(null);

  useEffect(() => {
    void startSimulator().then(setSimulator);
  }, []);

  if (simulator === null) return null;

  return (
    <SimulatorContext value={simulator}>
      <PhoneDisplay />
    </SimulatorContext>
  );
}
