import type { Circle, Coordinates } from '@/domain/geometry';
import type { RingerMode } from '@/domain/ringerMode';

export type MapCircle = Circle & { id: string; mode: RingerMode; isEnabled: boolean };

export type MapBounds = { southWest: Coordinates; northEast: Coordinates };

/** The props of the map component that an entry point hands to the app. It fills its parent. */
export type ZoneMapProps = {
  circles: readonly MapCircle[];
  userPosition: Coordinates | null;
  /** The camera fits these when they or `padding` change by value. `null` shows the world. */
  bounds: MapBounds | null;
  /** The height in dp that other views cover at each edge. */
  padding: { top: number; bottom: number };
  /** A map without `onPress` is a static picture: no panning or zooming. */
  onPress?: (coordinates: Coordinates) => void;
  /** Called when the first tiles have rendered. */
  onLoad: () => void;
};
