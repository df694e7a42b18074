// A card that floats over the map.

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { floatingShadow, radii, spacing } from '../../theme/tokens';

export function FloatingCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  return <View {...viewProps} style={[styles.card, style]} />;
}

const createStyles = defineStyles(palette => ({
  card: {
    ...floatingShadow,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.floatingCard,
    backgroundColor: palette.card,
  },
}));
