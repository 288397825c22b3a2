import type { BreathingPattern, ContentItem } from '@therapist-finder/contract';

import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useBreathPace } from '@/hooks/useBreathPace';

import { BreathPacer, PaceButton } from './BreathPacer';

export function Guide({ item, pattern }: { item: ContentItem; pattern: BreathingPattern }) {
  const pace = useBreathPace(pattern);
  return (
    <StackScreen title={item.title} footer={<PaceButton pace={pace} />}>
      <BreathPacer pattern={pattern} pace={pace} />
      <Text variant="caption" tone="quiet" className="text-center">
        {item.description}
      </Text>
    </StackScreen>
  );
}
