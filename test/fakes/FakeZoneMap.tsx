import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import type { ZoneMapProps } from '@/device/ZoneMap';

export const MAP_TEST_ID = 'zone-map';

/**
 * Loads immediately, and exposes its props on the element with `MAP_TEST_ID`. A test presses it with
 * `fireEvent.press(screen.getByTestId(MAP_TEST_ID), { lat, lng })`.
 */
export function FakeZoneMap({ onLoad, ...mapProps }: ZoneMapProps): ReactElement {
  useEffect(() => {
    onLoad();
  }, [onLoad]);

  return <View testID={MAP_TEST_ID} {...mapProps} />;
}
