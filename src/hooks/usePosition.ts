import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Position } from '@/domain/geometry';

type LocateResult = { status: 'found'; position: Position } | { status: 'blocked' | 'noFix' };

export function useLastKnownPositionQuery(): UseQueryResult<Position | null> {
  const { location } = useServices();
  return useQuery({
    queryKey: ['lastKnownPosition'],
    queryFn: () => location.getLastKnownPosition(),
  });
}

/** Reads a position once per mount. Service changes do not refetch a static query. */
export function useInitialPositionQuery(
  source: 'lastKnown' | 'current',
  isEnabled: boolean,
): UseQueryResult<Position | null> {
  const { location } = useServices();
  return useQuery({
    queryKey: ['initialPosition', source, useId()],
    queryFn: () =>
      source === 'current' ? location.requestPosition() : location.getLastKnownPosition(),
    enabled: isEnabled,
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Requests a position, after asking for the location permission if it is missing. */
export function useLocateMutation(): UseMutationResult<LocateResult, Error, void> {
  const { automation, health, location } = useServices();

  async function locatePhone(): Promise<LocateResult> {
    if (!(await automation.getStatus()).permissions.foregroundLocation) {
      await health.fixPermission('foregroundLocation');
    }
    const { permissions, isLocationEnabled } = await automation.getStatus();
    if (!permissions.foregroundLocation || !isLocationEnabled) return { status: 'blocked' };

    const position = await location.requestPosition();
    return position ? { status: 'found', position } : { status: 'noFix' };
  }

  return useMutation({ mutationFn: locatePhone });
}

export function useOpenLocationSettingsMutation(): UseMutationResult<void, Error, void> {
  const { health } = useServices();
  return useMutation({ mutationFn: () => health.openSettingsPage('location') });
}
