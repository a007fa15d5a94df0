import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { type MapContextValue, useMap } from '@/contexts/MapContext';
import { useServices } from '@/contexts/ServicesContext';
import { SECOND_MS } from '@/domain/duration';

const LOAD_TIMEOUT_MS = 10 * SECOND_MS;
const OFFLINE_POLL_INTERVAL_MS = 5 * SECOND_MS;

type MapAvailability = {
  /** Still set after the load timeout, so that late tiles can clear the notice. */
  MapComponent: MapContextValue['MapComponent'];
  isMapAvailable: boolean;
  onMapLoad: () => void;
};

/** A refused Maps key raises no error, so a map that does not load in time counts as unavailable. */
export function useMapAvailability(): MapAvailability {
  const { system } = useServices();
  const { MapComponent } = useMap();
  const [loadStatus, setLoadStatus] = useState<'loading' | 'timedOut' | 'loaded'>('loading');
  const onMapLoad = useCallback(() => setLoadStatus('loaded'), []);
  const { data: isOnline = true } = useQuery({
    queryKey: ['isOnline'],
    queryFn: () => system.isOnline(),
    refetchInterval: ({ state }) => (state.data === false ? OFFLINE_POLL_INTERVAL_MS : false),
  });
  const canLoadMap = MapComponent !== null && isOnline;

  useEffect(() => {
    if (!canLoadMap || loadStatus !== 'loading') return;
    const timeoutId = setTimeout(() => setLoadStatus('timedOut'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [canLoadMap, loadStatus]);

  return {
    MapComponent: canLoadMap ? MapComponent : null,
    isMapAvailable: canLoadMap && loadStatus !== 'timedOut',
    onMapLoad,
  };
}
