const light = {
  primary: '#1976d2',
  onPrimary: '#ffffff',
  accent: '#1565c0',
  header: '#1976d2',
  onHeader: '#ffffff',
  page: '#f5f5f5',
  card: '#ffffff',
  dialog: '#ffffff',
  selected: '#e3f2fd',
  border: '#e0e0e0',
  /** The edge of a field, which must stand out at 3:1. */
  outline: '#8c8c8c',
  text: '#333333',
  muted: '#666666',
  success: '#256d29',
  warning: '#9a4d00',
  error: '#c62828',
  successTint: '#e8f5e9',
  warningTint: '#fff3e0',
  errorTint: '#ffebee',
  mutedTint: '#eeeeee',
};
export type Colors = typeof light;

const dark: Colors = {
  primary: '#64b5f6',
  onPrimary: '#0b1f33',
  accent: '#90caf9',
  header: '#17324a',
  onHeader: '#ffffff',
  page: '#121212',
  card: '#1e1e1e',
  dialog: '#2c2c2c',
  selected: '#17324a',
  border: '#383838',
  outline: '#7a7a7a',
  text: '#e0e0e0',
  muted: '#a8a8a8',
  success: '#81c784',
  warning: '#ffb74d',
  error: '#ff8a80',
  successTint: '#1b3320',
  warningTint: '#3d2c12',
  errorTint: '#42201f',
  mutedTint: '#333333',
};

export const palettes = {light, dark};
export type Mode = keyof typeof palettes;

/** For a chart's series, in order. The last, a grey, stands for all the rest. */
export const seriesColors: Record<Mode, string[]> = {
  light: [
    light.primary,
    '#e67700',
    '#2e9e5b',
    '#8e5bc8',
    '#00a0b0',
    light.outline,
  ],
  dark: [
    dark.primary,
    '#ffb74d',
    '#81c784',
    '#ce93d8',
    '#4dd0e1',
    dark.outline,
  ],
};

/** Each colour of text, with the ground that a badge or notice gives it. */
export const tintOf = {
  text: 'mutedTint',
  muted: 'mutedTint',
  accent: 'selected',
  success: 'successTint',
  warning: 'warningTint',
  error: 'errorTint',
} as const;
export type Tone = keyof typeof tintOf;

export const fontSize = {
  caption: 12,
  small: 14,
  body: 16,
  title: 18,
  figure: 28,
};
export const space = {xs: 4, sm: 8, md: 10, lg: 15, xl: 24};
export const radius = {control: 8, card: 10, pill: 999};
export const size = {
  target: 48,
  roundButton: 56,
  calendar: 354,
  dialog: 440,
  listPane: 440,
  content: 760,
  wideContent: 1160,
  wideWindow: 1000,
};
