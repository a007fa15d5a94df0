import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Simulator } from '../simulator/Simulator';
import { SimulatorContext } from '../simulator/SimulatorContext';
import { SystemUi } from '../systemUi/SystemUi';
import { DockedPanel } from './DockedPanel';
import { PhoneDisplay } from './PhoneDisplay';
import { SimulatorButton } from './SimulatorButton';
import { StatusBar } from './StatusBar';

/** In the desktop layout's frame, the parent window shows the panel. */
const IS_FRAMED = window.parent !== window;

/** Fills the window with the display of the simulated phone. */
export function PhoneLayout({ simulator }: { simulator: Simulator }): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <SimulatorContext value={simulator}>
      <View style={{ flex: 1 }}>
        <PhoneDisplay />
        <StatusBar>
          {!IS_FRAMED && (
            <SimulatorButton
              isExpanded={isPanelOpen}
              onPress={() => setIsPanelOpen(!isPanelOpen)}
            />
          )}
        </StatusBar>
        {isPanelOpen && <DockedPanel onClose={() => setIsPanelOpen(false)} />}
        <SystemUi />
      </View>
    </SimulatorContext>
  );
}
