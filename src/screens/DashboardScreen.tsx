import type { ReactElement } from 'react';

import { AddZoneCard } from '@/components/dashboard/AddZoneCard';
import { DashboardHeader } from '@/components/dashboard/DashboardHeader';
import { DashboardSkeleton } from '@/components/dashboard/DashboardSkeleton';
import { DashboardTiles } from '@/components/dashboard/DashboardTiles';
import { ModePanel } from '@/components/dashboard/ModePanel';
import { PermissionBanner } from '@/components/dashboard/PermissionBanner';
import { SessionCard } from '@/components/dashboard/SessionCard';
import { WarningBanners } from '@/components/health/WarningBanners';
import { Entrance } from '@/components/ui/Entrance';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { listWarnings } from '@/domain/automation/warnings';
import { useTodayEventCountQuery } from '@/hooks/useActivity';
import { useAutomationStatusQuery } from '@/hooks/useAutomation';
import { useContactCountQuery } from '@/hooks/useContacts';

export function DashboardScreen(): ReactElement {
  const statusQuery = useAutomationStatusQuery();
  const contactCountQuery = useContactCountQuery();
  const eventCountQuery = useTodayEventCountQuery();
  const failedQueries = [statusQuery, contactCountQuery, eventCountQuery].filter(
    (query) => query.isError,
  );

  if (failedQueries.length > 0) {
    return (
      <Screen>
        <ScreenHeader title="Sotto" />
        <ErrorState
          title="Couldn’t check your phone"
          onRetry={() => failedQueries.forEach((query) => void query.refetch())}
        />
      </Screen>
    );
  }
  if (!statusQuery.isSuccess || !contactCountQuery.isSuccess || !eventCountQuery.isSuccess) {
    return (
      <Screen>
        <ScreenHeader title="Sotto" subtitle="Checking your phone" />
        <DashboardSkeleton />
      </Screen>
    );
  }

  const status = statusQuery.data;
  const hasSession = status.sessions.length > 0;
  const warnings = listWarnings(status);
  const isIdle = !hasSession && !status.isPaused && warnings.length === 0;

  return (
    <Screen>
      <DashboardHeader status={status} />
      <ModePanel status={status} />
      <WarningBanners warnings={warnings} status={status} />
      <PermissionBanner permissions={status.permissions} warnings={warnings} />
      {hasSession && (
        <Entrance>
          <SessionCard status={status} />
        </Entrance>
      )}
      {(isIdle || status.zoneCount === 0) && (
        <Entrance>
          <AddZoneCard isFirstZone={status.zoneCount === 0} />
        </Entrance>
      )}
      <Entrance index={1}>
        <DashboardTiles
          status={status}
          contactCount={contactCountQuery.data}
          todayEventCount={eventCountQuery.data}
        />
      </Entrance>
    </Screen>
  );
}
