import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'defaultValue' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Replaces the message of the field's error, for a schema without user-facing messages. */
  invalidMessage?: string;
};

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  invalidMessage,
  onChangeText,
  onBlur,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error && (invalidMessage ?? fieldState.error.message)}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
