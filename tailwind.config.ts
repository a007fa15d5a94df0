import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import {
  BORDER_WIDTH,
  FONT_FAMILIES,
  RADII,
  SIZES,
  THEMES,
  TYPE_SCALE,
} from './src/constants/tokens';

function convertToKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function mapTokens<Token, Value>(
  tokens: Record<string, Token>,
  getValue: (token: Token, name: string) => Value,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, token]) => [
      convertToKebabCase(name),
      getValue(token, name),
    ]),
  );
}

function formatPixels(length: number): string {
  return `${length}px`;
}

function getVariableName(colorName: string): string {
  return `--color-${convertToKebabCase(colorName)}`;
}

function createColorVariables(colors: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [getVariableName(name), color]),
  );
}

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's declaration file exports nothing.
  presets: [require('nativewind/preset')],
  // The default, 'media', makes NativeWind throw in the preview. No class uses the `dark:` variant.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapTokens(THEMES.dark.colors, (_color, name) => `var(${getVariableName(name)})`),
    },
    borderRadius: mapTokens(RADII, formatPixels),
    // Android needs one family per weight, so `font-bold` selects a family instead of a weight.
    fontFamily: FONT_FAMILIES,
    fontWeight: {},
    fontSize: mapTokens(TYPE_SCALE, (style): [string, Record<string, string>] => [
      formatPixels(style.fontSize),
      {
        lineHeight: formatPixels(style.lineHeight),
        letterSpacing: formatPixels(style.letterSpacing),
      },
    ]),
    extend: {
      borderWidth: { DEFAULT: formatPixels(BORDER_WIDTH) },
      spacing: mapTokens(SIZES, formatPixels),
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': createColorVariables(THEMES.light.colors),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables(THEMES.dark.colors),
        },
      });
    }),
  ],
} satisfies Config;
