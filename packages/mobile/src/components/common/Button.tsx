// A labelled button. A spinner replaces its label while it works.
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import type { ColorName } from '../../theme/palettes';
import { DISABLED_OPACITY, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'plain' | 'destructive' | 'emergency';

export interface ButtonProps {
  label: string;
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconGlyph;
  /** Smaller, for a button inside a row or a card. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const VARIANT_COLORS: Record<
  ButtonVariant,
  { label: ColorName; fill?: ColorName }
> = {
  primary: { label: 'onFill', fill: 'accentFill' },
  secondary: { label: 'accent', fill: 'field' },
  plain: { label: 'accent' },
  destructive: { label: 'danger', fill: 'field' },
  emergency: { label: 'onFill', fill: 'dangerFill' },
};
const ICON_SIZE = 18;

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const colors = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        colors.fill && { backgroundColor: palette[colors.fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={palette[colors.label]} />
      ) : (
        <>
          {icon && <Icon glyph={icon} color={colors.label} size={ICON_SIZE} />}
          <AppText
            variant={isCompact ? 'row' : 'button'}
            color={colors.label}
            isCentered
            style={styles.label}
          >
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.input,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.input },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, fontWeight: '600' },
});
