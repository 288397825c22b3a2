import { createJob } from '../jobs';
import { without } from '../without';
import { saveDraft } from './cache';
import type { Link } from './link';
import type { ChatContext } from './state';

const TYPING_SIGNAL_EVERY_MS = 3000;
const TYPING_SHOWN_FOR_MS = 5000;

/** Messages that are still being written: this side's drafts, and the other side's typing. */
export function trackComposing(context: ChatContext, link: Link) {
  const { store, db, signal } = context;
  const lastSignalled = new Map<string, number>();
  const typingTimers = new Map<string, ReturnType<typeof setTimeout>>();
  signal.addEventListener('abort', () => typingTimers.forEach((timer) => clearTimeout(timer)));

  const draftOf = (id: string) => store.getState().drafts[id] ?? '';
  const save = createJob(context, (id) => saveDraft(db, id, draftOf(id)));

  function showDraft(id: string, text: string) {
    store.setState(({ drafts }) => ({ drafts: { ...drafts, [id]: text } }));
  }

  function setDraft(id: string, text: string) {
    showDraft(id, text);
    void save.request(id);
  }

  function peerStopped(id: string) {
    clearTimeout(typingTimers.get(id));
    const { typing } = store.getState();
    if (typing[id]) store.setState({ typing: without(typing, id) });
  }

  return {
    flush: save.idle,
    peerStopped,

    peerTyped(id: string) {
      clearTimeout(typingTimers.get(id));
      typingTimers.set(id, setTimeout(peerStopped, TYPING_SHOWN_FOR_MS, id));
      store.setState(({ typing }) => ({ typing: { ...typing, [id]: true } }));
    },

    editDraft(id: string, text: string) {
      setDraft(id, text);
      if (!text.trim() || Date.now() - (lastSignalled.get(id) ?? 0) < TYPING_SIGNAL_EVERY_MS)
        return;
      lastSignalled.set(id, Date.now());
      link.call(async (open) => open.signalTyping({ connection_id: id })).catch(() => undefined);
    },

    /** Empties the composer at once. If `keep` fails, the text goes back into it. */
    async takeDraft(id: string, keep: (text: string) => Promise<void>): Promise<void> {
      const text = draftOf(id);
      if (!text.trim()) return;
      showDraft(id, '');
      lastSignalled.delete(id);
      try {
        await keep(text);
      } catch (error) {
        setDraft(id, text + draftOf(id));
        throw error;
      }
    },
  };
}
