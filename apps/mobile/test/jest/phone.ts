import { memorySqlDriver } from '../support/memory-sql';

/** What a phone keeps between launches of the app. */
export const phone = { sql: memorySqlDriver(), keychain: new Map(), preferences: new Map() };

export function removeApp() {
  phone.sql = memorySqlDriver();
  phone.preferences.clear();
}

export const keyValueStore = {
  getItemSync: (key) => phone.preferences.get(key) ?? null,
  setItemSync: (key, value) => void phone.preferences.set(key, value),
  removeItemSync: (key) => phone.preferences.delete(key),
};

export const secureStore = {
  getItemAsync: async (key) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};
