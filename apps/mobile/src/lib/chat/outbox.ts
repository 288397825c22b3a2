import { messageBodySchema, parseOrRefuse, Refusal } from '@therapist-finder/contract';

import { retryDelayMs } from '../api/retry-delay';
import { createJob, pause } from '../jobs';
import { queueUnsent, removeUnsent, saveDraft, saveOutcome } from './cache';
import type { History } from './history';
import type { Link } from './link';
import { hasFailed, isLinked, type ChatContext, type Unsent } from './state';
import { LinkLost } from './transport';

/**
 * Sends each thread's messages one at a time, in the order they were written. One that fails for
 * good stays in view, marked, and the rest go on.
 */
export function keepOutbox(
  context: ChatContext,
  link: Link,
  history: History,
  newId: () => string,
) {
  const { store, db, signal, backoffMs } = context;

  const find = (tempId: string) =>
    store.getState().outbox.find((unsent) => unsent.client_temp_id === tempId);
  const others = (tempId: string) =>
    store.getState().outbox.filter((unsent) => unsent.client_temp_id !== tempId);

  function replace(changed: Unsent) {
    store.setState(({ outbox }) => ({
      outbox: outbox.map((it) => (it.client_temp_id === changed.client_temp_id ? changed : it)),
    }));
  }

  async function handleFailure(unsent: Unsent, error: unknown) {
    if (error instanceof LinkLost) return;
    const refusal = error instanceof Refusal ? error : undefined;
    if (refusal?.detail.code === 'rate_limited') {
      return pause(retryDelayMs(refusal, backoffMs(0)), signal);
    }
    const failed =
      refusal && !refusal.isTemporary
        ? { ...unsent, refusal: refusal.message }
        : { ...unsent, failures: unsent.failures + 1 };
    await saveOutcome(db, failed);
    replace(failed);
    if (!hasFailed(failed)) await pause(backoffMs(failed.failures), signal);
  }

  async function deliver(unsent: Unsent) {
    const { connection_id, body, client_temp_id } = unsent;
    try {
      const stored = await link.call((open) => open.send({ connection_id, body, client_temp_id }));
      replace({ ...unsent, seq: stored.seq });
      void history.receive(stored);
    } catch (error) {
      await handleFailure(unsent, error);
    }
  }

  const drain = createJob(context, async (id) => {
    const isWaiting = (it: Unsent) => it.connection_id === id && !it.seq && !hasFailed(it);
    while (isLinked(store.getState()) && !signal.aborted) {
      const next = store.getState().outbox.find(isWaiting);
      if (!next) return;
      await deliver(next);
    }
  });

  return {
    /** Moves the text from the thread's draft to the outbox. Resolves once it is on the device. */
    async add(connectionId: string, text: string): Promise<void> {
      const unsent: Unsent = {
        client_temp_id: newId(),
        connection_id: connectionId,
        body: parseOrRefuse(messageBodySchema, text),
        created_at: new Date().toISOString(),
        failures: 0,
        refusal: null,
      };
      await db.transact(async (tx) => {
        await queueUnsent(tx, unsent);
        await saveDraft(tx, connectionId, '');
      });
      store.setState(({ outbox, watched }) => ({
        outbox: [...outbox, unsent],
        watched: watched?.unreadAfter == null ? watched : { ...watched, unreadAfter: null },
      }));
      void drain.request(connectionId);
    },

    /** It goes to the back of the queue under the same id, in case an earlier attempt got through. */
    async retry(tempId: string): Promise<void> {
      const failed = find(tempId);
      if (!failed || !hasFailed(failed)) return;
      const fresh = { ...failed, failures: 0, refusal: null };
      await db.transact(async (tx) => {
        await removeUnsent(tx, [tempId]);
        await queueUnsent(tx, fresh);
      });
      if (find(tempId) === failed) store.setState({ outbox: [...others(tempId), fresh] });
      void drain.request(failed.connection_id);
    },

    /** Only a failed message can be discarded: any other may be on its way already. */
    async discard(tempId: string): Promise<void> {
      const failed = find(tempId);
      if (!failed || !hasFailed(failed)) return;
      await removeUnsent(db, [tempId]);
      store.setState({ outbox: others(tempId) });
    },

    resume() {
      for (const { connection_id } of store.getState().outbox) void drain.request(connection_id);
    },
  };
}
