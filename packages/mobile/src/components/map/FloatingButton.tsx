// A labelled button over the map, large enough to press while driving.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/palettes';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconGlyph } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FloatingCard } from './FloatingCard';

interface FloatingButtonProps {
  icon: IconGlyph;
  iconColor: ColorName;
  label: string;
  onPress(): void;
}

export function FloatingButton({
  icon,
  iconColor,
  label,
  onPress,
}: FloatingButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.shrinkable}>
      <FloatingCard style={styles.card}>
        <Icon
          glyph={icon}
          color={iconColor}
          size={sizes.drivingTouchTarget / 2}
        />
        <AppText variant="button" numberOfLines={1} style={styles.shrinkable}>
          {label}
        </AppText>
      </FloatingCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  card: {
    minHeight: sizes.drivingTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.circle,
  },
});
