import type { ReactElement } from 'react';

import { ActivitySkeleton } from '@/components/activity/ActivitySkeleton';
import { BatteryCard } from '@/components/activity/BatteryCard';
import { ClearHistoryButton } from '@/components/activity/ClearHistoryButton';
import { EventList } from '@/components/activity/EventList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useActivityQuery } from '@/hooks/useActivity';

export function ActivityScreen(): ReactElement {
  const { data: activity, status, refetch } = useActivityQuery();
  const hasEvents = status === 'success' && activity.events.length > 0;
  const header = (
    <>
      <ScreenHeader
        title="Activity"
        subtitle="What Sotto did, and why"
        action={hasEvents && <ClearHistoryButton />}
      />
      {status === 'success' && <BatteryCard report={activity.batteryReport} />}
    </>
  );

  if (hasEvents) {
    return (
      <Screen isScrollable={false}>
        <EventList events={activity.events} filterZones={activity.filterZones} header={header} />
      </Screen>
    );
  }

  return (
    <Screen>
      {header}
      {status === 'pending' && <ActivitySkeleton />}
      {status === 'error' && <ErrorState title="Couldn’t load your activity" onRetry={refetch} />}
      {status === 'success' && (
        <EmptyState
          isCompact
          icon="time"
          title="No activity yet"
          message="Each time Sotto switches your ringer, you’ll see when and why here."
        />
      )}
    </Screen>
  );
}
