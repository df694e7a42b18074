// A labelled text input with its hint or error below.
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  hint,
  errorMessage,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="row" aria-hidden>
        {label}
      </AppText>
      <AppTextInput
        {...inputProps}
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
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
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radii.input,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
}));
