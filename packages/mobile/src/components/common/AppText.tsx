// Text in one of the app's type styles, aligned to the start of the layout.
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { useIsRightToLeft } from '../../hooks/common/useLocale';
import type { ColorName } from '../../theme/palettes';
import { typography, type TextVariant } from '../../theme/tokens';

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
  const writingDirection = useIsRightToLeft() ? 'rtl' : 'ltr';
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: palette[color], writingDirection },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
