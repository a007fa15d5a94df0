import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Zone } from '@/domain/zone';
import type { ZoneInput } from '@/domain/zoneSchema';

type SaveZoneVariables = { input: ZoneInput; onStored: () => void };

export function useZonesQuery(): UseQueryResult<readonly Zone[]> {
  const { zones } = useServices();
  return useQuery({ queryKey: ['zones'], queryFn: () => zones.listZones() });
}

/** Reads the zones once per mount, so that a closing editor does not react to its own save. */
export function useInitialZonesQuery(): UseQueryResult<readonly Zone[]> {
  const { zones } = useServices();
  return useQuery({
    queryKey: ['initialZones', useId()],
    queryFn: () => zones.listZones(),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useSaveZoneMutation(): UseMutationResult<Zone, Error, SaveZoneVariables> {
  const { zones } = useServices();
  return useMutation({ mutationFn: ({ input, onStored }) => zones.saveZone(input, onStored) });
}

export function useSetZoneEnabledMutation(): UseMutationResult<
  void,
  Error,
  Pick<Zone, 'id' | 'enabled'>
> {
  const { zones } = useServices();
  return useMutation({ mutationFn: ({ id, enabled }) => zones.setZoneEnabled(id, enabled) });
}

export function useDeleteZoneMutation(): UseMutationResult<void, Error, string> {
  const { zones } = useServices();
  return useMutation({ mutationFn: (id) => zones.deleteZone(id) });
}
