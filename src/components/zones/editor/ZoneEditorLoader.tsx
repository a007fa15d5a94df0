import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Zone } from '@/domain/zone';
import { getNewZoneValues, getZoneValues } from '@/domain/zoneForm';
import { useAutomationStatusQuery } from '@/hooks/useAutomation';
import type { ZoneEditorData } from '@/hooks/useZoneEditor';
import { useInitialZonesQuery } from '@/hooks/useZones';

type ZoneEditorLoaderProps = {
  type: Zone['type'];
  /** `undefined` creates a zone. */
  zoneId: string | undefined;
  Editor: ComponentType<ZoneEditorData>;
};

/** Mounts `Editor` once its data is read, because a form takes its initial values only once. */
export function ZoneEditorLoader({ type, zoneId, Editor }: ZoneEditorLoaderProps): ReactElement {
  const navigation = useNavigation();
  const zonesQuery = useInitialZonesQuery();
  const statusQuery = useAutomationStatusQuery();
  const zones = zonesQuery.data;
  const status = statusQuery.data;

  function retryQueries(): void {
    void zonesQuery.refetch();
    void statusQuery.refetch();
  }

  if (zonesQuery.isLoadingError || statusQuery.isLoadingError) {
    return (
      <Screen>
        <ScreenHeader title={zoneId ? 'Edit zone' : 'New zone'} onBack={navigation.goBack} />
        <ErrorState title="Couldn’t open this zone" onRetry={retryQueries} />
      </Screen>
    );
  }
  // The read ends within the first frames of the screen transition, where a skeleton would flash.
  if (!zones || !status) return <Screen>{null}</Screen>;

  const zone = zones.find(({ id }) => id === zoneId);

  return (
    <Editor
      initialValues={
        zone ? getZoneValues(zone) : getNewZoneValues(type, status.permissions.dndAccess)
      }
      otherZones={zones.filter(({ id }) => id !== zoneId)}
      status={status}
    />
  );
}
