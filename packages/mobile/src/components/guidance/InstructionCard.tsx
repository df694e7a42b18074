// The blue card at the top of the Navigation screen: a symbol, a headline and one more line.

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { spacing, type TextVariant } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { FloatingCard } from '../map/FloatingCard';

interface InstructionCardProps {
  symbol: ReactNode;
  headline: string;
  headlineVariant: TextVariant;
  detail: string;
  accessibilityLabel?: string;
}

export const INSTRUCTION_SYMBOL_SIZE = 60;

/** The text is already large, and a taller card would cover the road ahead. */
const MAX_INSTRUCTION_FONT_SCALE = 1.3;

export function InstructionCard({
  symbol,
  headline,
  headlineVariant,
  detail,
  accessibilityLabel,
}: InstructionCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  return (
    <FloatingCard
      accessible
      role="heading"
      aria-label={accessibilityLabel}
      style={styles.card}
    >
      <View style={styles.symbol}>{symbol}</View>
      <View style={styles.texts}>
        <AppText
          variant={headlineVariant}
          color="onFill"
          maxFontSizeMultiplier={MAX_INSTRUCTION_FONT_SCALE}
        >
          {headline}
        </AppText>
        <AppText
          variant="sheetTitle"
          color="onFill"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_INSTRUCTION_FONT_SCALE}
          style={styles.detail}
        >
          {detail}
        </AppText>
      </View>
    </FloatingCard>
  );
}

const createStyles = defineStyles(palette => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
    backgroundColor: palette.accentFill,
  },
  symbol: {
    width: INSTRUCTION_SYMBOL_SIZE,
    height: INSTRUCTION_SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
  detail: { fontWeight: '500' },
}));
