import { Guide } from '@/components/breathing/Guide';
import { MissingItem } from '@/components/wellbeing/MissingItem';
import type { ScreenProps } from '@/constants/routes';
import { useCatalogItem } from '@/hooks/useCatalog';

export function BreathingScreen({ route }: ScreenProps<'Breathing'>) {
  const item = useCatalogItem(route.params.itemId);
  if (!item?.breathing_pattern) return <MissingItem />;
  return <Guide item={item} pattern={item.breathing_pattern} />;
}
