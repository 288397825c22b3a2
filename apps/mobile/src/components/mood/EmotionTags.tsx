import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EMOTIONS } from '@/constants/mood';

const ALWAYS_SHOWN = EMOTIONS.slice(0, 3);

interface Props {
  tags: string[];
  onChange(tags: string[]): void;
}

export function EmotionTags({ tags, onChange }: Props) {
  const [isOpen, setOpen] = useState(false);
  const options = isOpen ? EMOTIONS : ALWAYS_SHOWN;
  return (
    <ChipGroup label="Emotions" options={options} chosen={tags} onChange={onChange}>
      <Chip
        role="button"
        label={isOpen ? 'Fewer' : 'More'}
        aria-expanded={isOpen}
        selected={false}
        onPress={() => setOpen(!isOpen)}
      />
    </ChipGroup>
  );
}
