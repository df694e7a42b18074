// A text field for a sign-in or join code. The server normalises case, spaces, hyphens and digits.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { typography } from '../../theme/tokens';
import { TextField, type TextFieldProps } from './TextField';

interface CodeFieldProps extends TextFieldProps {
  /** Why the server refused the code. */
  error: unknown;
}

const MAX_TYPED_CODE_LENGTH = 24;

export function CodeField({
  error,
  ...fieldProps
}: CodeFieldProps): ReactElement {
  return (
    <TextField
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="go"
      maxLength={MAX_TYPED_CODE_LENGTH}
      isLeftToRight
      errorMessage={useErrorMessage(error)}
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...typography.screenTitle, letterSpacing: 4, textAlign: 'center' },
});
