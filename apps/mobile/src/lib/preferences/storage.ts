import Storage from 'expo-sqlite/kv-store';

/** Short settings that the first frame needs, and that can't wait for the device's database. */
export const preferences = {
  getItem: (key: string) => Storage.getItemSync(key),
  setItem: (key: string, value: string) => Storage.setItemSync(key, value),
  removeItem: (key: string): void => void Storage.removeItemSync(key),
};
