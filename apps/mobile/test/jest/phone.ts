import { memorySqlDriver } from '../support/memory-sql';

/** What a phone keeps between launches of the app. */
export const phone = { sql: memorySqlDriver(), keychain: new Map() };

export function removeApp() {
  phone.sql = memorySqlDriver();
}

export const secureStore = {
  getItemAsync: async (key) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};
