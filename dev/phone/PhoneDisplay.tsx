import type { ReactElement } from 'react';

import { useSimulator } from '../simulator/SimulatorContext';
import { LaunchedApp } from './LaunchedApp';

export function PhoneDisplay(): ReactElement {
  const simulator = useSimulator();
  return <LaunchedApp key={simulator.launchCount} simulator={simulator} />;
}
