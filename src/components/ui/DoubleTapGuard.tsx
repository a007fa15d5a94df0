import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

/** Android's longest interval between the taps of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its earlier siblings briefly after it mounts, so that the second tap of a double tap
 * cannot press a control that the first tap revealed.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive ? <View collapsable={false} className="absolute inset-0" /> : null;
}
