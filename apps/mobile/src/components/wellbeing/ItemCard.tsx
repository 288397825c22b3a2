import type { ContentItem } from '@therapist-finder/contract';

import { useNeedsNetwork } from '@/hooks/useDownloads';
import { useOpenItem } from '@/hooks/useOpenItem';
import { useIsPlaying, useListening } from '@/hooks/usePlayback';
import { opensInPlayer } from '@/lib/audio/selection';
import { itemSummary } from '@/lib/catalog/labels';

import { CoverCard } from './CoverCard';

export function ItemCard({ item, className }: { item: ContentItem; className?: string }) {
  const open = useOpenItem();
  const isPlaying = useIsPlaying(item.id);
  const isHeard = useListening(({ heardIds }) => heardIds.includes(item.id));
  return (
    <CoverCard
      title={item.title}
      summary={itemSummary(item)}
      items={[item]}
      mark={isPlaying ? 'Playing' : isHeard ? 'Heard' : undefined}
      needsNetwork={useNeedsNetwork(item) && opensInPlayer(item)}
      className={className}
      onPress={() => open(item)}
    />
  );
}
