import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface Props<Typed extends FieldValues, Valid> extends Omit<TextFieldProps, 'value'> {
  control: Control<Typed, unknown, Valid>;
  name: Path<Typed>;
}

/** A `TextField` bound to one of a form's values, with that value's error beside it. */
export function FormField<Typed extends FieldValues, Valid>({
  control,
  name,
  onChangeText,
  ...props
}: Props<Typed, Valid>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
