import { Refusal } from '@therapist-finder/contract';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { chatScene, eventually, numbered } from '../../../test/support/chat-scene';
import { openDeviceStorage } from '../database/device-database';
import { hasUnsentText } from './cache';
import { hasFailed } from './state';

async function writing(settings?) {
  const scene = chatScene(settings);
  return { ...scene, phone: await scene.deviceOf(scene.client) };
}

const failedBodies = (phone) => phone.state.outbox.filter(hasFailed).map(({ body }) => body);

describe('the outbox', () => {
  it('keeps messages written offline through a restart, then sends them once and in order', async () => {
    const { phone, id, stored } = await writing();
    phone.setOnline(false);
    await phone.write(id, 'one', '  two\n', 'three');
    await phone.restart();
    expect(phone.state.outbox).toMatchObject(
      ['one', 'two', 'three'].map((body) => ({ body, failures: 0 })),
    );

    await phone.openThread();
    phone.setOnline(true);
    await eventually(() => phone.bodies(id)).toEqual(['one', 'two', 'three']);
    expect(stored()).toEqual(['one', 'two', 'three']);
    expect(phone.state.outbox).toEqual([]);
  });

  it('shows a message at once, but takes it back unsent if the device cannot save it', async () => {
    const { phone, id } = await writing();
    phone.setDiskFull(true);
    const saving = phone.write(id, 'precious');
    expect(phone.state.outbox).toMatchObject([{ body: 'precious', isSaving: true }]);
    void phone.engine.refresh();
    await expect(saving).rejects.toThrow();
    expect(phone.state.outbox).toEqual([]);
    expect(phone.state.drafts[id]).toBe('precious');
    expect(phone.calls('message:send')).toEqual([]);
  });

  it('refuses text past the limit, and keeps it', async () => {
    const { phone, id, stored } = await writing();
    await expect(phone.write(id, '😀'.repeat(4001))).rejects.toThrow('4,000 characters');
    expect(phone.state.drafts[id]).toBe('😀'.repeat(4001));
    await phone.write(id, '😀'.repeat(4000));
    await eventually(stored).toEqual(['😀'.repeat(4000)]);
  });

  it('sends a draft once when Send is tapped twice', async () => {
    const { phone, id, stored } = await writing();
    phone.engine.editDraft(id, 'once');
    await Promise.all([phone.engine.sendDraft(id), phone.engine.sendDraft(id)]);
    await eventually(() => phone.state.outbox).toEqual([]);
    expect(stored()).toEqual(['once']);
  });

  it('Case: a lost acknowledgement, a restart and a retry 16 minutes later give one message', async () => {
    const { phone, id, stored } = await writing();
    const release = phone.network.hold('message:send', { reply: true });
    await phone.write(id, 'only once');
    await eventually(stored).toEqual(['only once']);
    await phone.kill();
    release();

    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 16 * 60_000, shouldAdvanceTime: true });
    onTestFinished(() => void vi.useRealTimers());
    // Or the catch-up would find the message before the retry is made.
    const releaseHistory = phone.network.hold('listMessages');
    await phone.start();
    await phone.openThread();
    await eventually(() => phone.state.outbox).toEqual([]);
    releaseHistory();

    expect(phone.calls('message:send')).toHaveLength(2);
    expect(stored()).toEqual(['only once']);
    expect(phone.bodies(id)).toEqual(['only once']);
  });

  it('marks a message after three failures, sends the rest, and retries it at the back', async () => {
    const { phone, id, stored } = await writing();
    phone.network.refuse('message:send', { times: 3 });
    await phone.write(id, 'unlucky', 'next');
    await eventually(stored).toEqual(['next']);
    expect(failedBodies(phone)).toEqual(['unlucky']);

    await phone.restart();
    await phone.live();
    expect(failedBodies(phone)).toEqual(['unlucky']);
    await phone.engine.retry(phone.state.outbox[0].client_temp_id);
    await eventually(stored).toEqual(['next', 'unlucky']);
  });

  it('sends a retry before a message that was written while the retry was being saved', async () => {
    const { phone, id, stored } = await writing();
    phone.network.refuse('message:send', { times: 3 });
    await phone.write(id, 'retried');
    await eventually(() => failedBodies(phone)).toEqual(['retried']);

    phone.engine.editDraft(id, 'later');
    const { client_temp_id } = phone.state.outbox[0];
    await Promise.all([phone.engine.retry(client_temp_id), phone.engine.sendDraft(id)]);
    await eventually(stored).toEqual(['retried', 'later']);
  });

  it('holds later messages back while an earlier one is still being tried', async () => {
    const { phone, id, stored } = await writing();
    phone.network.refuse('message:send', { times: 2 });
    await phone.write(id, 'first', 'second');
    await eventually(stored).toEqual(['first', 'second']);
  });

  it('counts silence from a server that is in reach as a failure', async () => {
    const { phone, id } = await writing();
    phone.network.drop('message:send');
    await phone.write(id, 'ignored');
    await eventually(() => failedBodies(phone)).toEqual(['ignored']);
    expect(phone.calls('message:send')).toHaveLength(3);
  });

  it('uses up no attempts in a tunnel that the device does not notice', async () => {
    const { phone, id, stored } = await writing();
    const leaveTunnel = phone.network.drop('*');
    await phone.write(id, 'patient');
    await eventually(() => phone.calls('connect').length).toBeGreaterThan(5);
    expect(phone.state).toMatchObject({ socket: 'offline', outbox: [{ failures: 0 }] });
    leaveTunnel();
    await eventually(stored).toEqual(['patient']);
  });

  it('clears a failed message that had arrived after all', async () => {
    const { phone, id, stored } = await writing();
    phone.network.dropReply('message:send');
    const release = phone.network.hold('listMessages');
    await phone.write(id, 'arrived');
    await eventually(() => failedBodies(phone)).toEqual(['arrived']);
    release();
    await eventually(() => phone.state.outbox).toEqual([]);
    expect(phone.bodies(id)).toEqual(stored());
  });

  it('says at once why a message is refused for good, and keeps it until it is discarded', async () => {
    const { phone, id, therapist } = await writing();
    phone.setOnline(false);
    await phone.write(id, 'too late');
    await therapist.api.changeConnection({ params: { id }, body: { status: 'ended' } });
    phone.setOnline(true);
    await eventually(() => phone.state.outbox[0].refusal).toMatch(/active|ended/);
    expect(phone.calls('message:send')).toHaveLength(1);

    await phone.restart();
    expect(failedBodies(phone)).toEqual(['too late']);
    await phone.engine.discard(phone.state.outbox[0].client_temp_id);
    await phone.restart();
    expect(phone.state.outbox).toEqual([]);
  });

  it('waits out a rate limit without failing', async () => {
    const { phone, id, stored } = await writing();
    const refusal = new Refusal('rate_limited', 'Slow down.', { retry_after: 0.01 });
    phone.network.refuse('message:send', { refusal, times: 8 });
    await phone.write(id, ...numbered(5));
    await eventually(stored).toEqual(numbered(5));
  });

  it('says at once that the daily quota is used up, and keeps the text for a retry', async () => {
    const { phone, id, stored } = await writing();
    const refusal = new Refusal('rate_limited', 'Too many messages today.', { retry_after: 3600 });
    phone.network.refuse('message:send', { refusal, times: 1 });
    await phone.write(id, 'one too many');
    await eventually(() => phone.state.outbox[0].refusal).toBe('Too many messages today.');

    await phone.restart();
    await phone.engine.retry(phone.state.outbox[0].client_temp_id);
    await eventually(stored).toEqual(['one too many']);
  });

  it('ends the session on a 401, and keeps what was unsent', async () => {
    const { phone, id, server, client } = await writing();
    phone.setOnline(false);
    await phone.write(id, 'for later');
    server.expireTokens(client);
    phone.setOnline(true);
    await eventually(() => phone.rejections).toMatchObject([{ status: 401 }]);
    expect(phone.state.outbox).toMatchObject([{ body: 'for later', failures: 0, refusal: null }]);
  });

  it('counts drafts and queued messages as unsent work, until they are delivered', async () => {
    const { phone, id } = await writing();
    const db = (await openDeviceStorage(phone.sqlite)).connect();
    phone.setOnline(false);
    expect(await hasUnsentText(db)).toBe(false);
    phone.engine.editDraft(id, 'half a thought');
    await phone.engine.flush();
    expect(await hasUnsentText(db)).toBe(true);
    await phone.engine.sendDraft(id);
    expect(await hasUnsentText(db)).toBe(true);
    phone.setOnline(true);
    await eventually(() => hasUnsentText(db)).toBe(false);
  });
});

describe('composing', () => {
  it('Case: a draft is intact after leaving, receiving a message and restarting', async () => {
    const { phone, id, say, therapist } = await writing();
    for (const typed of ['I', 'I was', 'I was going to say ']) phone.engine.editDraft(id, typed);
    phone.conditions.setState({ foreground: false });
    say(therapist, 'Hello');
    await eventually(() => phone.bodies(id)).toEqual(['Hello']);
    phone.conditions.setState({ foreground: true });
    expect(phone.state.drafts[id]).toBe('I was going to say ');
    await phone.restart();
    expect(phone.state.drafts[id]).toBe('I was going to say ');
  });

  it('shows typing to the other side, signals it sparingly, and ends it with the message', async () => {
    const { phone, id, deviceOf, therapist } = await writing();
    const other = await deviceOf(therapist);
    for (const typed of ['H', 'Hi', 'Hi!']) phone.engine.editDraft(id, typed);
    await eventually(() => other.state.typing).toEqual({ [id]: true });
    expect(phone.calls('message:typing')).toHaveLength(1);
    await phone.engine.sendDraft(id);
    await eventually(() => other.state.typing).toEqual({});
    expect(other.bodies(id)).toEqual(['Hi!']);
  });
});
