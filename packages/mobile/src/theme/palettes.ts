// The colours of the light and dark appearances. No other file holds a colour literal.

export type ColorScheme = 'light' | 'dark';

const sharedColors = {
  accentFill: '#0761E0',
  dangerFill: '#D70015',
  deepAccentFill: '#0A3F91',
  warningFill: '#C25E00',
  neutralFill: '#546475',
  freeTraffic: '#1E9E4A',
  slowTraffic: '#F59300',
  heavyTraffic: '#E5202E',
  onFill: '#FFFFFF',
  shadow: '#0000001A',
  backdrop: '#00000066',
  selfHalo: '#0761E040',
};

export const lightPalette = {
  ...sharedColors,
  background: '#FCFCFC',
  field: '#F2F2F7',
  card: '#FFFFFF',
  border: '#E5E5E5',
  outline: '#86868B',
  text: '#000000',
  secondaryText: '#6A6A6A',
  accent: '#0761E0',
  accentTint: '#E8F1FD',
  success: '#2E7D32',
  successTint: '#E8F5E9',
  warning: '#9A5B00',
  warningTint: '#FFF3E0',
  danger: '#D70015',
  dangerTint: '#FFEBEA',
};

export type Palette = typeof lightPalette;

export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  ...sharedColors,
  background: '#1C1C1E',
  field: '#2C2C2E',
  card: '#3A3A3C',
  border: '#545458',
  outline: '#8E8E93',
  text: '#FFFFFF',
  secondaryText: '#AEAEB2',
  accent: '#64B0FF',
  accentTint: '#14294A',
  success: '#30D158',
  successTint: '#1A3A1A',
  warning: '#FFD60A',
  warningTint: '#3A2A10',
  danger: '#FF8A80',
  dangerTint: '#3A1A1A',
};

export const PALETTES: Record<ColorScheme, Palette> = {
  light: lightPalette,
  dark: darkPalette,
};

/** Backgrounds for white initials. None is red, which means SOS. */
export const AVATAR_COLORS = [
  '#0761E0',
  '#00796B',
  '#6A4BC4',
  '#9A5B00',
  '#2E7D32',
  '#A23A8C',
  '#0B6E99',
  '#546475',
] as const;
