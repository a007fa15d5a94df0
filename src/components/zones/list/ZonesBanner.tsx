import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { AutomationStatus } from '@/domain/automation/status';
import type { Zone } from '@/domain/zone';

type ZonesBannerProps = { zones: readonly Zone[]; status: AutomationStatus };

function getWarning({
  zones,
  status,
}: ZonesBannerProps): { title: string; message: string } | null {
  if (status.isPaused) {
    return { title: 'Your zones are paused', message: 'They need background location.' };
  }
  if (!status.isLocationEnabled && status.watchedZoneCount > 0) {
    return { title: 'Zones need location on', message: 'Sotto can’t tell when you come and go.' };
  }
  const hasSilentZone = zones.some((zone) => zone.enabled && zone.mode === 'silent');
  if (hasSilentZone && !status.permissions.dndAccess) {
    return { title: 'Silent zones vibrate for now', message: 'They need Do Not Disturb access.' };
  }
  return null;
}

/** Says why the zones do not work as listed. Renders nothing when they do. */
export function ZonesBanner(props: ZonesBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const warning = getWarning(props);
  if (!warning) return null;

  return (
    <Banner {...warning} action={{ label: 'Fix', onPress: () => navigation.navigate('Health') }} />
  );
}
