// A flat outlined surface. With `onPress`, the whole card is a button.
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { radii, spacing } from '../../theme/tokens';
import { Touchable } from './Touchable';

interface CardProps {
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  children: ReactNode;
}

export function Card({
  isSelected,
  style,
  onPress,
  children,
}: CardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  return onPress ? (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const createStyles = defineStyles(palette => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.card,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent },
}));
