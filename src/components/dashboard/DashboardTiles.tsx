import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/tokens';
import type { AutomationStatus } from '@/domain/automation/status';
import { getMissingPermissions } from '@/domain/permissions';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useHealthWarnings } from '@/hooks/useHealth';

type DashboardTilesProps = {
  status: AutomationStatus;
  contactCount: number;
  todayEventCount: number;
};

export function DashboardTiles({
  status,
  contactCount,
  todayEventCount,
}: DashboardTilesProps): ReactElement {
  const navigation = useNavigation();
  const warnings = useHealthWarnings(status);
  const problemCount = warnings.length + getMissingPermissions(status.permissions).length;
  const rowClass = useHasLargeText() ? 'gap-stack' : 'flex-row gap-stack';

  return (
    <View className="gap-stack">
      <View className={rowClass}>
        <CountTile
          icon="location"
          title="Zones"
          count={status.zoneCount}
          onPress={() => navigation.navigate('Tabs', { screen: 'Zones' })}
        />
        <CountTile
          icon="people"
          title="Contacts"
          count={contactCount}
          onPress={() => navigation.navigate('Contacts')}
        />
      </View>
      <View className={rowClass}>
        <LinkTile
          icon="time"
          title="Activity"
          detail={todayEventCount > 0 ? `${todayEventCount} today` : 'None today'}
          onPress={() => navigation.navigate('Tabs', { screen: 'Activity' })}
        />
        <LinkTile
          icon={problemCount > 0 ? 'shield-half' : 'shield-checkmark'}
          tone={problemCount > 0 ? 'warning' : 'accent'}
          title="Health"
          detail={problemCount > 0 ? `${problemCount} to fix` : 'All set'}
          onPress={() => navigation.navigate('Health')}
        />
        <LinkTile
          icon="chatbubble-ellipses"
          title="Feedback"
          detail="Write to us"
          onPress={() => navigation.navigate('Feedback')}
        />
      </View>
    </View>
  );
}

type TileProps = { icon: IconName; title: string; onPress: () => void };

function CountTile({ icon, title, count, onPress }: TileProps & { count: number }): ReactElement {
  return (
    <TileCard label={`${title}, ${count}`} onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} />
        <View className="flex-1 flex-col-reverse">
          <Text variant="secondary" tone="muted">
            {title}
          </Text>
          <Text variant="heading">{count}</Text>
        </View>
      </View>
    </TileCard>
  );
}

type LinkTileProps = TileProps & { detail: string; tone?: Tone };

function LinkTile({ icon, title, detail, tone, onPress }: LinkTileProps): ReactElement {
  return (
    <TileCard label={`${title}, ${detail}`} onPress={onPress}>
      <Icon name={icon} tone={tone} />
      <Text variant="label" className="pt-1">
        {title}
      </Text>
      <Text variant="caption" tone="muted">
        {detail}
      </Text>
    </TileCard>
  );
}

type TileCardProps = { label: string; onPress: () => void; children: ReactNode };

function TileCard({ label, onPress, children }: TileCardProps): ReactElement {
  const widthClass = useHasLargeText() ? 'w-full' : 'flex-1';

  return (
    <Card aria-label={label} onPress={onPress} className={`py-3 pl-3.5 pr-2 ${widthClass}`}>
      {children}
    </Card>
  );
}
