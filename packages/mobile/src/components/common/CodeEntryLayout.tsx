// The frame of a screen that takes a sign-in or join code. The server normalises case, spaces, hyphens and digits.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { typography } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { ScreenLayout } from './ScreenLayout';
import { TextField, type TextFieldProps } from './TextField';

interface CodeEntryLayoutProps {
  title: string;
  hint: string;
  field: TextFieldProps & { value: string };
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit(): void;
  onBack(): void;
  /** Shown under the field. */
  children?: ReactNode;
}

const MAX_TYPED_CODE_LENGTH = 24;

export function CodeEntryLayout({
  title,
  hint,
  field,
  submitLabel,
  isSubmitting,
  onSubmit,
  onBack,
  children,
}: CodeEntryLayoutProps): ReactElement {
  const isEmpty = field.value.trim() === '';

  return (
    <ScreenLayout
      title={title}
      onBack={onBack}
      footer={
        <Button
          label={submitLabel}
          isDisabled={isEmpty}
          isLoading={isSubmitting}
          onPress={onSubmit}
        />
      }
    >
      <AppText color="secondaryText">{hint}</AppText>
      <TextField
        {...field}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={isEmpty}
        enterKeyHint="go"
        maxLength={MAX_TYPED_CODE_LENGTH}
        direction="ltr"
        onSubmitEditing={() => !isEmpty && onSubmit()}
        style={styles.input}
      />
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.screenTitle, letterSpacing: 4, textAlign: 'center' },
});
