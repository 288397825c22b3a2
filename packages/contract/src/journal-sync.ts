import {
  isSameText,
  type JournalEntry,
  type JournalRemoval,
  type JournalWrite,
  type JournalWriteReply,
} from './journal';
import {
  copyIdsOf,
  journalEntryNotFound,
  settleJournalRemoval,
  settleJournalWrite,
  toJournalChange,
  type JournalContext,
  type JournalOutcome,
  type JournalRecord,
} from './journal-rules';

/** One person's entries, locked against other writers. */
export interface JournalStore extends JournalContext {
  userId: string;
  find(id: string): Promise<JournalRecord | undefined>;
  /** Resolves to false if the id is taken. */
  insert(record: JournalRecord): Promise<boolean>;
  update(record: JournalRecord): Promise<void>;
}

async function apply(
  store: JournalStore,
  before: JournalRecord | undefined,
  { stored, recovered, outdated }: JournalOutcome,
) {
  // The copy comes first, so a device never learns of the change without it.
  if (recovered) await store.insert(recovered);
  if (!before) {
    // An id that is taken, yet out of sight, is someone else's.
    if (!(await store.insert(stored))) throw journalEntryNotFound();
  } else if (stored !== before) {
    await store.update(stored);
  }
  if (!outdated) return;
  const copy = await store.find(outdated.id);
  if (copy?.updated_at === outdated.base_updated_at && !copy.deleted) {
    await store.update(settleJournalRemoval(copy, { id: copy.id }, store).stored);
  }
}

/** Returns what then stands and, if that is other text, the entry that holds the written text. */
export async function writeJournalEntry(
  store: JournalStore,
  write: JournalWrite,
): Promise<JournalWriteReply> {
  const before = await store.find(write.id);
  const outcome = settleJournalWrite(before, write, store);
  await apply(store, before, outcome);

  const stored = toJournalChange(outcome.stored, store.userId);
  const holdsText = (record: JournalRecord) => !record.deleted && isSameText(record, write);
  if (holdsText(outcome.stored)) return stored;
  for (const id of copyIdsOf(write, store)) {
    const copy = await store.find(id);
    if (copy && holdsText(copy)) {
      return { ...stored, recovered_as: toJournalChange(copy, store.userId) as JournalEntry };
    }
  }
  return stored;
}

export async function removeJournalEntry(
  store: JournalStore,
  removal: JournalRemoval & { id: string },
) {
  const before = await store.find(removal.id);
  await apply(store, before, settleJournalRemoval(before, removal, store));
}
