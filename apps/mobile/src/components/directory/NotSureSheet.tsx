import { SESSION_FORMATS, type DirectoryFilters } from '@therapist-finder/contract';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { CONCERNS } from '@/constants/concerns';

const WHAT = 'What has been hard lately?';
const HOW = 'How would you like to meet?';
const WAYS_TO_MEET = { online: 'From home, online', in_person: 'In the same room' };

interface Props {
  onAnswer(filters: DirectoryFilters): void;
  onClose(): void;
}

/** Two plain questions that set the filters. The answers themselves are neither kept nor sent. */
export function NotSureSheet({ onAnswer, onClose }: Props) {
  const [concerns, setConcerns] = useState<string[]>([]);
  const [question, setQuestion] = useState(WHAT);

  function finish(format?: DirectoryFilters['format']) {
    const specialty = concerns.flatMap((concern) => CONCERNS[concern] ?? []);
    onAnswer({ specialty: specialty.length > 0 ? specialty : undefined, format, accepting: true });
    onClose();
  }

  const footer =
    question === WHAT ? (
      <Button label={concerns.length > 0 ? 'Next' : 'Skip'} onPress={() => setQuestion(HOW)} />
    ) : (
      <Button label="Back" variant="plain" compact onPress={() => setQuestion(WHAT)} />
    );

  return (
    <Sheet title={question} onClose={onClose} footer={footer}>
      {question === WHAT ? (
        <>
          <Text variant="caption" tone="second">
            Choose any that fit. This only sets the filters: it isn’t a diagnosis, and no therapist
            sees it.
          </Text>
          <ChipGroup
            label={WHAT}
            options={Object.keys(CONCERNS)}
            chosen={concerns}
            onChange={setConcerns}
          />
        </>
      ) : (
        <>
          {SESSION_FORMATS.map((format) => (
            <Button
              key={format}
              label={WAYS_TO_MEET[format]}
              variant="secondary"
              onPress={() => finish(format)}
            />
          ))}
          <Button label="Either is fine" variant="secondary" onPress={() => finish()} />
        </>
      )}
    </Sheet>
  );
}
