import { countCharacters } from '@therapist-finder/contract';
import { clsx } from 'clsx';
import { useId, type ComponentRef, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Text } from './Text';

/** No line height on a phone: iOS puts all of the extra room above a field's text. */
export const SINGLE_LINE = 'min-h-12 text-[1rem] web:leading-6';

/** Appears as the limit nears. Text is never cut: past the limit, it counts in red. */
export function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const count = text.length < limit * 0.8 ? 0 : countCharacters(text);
  if (count < limit * 0.8) return null;
  return (
    <Text variant="small" tone={count > limit ? 'error' : 'quiet'} className="text-right">
      {`${count.toLocaleString()} / ${limit.toLocaleString()}`}
    </Text>
  );
}

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  /** The label is then only for screen readers. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  limit?: number;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  limit,
  className,
  ...input
}: TextFieldProps) {
  const palette = usePalette();
  const noteId = useId();
  const note = error ?? hint;
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Text aria-hidden variant="caption" tone="second">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={note && noteId}
        accessibilityHint={note}
        placeholderTextColor={palette.quiet}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={clsx(
          'rounded-md border bg-card px-4 py-3 text-main web:scroll-my-20',
          input.multiline ? 'min-h-32 text-body' : SINGLE_LINE,
          error
            ? 'border-error web:outline-error'
            : 'border-outline focus:border-action web:outline-action',
          className,
        )}
        {...input}
      />
      {note ? (
        <Text
          key={error}
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'error' : 'quiet'}
        >
          {note}
        </Text>
      ) : null}
      {limit !== undefined && <CharacterCounter text={input.value} limit={limit} />}
    </View>
  );
}
