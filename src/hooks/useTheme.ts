import { useColorScheme } from 'react-native';

import { type Theme, THEMES } from '@/constants/tokens';

/** Returns the tokens of the system's colour scheme, for props that take no class name. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}
