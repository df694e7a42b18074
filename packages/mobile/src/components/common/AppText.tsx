// Text in one of the app's type styles. It aligns to the start of the layout, and reads in its own direction.
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { getTextDirection } from '../../helpers/formatting/bidirectionalText';
import { useIsRightToLeft } from '../../hooks/common/useLocale';
import type { ColorName } from '../../theme/palettes';
import {
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from '../../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = variant === 'secondary' || variant === 'detail'
    ? 'secondaryText'
    : 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const { children } = textProps;
  const writingDirection = getTextDirection(
    typeof children === 'string' ? children : '',
    useIsRightToLeft() ? 'rtl' : 'ltr'
  );
  // In a right-to-left layout, both platforms draw `left` on the right.
  const textAlign = isCentered ? 'center' : 'left';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: palette[color], textAlign, writingDirection },
        style,
      ]}
    />
  );
}
