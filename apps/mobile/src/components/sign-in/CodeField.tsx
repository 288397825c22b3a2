import { SIGN_IN_LIMITS } from '@therapist-finder/contract';
import { useWatch, type Control, type Path } from 'react-hook-form';

import { FormField } from '@/components/ui/FormField';
import type { TextFieldProps } from '@/components/ui/TextField';

const SHORT = { fontSize: 28, lineHeight: 34, letterSpacing: 8, textAlign: 'center' } as const;
const LONG = { ...SHORT, fontSize: 18, letterSpacing: 1 };

interface Props<Typed extends { code: string }, Valid> extends Partial<TextFieldProps> {
  control: Control<Typed, unknown, Valid>;
}

export function CodeField<Typed extends { code: string }, Valid>(props: Props<Typed, Valid>) {
  const name = 'code' as Path<Typed>;
  const typed: string = useWatch({ control: props.control, name });
  return (
    <FormField
      {...props}
      name={name}
      label="Code"
      inputMode="numeric"
      autoComplete="one-time-code"
      style={typed.replace(/\s/g, '').length > SIGN_IN_LIMITS.codeDigits ? LONG : SHORT}
    />
  );
}
