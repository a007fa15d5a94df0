import { useWindowDimensions } from 'react-native';

const WINDOW_HEIGHT_RATIO = 0.2;
const MAX_RINGS_SIZE = 200;

/** Returns the diameter in dp of the Dashboard's rings, which leave a short screen room for cards. */
export function useRingsSize(): number {
  return Math.min(Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO), MAX_RINGS_SIZE);
}
