import Storage from 'expo-sqlite/kv-store';

export const keyValueStore = {
  getItem: (key: string) => Storage.getItemSync(key),
  setItem: (key: string, value: string) => Storage.setItemSync(key, value),
  removeItem: (key: string): void => void Storage.removeItemSync(key),
};
