import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { AddZoneSheet } from '@/components/zones/list/AddZoneSheet';
import { ZoneList, ZoneListSkeleton } from '@/components/zones/list/ZoneList';
import type { AutomationStatus } from '@/domain/automation/status';
import { formatCount } from '@/domain/text';
import { canAddLocationZone } from '@/domain/zoneSchema';
import { useAutomationStatusQuery } from '@/hooks/useAutomation';
import { useZonesQuery } from '@/hooks/useZones';

function getSubtitle(status: AutomationStatus | undefined): string {
  if (!status?.zoneCount) return 'Places where your phone switches';
  const zoneCountText = formatCount(status.zoneCount, 'zone');
  const activeCount = status.sessions.length;
  return activeCount > 0 ? `${zoneCountText} · ${activeCount} active` : zoneCountText;
}

export function ZonesScreen(): ReactElement {
  const zonesQuery = useZonesQuery();
  const statusQuery = useAutomationStatusQuery();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const zones = zonesQuery.data;
  const status = statusQuery.data;
  const hasError = zonesQuery.isError || statusQuery.isError;
  const isListVisible = !hasError && status !== undefined && Boolean(zones?.length);

  function openAddSheet(): void {
    setIsAddSheetOpen(true);
  }

  function retryQueries(): void {
    void zonesQuery.refetch();
    void statusQuery.refetch();
  }

  function renderContent(): ReactElement {
    if (hasError) return <ErrorState title="Couldn’t load your zones" onRetry={retryQueries} />;
    if (!zones || !status) return <ZoneListSkeleton />;
    if (zones.length > 0) return <ZoneList zones={zones} status={status} />;
    return (
      <EmptyState
        icon="location"
        title={'No zones yet.\nAdd your first quiet place.'}
        message="Sotto switches the ringer when you arrive, and back when you leave."
        action={{ label: 'Choose a place', onPress: openAddSheet }}
      />
    );
  }

  return (
    <Screen isScrollable={!isListVisible}>
      <View className={isListVisible ? 'px-gutter pb-stack' : ''}>
        <ScreenHeader
          title="Zones"
          subtitle={getSubtitle(status)}
          action={<Button isCompact icon="add" label="Add zone" onPress={openAddSheet} />}
        />
      </View>
      {renderContent()}
      <AddZoneSheet
        isOpen={isAddSheetOpen}
        canAddLocationZone={canAddLocationZone(zones ?? [])}
        onClose={() => setIsAddSheetOpen(false)}
      />
    </Screen>
  );
}
