import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES, MAX_COMPACT_FONT_SCALE, type Tone } from '@/constants/tokens';
import type { AutomationStatus } from '@/domain/automation/status';
import type { WifiState } from '@/domain/deviceState';
import { formatCount } from '@/domain/text';

const WIFI_TONES: Record<WifiState['status'], Tone> = {
  connected: 'accent',
  unreadable: 'warning',
  disconnected: 'muted',
};

export function DashboardHeader({ status }: { status: AutomationStatus }): ReactElement {
  return (
    <ScreenHeader
      title="Sotto"
      subtitle={describeWatchedZones(status)}
      action={<WifiPill wifi={status.wifi} />}
    />
  );
}

function WifiPill({ wifi }: { wifi: WifiState }): ReactElement {
  const label = describeWifi(wifi);

  return (
    <View
      accessible
      role="group"
      aria-label={wifi.status === 'connected' ? `Wi-Fi: ${label}` : label}
      className="min-h-10 flex-row items-center gap-1.5 rounded-full border border-border bg-card px-3 py-1"
    >
      <Icon name="wifi" tone={WIFI_TONES[wifi.status]} size={ICON_SIZES.small} />
      <Text
        variant="secondary"
        weight="bold"
        tone="muted"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}

function describeWifi(wifi: WifiState): string {
  if (wifi.status === 'connected') return wifi.ssids.join(', ');
  return wifi.status === 'unreadable' ? 'Can’t check Wi-Fi' : 'Not on Wi-Fi';
}

function describeWatchedZones(status: AutomationStatus): string {
  const { zoneCount, watchedZoneCount } = status;
  if (zoneCount === 0) return 'No zones to watch yet';
  if (status.isPaused || status.isMonitoringStopped || !status.isLocationEnabled) {
    return 'Not watching now';
  }
  const allZones = formatCount(zoneCount, 'zone');
  return watchedZoneCount === zoneCount
    ? `Watching ${allZones}`
    : `Watching ${watchedZoneCount} of ${allZones}`;
}
