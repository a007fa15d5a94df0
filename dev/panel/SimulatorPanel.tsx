import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import type { IconName } from '@/components/ui/Icon';
import { BORDER_WIDTH, SIZES } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

import { AccessTab } from './AccessTab';
import { CallsTab } from './CallsTab';
import { DataTab } from './DataTab';
import { FaultsTab } from './FaultsTab';
import { MoveTab } from './MoveTab';
import { PanelTab } from './PanelTab';
import { PhoneTab } from './PhoneTab';

type Tab = { label: string; icon: IconName; Content: ComponentType };

const MOVE_TAB: Tab = { label: 'Move', icon: 'walk', Content: MoveTab };
const TABS: Tab[] = [
  MOVE_TAB,
  { label: 'Calls', icon: 'call', Content: CallsTab },
  { label: 'Phone', icon: 'phone-portrait', Content: PhoneTab },
  { label: 'Access', icon: 'key', Content: AccessTab },
  { label: 'Faults', icon: 'flash', Content: FaultsTab },
  { label: 'Data', icon: 'albums', Content: DataTab },
];

type SimulatorPanelProps = {
  /** Pinned above the tabs. */
  header: ReactNode;
  /** Scrolls below the selected tab's controls. */
  footer?: ReactNode;
  style: ViewStyle;
};

export function SimulatorPanel({ header, footer, style }: SimulatorPanelProps): ReactElement {
  const { colors, shadows } = useTheme();
  const [selectedTab, setSelectedTab] = useState(MOVE_TAB);
  const surfaceStyle = {
    backgroundColor: colors.sheet,
    borderColor: colors.border,
    boxShadow: shadows.floating,
  };

  return (
    <View role="region" aria-label="Simulator" style={[styles.panel, surfaceStyle, style]}>
      <View style={styles.header}>
        {header}
        <View role="tablist" style={styles.tabs}>
          {TABS.map((tab) => (
            <PanelTab
              key={tab.label}
              label={tab.label}
              icon={tab.icon}
              isSelected={tab === selectedTab}
              onSelect={() => setSelectedTab(tab)}
            />
          ))}
        </View>
      </View>
      <Divider />
      <ScrollView key={selectedTab.label} contentContainerStyle={styles.content}>
        <selectedTab.Content />
        {footer}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', borderWidth: BORDER_WIDTH },
  header: { gap: SIZES.stack, padding: 16, paddingBottom: SIZES.stack },
  tabs: { flexDirection: 'row' },
  content: { gap: SIZES.stack, padding: 16, paddingTop: 12 },
});
