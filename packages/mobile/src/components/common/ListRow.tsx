// A flat row. With `onPress` it is a button, and ends in a chevron unless `trailing` is given.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconGlyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  isDestructive = false,
  onPress,
  trailing = onPress && (
    <Icon glyph={ChevronRight} color="outline" size={sizes.smallIcon} />
  ),
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'text';
  const isValueBelow = useIsLargeText();
  const valueText = value !== undefined && (
    <AppText
      variant="row"
      color="secondaryText"
      style={!isValueBelow && styles.value}
    >
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon && <Icon glyph={icon} color={color} />}
      {leading}
      <View style={styles.texts}>
        <AppText color={color}>{title}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {isValueBelow && valueText}
      </View>
      {!isValueBelow && valueText}
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      {...accessibilityProps}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
});
