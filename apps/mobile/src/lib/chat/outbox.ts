import {
  messageBodySchema,
  parseOrRefuse,
  Refusal,
  type Message,
} from '@therapist-finder/contract';

import { retryDelayMs } from '../api/retry-delay';
import { reportIfBug } from '../bugs';
import { createJob, pause } from '../jobs';
import { queueUnsent, removeUnsent, saveDraft, saveOutcome } from './cache';
import type { SocketManager } from './socket';
import { hasFailed, type OwnerContext, type Unsent } from './state';
import { SocketClosed } from './transport';

/** Asked to wait any longer, as at the daily quota, the outbox says so and not "Sending…". */
const LONGEST_WAIT_SECONDS = 60;

/**
 * Sends each thread's messages one at a time, in the order they were written. One that fails for
 * good stays in view, marked, and the rest go on.
 */
export function createOutbox(
  context: OwnerContext<'outbox'>,
  socket: SocketManager,
  newId: () => string,
  onAcknowledged: (message: Message) => void,
) {
  const { getState, isConnected, setState, db, signal, backoffMs } = context;

  const findFailed = (tempId: string) =>
    getState().outbox.find((it) => it.client_temp_id === tempId && hasFailed(it));
  const others = (tempId: string) => getState().outbox.filter((it) => it.client_temp_id !== tempId);
  const deleteRow = createJob(context, (tempId) => removeUnsent(db, tempId));

  function replace(changed: Unsent) {
    const tempId = changed.client_temp_id;
    setState({
      outbox: getState().outbox.map((it) => (it.client_temp_id === tempId ? changed : it)),
    });
  }

  function remove(delivered: Unsent[]) {
    setState({ outbox: getState().outbox.filter((it) => !delivered.includes(it)) });
    for (const { client_temp_id } of delivered) void deleteRow.request(client_temp_id);
  }

  async function handleFailure(unsent: Unsent, error: unknown) {
    if (error instanceof SocketClosed) return;
    reportIfBug(error);
    const refusal = error instanceof Refusal ? error : undefined;
    const waitSeconds = refusal?.detail.retry_after;
    if (waitSeconds !== undefined && waitSeconds <= LONGEST_WAIT_SECONDS) {
      return pause(retryDelayMs(refusal, backoffMs(0)), signal);
    }
    const failed =
      refusal && (!refusal.isTemporary || waitSeconds !== undefined)
        ? { ...unsent, refusal: refusal.message }
        : { ...unsent, failures: unsent.failures + 1 };
    await saveOutcome(db, failed);
    replace(failed);
    if (!hasFailed(failed)) await pause(backoffMs(failed.failures), signal);
  }

  async function deliver(unsent: Unsent) {
    const { connection_id, body, client_temp_id } = unsent;
    try {
      const stored = await socket.call((open) =>
        open.send({ connection_id, body, client_temp_id }),
      );
      replace({ ...unsent, seq: stored.seq });
      onAcknowledged(stored);
    } catch (error) {
      await handleFailure(unsent, error);
    }
  }

  const drain = createJob(context, async (id) => {
    const isWaiting = (it: Unsent) => it.connection_id === id && !it.seq && !hasFailed(it);
    while (isConnected() && !signal.aborted) {
      const next = getState().outbox.find(isWaiting);
      if (!next || next.isSaving) return;
      await deliver(next);
    }
  });

  return {
    flush: deleteRow.idle,

    load(outbox: Unsent[]) {
      setState({ outbox });
      remove(outbox.filter(({ seq }) => seq));
    },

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
      setState({ outbox: [...getState().outbox, { ...unsent, isSaving: true }] });
      try {
        await db.transact(async (tx) => {
          await queueUnsent(tx, unsent);
          await saveDraft(tx, connectionId, '');
        });
        replace(unsent);
      } catch (error) {
        setState({ outbox: others(unsent.client_temp_id) });
        throw error;
      } finally {
        void drain.request(connectionId);
      }
    },

    /** It goes to the back of the queue under the same id, in case an earlier attempt got through. */
    async retry(tempId: string): Promise<void> {
      const failed = findFailed(tempId);
      if (!failed) return;
      const fresh = { ...failed, failures: 0, refusal: null };
      await db.transact(async (tx) => {
        await removeUnsent(tx, tempId);
        await queueUnsent(tx, fresh);
      });
      if (findFailed(tempId) === failed) {
        // Those still being saved were written after this retry, and follow it on the device too.
        const saved = others(tempId).filter((it) => !it.isSaving);
        const saving = others(tempId).filter((it) => it.isSaving);
        setState({ outbox: [...saved, fresh, ...saving] });
      }
      void drain.request(failed.connection_id);
    },

    /** Only a failed message can be discarded: any other may be on its way already. */
    async discard(tempId: string): Promise<void> {
      if (!findFailed(tempId)) return;
      await removeUnsent(db, tempId);
      setState({ outbox: others(tempId) });
    },

    /** Removes the entries that the thread now has, up to `head`, its newest `seq` on the device. */
    removeDelivered(id: string, received: Message[], head: number) {
      const own = received.filter(({ sender_id }) => sender_id === context.id);
      const delivered = getState().outbox.filter(({ connection_id, client_temp_id, seq }) => {
        seq ??= own.find((it) => it.client_temp_id === client_temp_id)?.seq;
        return connection_id === id && seq !== undefined && seq <= head;
      });
      if (delivered.length > 0) remove(delivered);
    },

    /** After a restore, the server may no longer have what it acknowledged. */
    forgetAcknowledgements: () =>
      setState({ outbox: getState().outbox.map((it) => ({ ...it, seq: undefined })) }),

    resume() {
      for (const { connection_id } of getState().outbox) void drain.request(connection_id);
    },
  };
}
