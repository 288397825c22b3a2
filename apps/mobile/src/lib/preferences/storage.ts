import { keyValueStore } from './key-value-store';

/** The store throws on a full disk, and on a phone an uncaught error closes the app. */
function unlessFailing<Result>(action: () => Result): Result | null {
  try {
    return action();
  } catch {
    return null;
  }
}

/**
 * Short settings that the first frame needs, and that can't wait for the device's database. One that
 * can't be read or saved goes back to its default at the next start.
 */
export const preferences = {
  getItem: (key: string) => unlessFailing(() => keyValueStore.getItem(key)),
  setItem: (key: string, value: string) =>
    void unlessFailing(() => keyValueStore.setItem(key, value)),
  removeItem: (key: string) => void unlessFailing(() => keyValueStore.removeItem(key)),
};
