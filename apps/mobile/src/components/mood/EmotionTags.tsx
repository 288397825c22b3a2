import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { EMOTIONS } from '@/constants/mood';

const ALWAYS_SHOWN = EMOTIONS.slice(0, 3);

interface Props {
  tags: string[];
  onChange(tags: string[]): void;
}

export function EmotionTags({ tags, onChange }: Props) {
  const [isOpen, setOpen] = useState(false);
  const shown = new Set([...(isOpen ? EMOTIONS : ALWAYS_SHOWN), ...tags]);
  const toggle = (tag: string) =>
    onChange(tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag]);

  return (
    <View role="group" aria-label="Emotions" className="flex-row flex-wrap gap-x-2">
      {[...shown].map((tag) => (
        <Chip key={tag} label={tag} selected={tags.includes(tag)} onPress={() => toggle(tag)} />
      ))}
      <Chip
        role="button"
        label={isOpen ? 'Fewer' : 'More'}
        aria-expanded={isOpen}
        selected={false}
        onPress={() => setOpen(!isOpen)}
      />
    </View>
  );
}
