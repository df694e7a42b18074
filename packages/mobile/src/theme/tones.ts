// The pairs of text colour and tint that give a status its meaning.
import type { ColorName } from './palettes';

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

export const TONE_COLORS: Record<
  Tone,
  { foreground: ColorName; tint: ColorName }
> = {
  accent: { foreground: 'accent', tint: 'accentTint' },
  success: { foreground: 'success', tint: 'successTint' },
  warning: { foreground: 'warning', tint: 'warningTint' },
  danger: { foreground: 'danger', tint: 'dangerTint' },
  neutral: { foreground: 'secondaryText', tint: 'field' },
};
