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
  detail?: string;
  isEmergency?: boolean;
  onPress(): void;
}

export function IndicatorBar({
  icon,
  title,
  detail,
  isEmergency = false,
  onPress,
}: IndicatorBarProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const color = isEmergency ? 'onFill' : 'accent';
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.bar, isEmergency && styles.emergency]}
    >
      <Icon glyph={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant={isEmergency ? 'button' : 'row'} color={color}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color={color}>
            {detail}
          </AppText>
        )}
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
  emergency: { backgroundColor: palette.dangerFill },
  texts: { flex: 1 },
}));
