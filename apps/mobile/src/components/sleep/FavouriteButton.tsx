import { IconButton } from '@/components/ui/IconButton';
import { useListening } from '@/hooks/usePlayback';
import { toggleFavourite } from '@/lib/audio/listening';
import { listening } from '@/stores/listening';

export function FavouriteButton({ id }: { id: string }) {
  const isFavourite = useListening(({ favouriteIds }) => favouriteIds.includes(id));
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      onPress={() => toggleFavourite(listening, id)}
    />
  );
}
