import { useAccount } from './useAccount';
import { useOpenTab } from './useOpenTab';

/** An empty screen's way to the catalog. Therapists have no Wellbeing tab, and so get none. */
export function useBrowseWellbeing() {
  const openTab = useOpenTab();
  if (useAccount().role !== 'client') return undefined;
  return { label: 'Browse Wellbeing', onPress: () => openTab('Wellbeing') };
}
