// Spacing, radii, type and sizes, in points.

import type { TextStyle, ViewStyle } from 'react-native';
import { lightPalette } from './palettes';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  notice: 8,
  card: 10,
  input: 12,
  button: 14,
  floatingCard: 16,
  pill: 20,
  sheet: 22,
  circle: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  drivingTouchTarget: 56,
  input: 50,
  icon: 22,
  smallIcon: 16,
} as const;

export const typography = {
  brand: { fontSize: 36, fontWeight: '700' },
  headline: { fontSize: 28, fontWeight: '700' },
  screenTitle: { fontSize: 20, fontWeight: '600' },
  sheetTitle: { fontSize: 18, fontWeight: '600' },
  cardTitle: { fontSize: 16, fontWeight: '500' },
  button: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, fontWeight: '400' },
  row: { fontSize: 14, fontWeight: '500' },
  secondary: { fontSize: 13, fontWeight: '400' },
  detail: { fontSize: 12, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Only for what floats over the map. */
export const floatingShadow: ViewStyle = {
  boxShadow: `0 2px 8px ${lightPalette.shadow}`,
};

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** The 200% that WCAG asks for. Beyond it, a screen's footer would cover its content. */
export const MAX_FONT_SCALE = 2;
/** Beyond it, one word no longer fits a narrow column of a small phone. */
export const MAX_COMPACT_FONT_SCALE = 1.2;
