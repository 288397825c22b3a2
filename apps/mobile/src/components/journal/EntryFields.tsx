import { journalTextSchema, TEXT_LIMITS, type JournalText } from '@therapist-finder/contract';
import { useId, useRef, useState, type ComponentRef } from 'react';
import { TextInput } from 'react-native';

import { ErrorText } from '@/components/ui/Text';
import { CharacterCounter } from '@/components/ui/TextField';
import { describeHeld } from '@/constants/wording';
import { usePalette } from '@/hooks/usePalette';

const FIELD = 'border-divider px-0 text-main web:outline-none';

interface Props {
  text: JournalText;
  onChange(change: Partial<JournalText>): void;
}

/**
 * The inputs own their text, since sending 20,000 characters back on each key makes a phone's cursor
 * jump. To replace it, give this a new `key`.
 */
export function EntryFields({ text, onChange }: Props) {
  const palette = usePalette();
  const bodyInput = useRef<ComponentRef<typeof TextInput>>(null);
  const [first] = useState(text);
  const [titleNote, bodyNote] = [useId(), useId()];
  const issues = journalTextSchema.safeParse(text).error?.issues ?? [];
  const problemOf = (field: string) => issues.find(({ path }) => path[0] === field)?.message;
  const [titleProblem, bodyProblem] = [problemOf('title'), problemOf('body')];

  return (
    <>
      <TextInput
        aria-label="Title"
        aria-invalid={Boolean(titleProblem)}
        aria-describedby={titleProblem && titleNote}
        placeholder="Title (optional)"
        placeholderTextColor={palette.quiet}
        defaultValue={first.title ?? ''}
        enterKeyHint="next"
        className={`${FIELD} min-h-12 border-b py-2 text-title font-semibold focus:border-action`}
        onChangeText={(title) => onChange({ title })}
        onSubmitEditing={() => bodyInput.current?.focus()}
      />
      <ErrorText id={titleNote} text={titleProblem && describeHeld(titleProblem)} />
      <CharacterCounter text={text.title ?? ''} limit={TEXT_LIMITS.journalTitle} />
      <TextInput
        ref={bodyInput}
        aria-label="Entry"
        aria-invalid={Boolean(bodyProblem)}
        aria-describedby={bodyProblem && bodyNote}
        placeholder="What’s on your mind?"
        placeholderTextColor={palette.quiet}
        defaultValue={first.body}
        autoFocus={!first.title && !first.body}
        multiline
        textAlignVertical="top"
        className={`${FIELD} flex-1 py-2 text-body`}
        onChangeText={(body) => onChange({ body })}
      />
      <ErrorText id={bodyNote} text={bodyProblem && describeHeld(bodyProblem)} />
      <CharacterCounter text={text.body} limit={TEXT_LIMITS.journalBody} />
    </>
  );
}
