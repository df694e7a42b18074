// A bar above the tabs that names something running, and opens it.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface IndicatorBarProps {
  icon: IconGlyph;
  title: string;
  detail: string;
  onPress(): void;
}

export function IndicatorBar({
  icon,
  title,
  detail,
  onPress,
}: IndicatorBarProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable onPress={() => onPress()} style={styles.bar}>
      <Icon glyph={icon} color="accent" />
      <View style={styles.texts}>
        <AppText variant="row" color="accent" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="detail" color="accent">
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = defineStyles(palette => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    backgroundColor: palette.accentTint,
  },
  texts: { flex: 1 },
}));
