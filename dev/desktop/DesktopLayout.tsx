import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppShell } from '@/components/app/AppShell';
import { ScreenBackground } from '@/components/ui/ScreenBackground';

import type { Simulator } from '../simulator/Simulator';
import { SimulatorContext } from '../simulator/SimulatorContext';
import { SIMULATOR_STARTED_MESSAGE } from '../simulator/startSimulator';
import { MAX_FRAME_HEIGHT, PhoneFrame } from './PhoneFrame';
import { SidePanel } from './SidePanel';

/** Shows the panel beside a framed copy of this page, in which the simulator and the app run. */
export function DesktopLayout(): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [simulator, setSimulator] = useState<Simulator>();

  useEffect(() => {
    function handleMessage({ data }: MessageEvent): void {
      if (data === SIMULATOR_STARTED_MESSAGE) {
        setSimulator(iframeRef.current?.contentWindow?.simulator);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <AppShell>
      <ScreenBackground />
      <View style={styles.page}>
        <View style={styles.columns}>
          <PhoneFrame iframeRef={iframeRef} />
          <View style={styles.panelColumn}>
            {simulator && (
              <SimulatorContext value={simulator}>
                <SidePanel />
              </SimulatorContext>
            )}
          </View>
        </View>
      </View>
    </AppShell>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 14 },
  columns: {
    flex: 1,
    width: '100%',
    maxWidth: 900,
    maxHeight: MAX_FRAME_HEIGHT,
    flexDirection: 'row',
    gap: 32,
  },
  panelColumn: { flex: 1, paddingVertical: 10 },
});
