import { isSameText, type JournalText } from '@therapist-finder/contract';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { DeviceDatabase } from '../database/device-database';
import {
  findEntryRow,
  findSeenRow,
  listCopies,
  NO_TEXT,
  removeEntry,
  saveEntry,
  type SeenEntry,
} from './entries';
import type { JournalRow } from './table';

export interface DraftState {
  phase: 'loading' | 'open' | 'gone';
  text: JournalText;
  /** Counts the times that the text was replaced from the database, not typed. */
  loads: number;
  /** Absent until there is something to save. */
  saved?: Pick<JournalRow, 'id' | 'createdAt' | 'recovered' | 'syncState'>;
  /** What another device did to the entry while it was open here. */
  elsewhere?: 'edited' | 'edited-too' | 'deleted';
  /** The device could not store or read the entry. What was typed is still in `text`. */
  failure?: unknown;
}

interface DraftSetup {
  db: DeviceDatabase;
  /** Absent for a new entry. */
  id?: string;
  newId(): string;
  onWrite(): void;
}

export const isBlank = ({ title, body }: JournalText) => !title?.trim() && !body.trim();

const sizeOf = ({ title, body }: JournalText) => (title?.length ?? 0) + body.length;

/** SQLite would not give these back as they went in, and the entry would seem to have changed. */
const storable = (typed: string) =>
  typed.replace(/^\ufeff+/, '').replace(/[\0\ud800-\udfff]/gu, '\ufffd');

/**
 * One entry while it is being written. Every keystroke is saved at once, and those that come during
 * a save go together in the next, so there is no delay in which closing the app could lose them.
 */
export function openDraft({ db, id, newId, onWrite }: DraftSetup) {
  const state = createStore<DraftState>(() => ({
    phase: id ? 'loading' : 'open',
    text: NO_TEXT,
    loads: 0,
  }));
  const turns = new Mutex();
  let seen: SeenEntry | undefined;
  let hasTyped = false;
  let copyCount = 0;
  let beforeErasing = NO_TEXT;

  /** Erasing everything is no way to delete: the entry goes back to what it said before. */
  function textToKeep() {
    const { text } = state.getState();
    return isBlank(text) ? beforeErasing : text;
  }

  const isUnsaved = () => !isSameText(textToKeep(), seen ?? NO_TEXT);

  /** Resolves to whether `work` succeeded. */
  const inTurn = (work: () => Promise<void>) =>
    turns.runExclusive(work).then(
      () => true,
      (failure: unknown) => {
        state.setState({ failure });
        return false;
      },
    );

  async function write() {
    const { phase, failure, elsewhere } = state.getState();
    if (phase !== 'open') return;
    if (isUnsaved()) {
      seen = await saveEntry(db, seen, textToKeep(), newId);
      const { createdAt, recovered } = seen;
      state.setState({
        saved: { id: seen.id, createdAt, recovered, syncState: 'pending' },
        elsewhere: elsewhere === 'edited-too' ? elsewhere : undefined,
      });
      onWrite();
    }
    if (failure) state.setState({ failure: undefined });
  }

  async function read() {
    if (isUnsaved() || !(seen ?? id) || state.getState().phase === 'gone') return;
    const row = await (seen ? findSeenRow(db, seen) : findEntryRow(db, id!));
    const copies = row ? await listCopies(db, row) : [];
    if (isUnsaved()) return;
    if (!row || row.deleted) {
      // Someone who is writing keeps their text, and can go on with it as a new entry.
      return state.setState({ elsewhere: 'deleted', phase: hasTyped ? 'open' : 'gone' });
    }

    const { title, body, createdAt, recovered, syncState } = row;
    if (!seen || !isSameText(seen, row)) {
      const elsewhere = seen && 'edited';
      // Editing a recovered entry shows that it has been noticed, which ends its mark.
      seen = { id: row.id, title, body, createdAt, recovered: false };
      beforeErasing = { title, body };
      state.setState(({ loads }) => ({ text: { title, body }, loads: loads + 1, elsewhere }));
    } else if (row.id !== seen.id) {
      seen = { ...seen, id: row.id, recovered: true };
      state.setState({ elsewhere: undefined });
    } else if (copies.length > copyCount) {
      state.setState({ elsewhere: 'edited-too' });
    }
    copyCount = copies.length;
    state.setState({
      phase: 'open',
      saved: { id: row.id, createdAt, recovered, syncState },
      failure: undefined,
    });
  }

  async function remove() {
    if (seen) await removeEntry(db, seen);
    state.setState({ phase: 'gone' });
    onWrite();
  }

  return {
    state,
    edit(change: Partial<JournalText>) {
      const before = state.getState().text;
      const { title, body } = { ...before, ...change };
      const text = { title: storable(title ?? '') || null, body: storable(body) };
      if (!isBlank(text) && sizeOf(text) >= sizeOf(before)) beforeErasing = text;
      hasTyped = true;
      state.setState({ text });
      void inTurn(write);
    },
    save: () => inTurn(write),
    /** Shows what a sync brought, unless there is typing that it would replace. */
    refresh: () => inTurn(read),
    remove: () => inTurn(remove),
  };
}
