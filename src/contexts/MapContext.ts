import { type ComponentType, createContext, useContext } from 'react';

import type { ZoneMapProps } from '@/device/ZoneMap';

export type MapContextValue = {
  /** `null` in a build that cannot show a map. */
  MapComponent: ComponentType<ZoneMapProps> | null;
};

export const MapContext = createContext<MapContextValue>({ MapComponent: null });

export function useMap(): MapContextValue {
  return useContext(MapContext);
}
