// A round button that shows only an icon.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import type { ColorName } from '../../theme/palettes';
import {
  DISABLED_OPACITY,
  floatingShadow,
  radii,
  sizes,
} from '../../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'tinted' | 'filled' | 'floating';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  variant?: IconButtonVariant;
  size?: number;
  isDisabled?: boolean;
  onPress(): void;
}

const VARIANT_COLORS: Record<
  IconButtonVariant,
  { icon: ColorName; fill?: ColorName }
> = {
  plain: { icon: 'text' },
  tinted: { icon: 'accent', fill: 'field' },
  filled: { icon: 'onFill', fill: 'accentFill' },
  floating: { icon: 'text', fill: 'card' },
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = sizes.touchTarget,
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const colors = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        colors.fill && { backgroundColor: palette[colors.fill] },
        variant === 'floating' && floatingShadow,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon glyph={icon} color={colors.icon} size={size / 2} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
