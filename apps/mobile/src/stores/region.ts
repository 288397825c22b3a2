import { create } from 'zustand';

import type { AccountService } from '@/lib/account/account';
import { storedValue } from '@/lib/database/stored-value';

import { currentAccount } from './session';

interface RegionState {
  /** Where the client said they are, as an ISO 3166 code. */
  region?: string;
  /** True when they have neither chosen a region nor declined to. */
  shouldAsk: boolean;
}

const INITIAL: RegionState = { region: undefined, shouldAsk: false };
const savedRegion = storedValue<{ region?: string }>('region');

export const useRegionStore = create<RegionState>(() => INITIAL);

/** Pass nothing to clear it. */
export function chooseRegion(region?: string): void {
  useRegionStore.setState({ region, shouldAsk: false });
  // If the device can't save it, the choice lasts until a restart and Find asks again.
  savedRegion.write(currentAccount().db, { region }).catch(() => undefined);
}

export const regionService: AccountService = {
  async load(db) {
    const saved = await savedRegion.read(db);
    useRegionStore.setState({ ...saved, shouldAsk: !saved });
  },
  start: () => () => useRegionStore.setState(INITIAL),
};
