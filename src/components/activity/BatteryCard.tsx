import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { BatteryReport } from '@/services/ActivityService';

import { WakeupChart } from './WakeupChart';

const ROW_CLASS = 'flex-row flex-wrap items-center justify-between gap-x-3';

export function BatteryCard({ report }: { report: BatteryReport }): ReactElement {
  return (
    <Card className="gap-stack px-4 py-3.5">
      <View className={ROW_CLASS}>
        <View className="flex-row items-center gap-2">
          <Icon name="battery-half" />
          <Text role="heading" variant="rowTitle">
            Battery
          </Text>
        </View>
        <Text variant="secondary" tone="muted">
          Last 24 hours
        </Text>
      </View>
      <View className="flex-row gap-3">
        <Statistic count={report.wakeupCount} noun="Location wake-up" />
        <Statistic count={report.eventCount} noun="Event" />
      </View>
      <WakeupChart hourlyCounts={report.hourlyWakeupCounts} endTime={report.generatedAt} />
      <Divider />
      <View accessible className={ROW_CLASS}>
        <Text variant="secondary" weight="semibold">
          Battery use
        </Text>
        <Text variant="secondary" tone="muted">
          Not available on this device
        </Text>
      </View>
    </Card>
  );
}

function Statistic({ count, noun }: { count: number; noun: string }): ReactElement {
  const label = count === 1 ? noun : `${noun}s`;

  return (
    <View accessible role="group" aria-label={`${count} ${label}`} className="flex-1">
      <Text variant="heading">{count}</Text>
      <Text variant="secondary" tone="muted">
        {label}
      </Text>
    </View>
  );
}
