import { createJob } from '../jobs';
import { saveDraft } from './cache';
import type { OwnerContext } from './state';

/** The text in each thread's composer, saved on the device as it is typed. */
export function createDrafts(context: OwnerContext<'drafts'>) {
  const { getState, setState, db } = context;
  const draftOf = (id: string) => getState().drafts[id] ?? '';
  const show = (id: string, text: string) =>
    setState({ drafts: { ...getState().drafts, [id]: text } });
  const save = createJob(context, (id) => saveDraft(db, id, draftOf(id)));

  function edit(id: string, text: string) {
    show(id, text);
    void save.request(id);
  }

  return {
    edit,
    flush: save.idle,
    load: (drafts: Record<string, string>) => setState({ drafts }),

    /**
     * Empties the composer at once, and adds `link` on a line of its own.
     * If `send` fails, the text goes back into it.
     */
    async take(id: string, link: string, send: (text: string) => Promise<void>): Promise<void> {
      const text = draftOf(id);
      const body = `${text.trim()}\n${link}`.trim();
      if (!body) return;
      show(id, '');
      try {
        await send(body);
      } catch (error) {
        edit(id, text + draftOf(id));
        throw error;
      }
    },
  };
}
