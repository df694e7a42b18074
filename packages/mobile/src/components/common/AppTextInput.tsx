// A bare text input in the app's type and colours.
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAppearance, usePalette } from '../../context/AppearanceContext';
import { useIsRightToLeft } from '../../hooks/common/useLocale';
import { MAX_FONT_SCALE, typography } from '../../theme/tokens';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Defaults to the direction of the app's language. */
  direction?: 'ltr' | 'rtl';
}

export function AppTextInput({
  direction,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const palette = usePalette();
  const appearance = useAppearance();
  const layoutDirection = useIsRightToLeft() ? 'rtl' : 'ltr';
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={appearance}
      placeholderTextColor={palette.secondaryText}
      {...inputProps}
      style={[
        typography.body,
        { color: palette.text },
        styles[direction ?? layoutDirection],
        style,
      ]}
    />
  );
}

// An input's alignment, unlike a Text's, is not mirrored by the layout.
const styles = StyleSheet.create({
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
});
