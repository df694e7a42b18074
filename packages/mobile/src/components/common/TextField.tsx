// A labelled text input with its hint or error below.
import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  defineStyles,
  useAppearance,
  usePalette,
  useThemedStyles,
} from '../../context/AppearanceContext';
import { useIsRightToLeft } from '../../hooks/common/useLocale';
import {
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme/tokens';
import { AppText } from './AppText';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  errorMessage?: string;
  /** For addresses, codes and phone numbers, whatever the app's language. */
  isLeftToRight?: boolean;
}

export function TextField({
  label,
  hint,
  errorMessage,
  isLeftToRight = false,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const palette = usePalette();
  const appearance = useAppearance();
  const isRightToLeft = useIsRightToLeft() && !isLeftToRight;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="row" aria-hidden>
        {label}
      </AppText>
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        aria-label={label}
        keyboardAppearance={appearance}
        placeholderTextColor={palette.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isRightToLeft ? styles.rightToLeft : styles.leftToRight,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
      />
      {errorMessage === undefined ? (
        hint !== undefined && <AppText variant="secondary">{hint}</AppText>
      ) : (
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="danger"
        >
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  field: { gap: spacing.sm },
  input: {
    ...typography.body,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radii.input,
    color: palette.text,
  },
  // An input's alignment, unlike a Text's, is not mirrored by the layout.
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  leftToRight: { textAlign: 'left', writingDirection: 'ltr' },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
}));
