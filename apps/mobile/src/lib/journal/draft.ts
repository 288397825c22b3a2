import { isSameText, type JournalText } from '@therapist-finder/contract';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { DeviceDatabase } from '../database/device-database';
import { findEntryRow, NO_TEXT, removeEntry, saveEntry, type SeenEntry } from './entries';
import type { JournalRow } from './table';

export interface DraftState {
  phase: 'loading' | 'open' | 'gone';
  text: JournalText;
  /** Counts the times that the text was replaced from the database, not typed. */
  loads: number;
  /** Absent until there is something to save. */
  saved?: Pick<JournalRow, 'id' | 'createdAt' | 'recovered' | 'syncState'>;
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

const isBlank = ({ title, body }: JournalText) => !title?.trim() && !body.trim();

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

  const isUnsaved = () => !isSameText(state.getState().text, seen ?? NO_TEXT);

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
    const { text, phase, saved, failure } = state.getState();
    if (phase !== 'open') return;
    if (isUnsaved() && !isBlank(text)) {
      seen = await saveEntry(db, seen, text, newId);
      const createdAt = saved?.createdAt ?? new Date().toISOString();
      state.setState({
        saved: { id: seen.id, createdAt, recovered: seen.recovered, syncState: 'pending' },
      });
      onWrite();
    }
    if (failure) state.setState({ failure: undefined });
  }

  async function read() {
    const rowId = seen?.id ?? id;
    if (!rowId || isUnsaved()) return;
    const row = await findEntryRow(db, rowId);
    if (isUnsaved()) return;
    if (!row || row.deleted) return state.setState({ phase: 'gone' });

    const { title, body, createdAt, recovered, syncState } = row;
    if (!seen || !isSameText(seen, row)) {
      // Editing a recovered entry shows that it has been noticed, which ends its mark.
      seen = { id: rowId, title, body, recovered: false };
      state.setState(({ loads }) => ({ text: { title, body }, loads: loads + 1 }));
    }
    state.setState({
      phase: 'open',
      saved: { id: rowId, createdAt, recovered, syncState },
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
      const { title, body } = { ...state.getState().text, ...change };
      state.setState({ text: { title: storable(title ?? '') || null, body: storable(body) } });
      void inTurn(write);
    },
    save: () => inTurn(write),
    /** Shows what a sync brought, unless there is typing that it would replace. */
    refresh: () => inTurn(read),
    remove: () => inTurn(remove),
    /** Saves the last of the typing. An entry that was left empty is not kept. */
    close: () => inTurn(() => (seen && isBlank(state.getState().text) ? remove() : write())),
  };
}
