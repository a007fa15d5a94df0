/**
 * The design tokens; lengths are in dp. tailwind.config.ts turns them into kebab-case class names,
 * so `accentSoft` becomes `bg-accent-soft`.
 */

const SHARED_COLORS = {
  primary: '#7c3aed',
  primaryBright: '#8b5cf6',
  dangerFill: '#dc2626',
  /** Content on a gradient or a solid fill. */
  onFill: '#ffffff',
  onFillSoft: 'rgba(255, 255, 255, 0.18)',
  userPosition: '#3b82f6',
  userPositionSoft: 'rgba(59, 130, 246, 0.28)',
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0a0a14',
  backgroundTransparent: 'rgba(10, 10, 20, 0)',
  glowTop: '#2a1b50',
  glowBottom: '#111d38',
  card: 'rgba(255, 255, 255, 0.055)',
  border: 'rgba(255, 255, 255, 0.11)',
  sheet: '#171724',
  /** Opaque, for controls above a map or scrolling content. */
  floating: '#1c1b2b',
  raised: '#332d50',
  track: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(3, 3, 8, 0.66)',
  foreground: '#f1f5f9',
  muted: '#a3aec2',
  mutedSoft: 'rgba(163, 174, 194, 0.14)',
  accent: '#a78bfa',
  accentSoft: 'rgba(139, 92, 246, 0.18)',
  accentBorder: 'rgba(139, 92, 246, 0.6)',
  success: '#34d399',
  successSoft: 'rgba(52, 211, 153, 0.14)',
  warning: '#fbbf24',
  warningSoft: 'rgba(245, 158, 11, 0.13)',
  warningBorder: 'rgba(245, 158, 11, 0.45)',
  danger: '#f87171',
  dangerSoft: 'rgba(248, 113, 113, 0.11)',
  dangerBorder: 'rgba(248, 113, 113, 0.45)',
  normal: '#67e8f9',
  normalSoft: 'rgba(103, 232, 249, 0.14)',
  vibrate: '#f9a8d4',
  vibrateSoft: 'rgba(249, 168, 212, 0.14)',
  silent: '#c4b5fd',
  silentSoft: 'rgba(196, 181, 253, 0.14)',
};

const LIGHT_COLORS: typeof DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#f5f7ff',
  backgroundTransparent: 'rgba(245, 247, 255, 0)',
  glowTop: '#e3dafe',
  glowBottom: '#e2ebfe',
  card: 'rgba(255, 255, 255, 0.86)',
  border: 'rgba(15, 23, 42, 0.08)',
  sheet: '#ffffff',
  floating: '#ffffff',
  raised: '#ede6fc',
  track: 'rgba(15, 23, 42, 0.16)',
  scrim: 'rgba(15, 23, 42, 0.4)',
  foreground: '#0f172a',
  muted: '#55627a',
  mutedSoft: '#e8eaf0',
  accent: '#6d28d9',
  accentSoft: '#ebe1fa',
  accentBorder: 'rgba(139, 92, 246, 0.55)',
  success: '#046c4e',
  successSoft: '#def1e9',
  warning: '#a14708',
  warningSoft: '#fbecdc',
  warningBorder: 'rgba(245, 158, 11, 0.5)',
  danger: '#c01c1c',
  dangerSoft: '#fde8e8',
  dangerBorder: 'rgba(220, 38, 38, 0.4)',
  normal: '#0c6881',
  normalSoft: '#def0f5',
  vibrate: '#be185d',
  vibrateSoft: '#fae1ec',
  silent: '#6d28d9',
  silentSoft: '#ebe1fa',
};

const DARK_THEME = {
  isDark: true,
  colors: DARK_COLORS,
  map: { land: '#14141f', building: '#1f1f30', road: '#2e2e44', water: '#0f1d38', park: '#14261f' },
  /** Values for the `boxShadow` style. */
  shadows: {
    card: '0 6px 18px rgba(0, 0, 0, 0.12)',
    floating: '0 10px 28px rgba(0, 0, 0, 0.45)',
    primary: '0 8px 22px rgba(124, 58, 237, 0.38)',
  },
};

export type Theme = typeof DARK_THEME;

const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  map: { land: '#eef0f7', building: '#dfe1ee', road: '#ffffff', water: '#c6dbf7', park: '#d5ecd9' },
  shadows: {
    card: '0 6px 18px rgba(76, 29, 149, 0.06)',
    floating: '0 10px 28px rgba(30, 20, 70, 0.2)',
    primary: '0 8px 22px rgba(124, 58, 237, 0.32)',
  },
};

export const THEMES = { dark: DARK_THEME, light: LIGHT_THEME };

/** A colour for text and icons that also has a soft background. Every ringer mode is one. */
export type Tone =
  | 'muted'
  | 'accent'
  | 'success'
  | 'warning'
  | 'danger'
  | 'normal'
  | 'vibrate'
  | 'silent'
  | 'onFill';

export type TextTone = Tone | 'foreground';

/** A gradient that is the same in both themes. Every ringer mode is one. */
export type Fill = 'primary' | 'neutral' | 'warning' | 'danger' | 'normal' | 'vibrate' | 'silent';

type FillColors = {
  gradient: readonly [string, string];
  /** The outline of a ring or a map circle. */
  stroke: string;
  /** The translucent inside of a map circle. */
  area: string;
};

const VIOLET_FILL: FillColors = {
  gradient: ['#8250f0', '#6d28d9'],
  stroke: '#8b5cf6',
  area: 'rgba(139, 92, 246, 0.24)',
};

export const FILLS: Record<Fill, FillColors> = {
  primary: VIOLET_FILL,
  neutral: {
    gradient: ['#64748b', '#475569'],
    stroke: '#8190a6',
    area: 'rgba(129, 144, 166, 0.18)',
  },
  warning: { gradient: ['#b45309', '#92400e'], stroke: '#f59e0b', area: 'rgba(245, 158, 11, 0.2)' },
  danger: { gradient: ['#dc2626', '#b91c1c'], stroke: '#ef4444', area: 'rgba(239, 68, 68, 0.2)' },
  normal: { gradient: ['#0b7f9d', '#155e75'], stroke: '#06b6d4', area: 'rgba(6, 182, 212, 0.2)' },
  vibrate: { gradient: ['#db2777', '#9d174d'], stroke: '#ec4899', area: 'rgba(236, 72, 153, 0.2)' },
  silent: VIOLET_FILL,
};

export const FONT_FAMILIES = {
  medium: 'Quicksand_500Medium',
  semibold: 'Quicksand_600SemiBold',
  bold: 'Quicksand_700Bold',
};

export const TYPE_SCALE = {
  display: { fontSize: 34, lineHeight: 42, letterSpacing: -1.2 },
  title: { fontSize: 30, lineHeight: 36, letterSpacing: -1.2 },
  heading: { fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  subheading: { fontSize: 18, lineHeight: 24, letterSpacing: 0 },
  lead: { fontSize: 16, lineHeight: 24, letterSpacing: 0 },
  rowTitle: { fontSize: 16, lineHeight: 21, letterSpacing: 0 },
  body: { fontSize: 15, lineHeight: 21, letterSpacing: 0 },
  label: { fontSize: 14, lineHeight: 19, letterSpacing: 0 },
  secondary: { fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  overline: { fontSize: 12, lineHeight: 16, letterSpacing: 0.9 },
};

/** The largest font scale for titles and for labels in controls that cannot grow in width. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const RADII = {
  marker: 11,
  tile: 14,
  button: 16,
  input: 18,
  card: 24,
  panel: 28,
  sheet: 32,
  full: 9999,
};

export const BORDER_WIDTH = 1.2;

export const SIZES = {
  gutter: 20,
  /** The gap between stacked cards. */
  stack: 10,
  touch: 48,
  control: 54,
  tabBar: 72,
  dialog: 350,
};

export const ICON_SIZES = { small: 16, medium: 20, large: 24 };

export const MOTION = {
  spring: { damping: 26, stiffness: 260, mass: 1 },
  entranceDurationMs: 260,
  entranceStaggerMs: 45,
  entranceScale: 0.95,
  ringPulseDurationMs: 2200,
  skeletonPulseDurationMs: 900,
  toastDurationMs: 4000,
  actionToastDurationMs: 7000,
};
