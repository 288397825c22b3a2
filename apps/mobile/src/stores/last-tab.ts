import type { AccountService } from '@/lib/account/account';
import { preferences } from '@/lib/preferences/storage';

const KEY = 'last-tab';

/** The tab that the app was left on, if it is one of `tabs`. */
export function lastTab<Tab extends string>(tabs: readonly Tab[]): Tab | undefined {
  const saved = preferences.getItem(KEY);
  return tabs.find((tab) => tab === saved);
}

export function rememberTab(tab: string): void {
  preferences.setItem(KEY, tab);
}

export const lastTabService: AccountService = {
  erase: async () => preferences.removeItem(KEY),
};
