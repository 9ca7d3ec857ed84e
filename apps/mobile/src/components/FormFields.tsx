import { NumberField, type NumberFieldProps, TextField, type TextFieldProps } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

type BoundProps = Pick<TextFieldProps, 'ref' | 'value' | 'onChangeText' | 'onBlur' | 'error'>;

interface Binding<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  /** The path of a string value. */
  name: FieldPath<Input>;
}

function useBoundProps<Input extends FieldValues, Output>(
  binding: Binding<Input, Output>,
): BoundProps {
  const { field, fieldState } = useController(binding);
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, onChangeText: onChange, onBlur, error: fieldState.error?.message };
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Binding<Input, Output> & Omit<TextFieldProps, keyof BoundProps>): ReactNode {
  return <TextField {...fieldProps} {...useBoundProps({ control, name })} />;
}

export function FormNumberField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Binding<Input, Output> & Omit<NumberFieldProps, keyof BoundProps>): ReactNode {
  return <NumberField {...fieldProps} {...useBoundProps({ control, name })} />;
}
