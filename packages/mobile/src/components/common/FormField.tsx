// A TextField bound to one string value of a react-hook-form form.
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  errorMessage,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      errorMessage={fieldState.error?.message ?? errorMessage}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
