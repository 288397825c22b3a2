const REMEMBERED_KEYS = 20_000;

/** Returns a test that passes only the first time it sees a key, for as long as it remembers. */
export function createDuplicateFilter(): (key: string) => boolean {
  let recent = new Set<string>();
  let older = new Set<string>();
  return (key) => {
    if (recent.has(key) || older.has(key)) return false;
    if (recent.size === REMEMBERED_KEYS) [older, recent] = [recent, new Set()];
    recent.add(key);
    return true;
  };
}
