import { randomUUID } from 'node:crypto';

import { CHANGES_PER_PAGE } from '@therapist-finder/contract';
import { expect, it } from 'vitest';

import { expectRefusal } from './people';

const at = (minute: number) => `2030-01-15T10:0${minute}:00.000Z`;

/** One entry of one person. Versions are named by their minute. */
function entryOf({ api }, id = randomUUID()) {
  const changes = (cursor?) => api.listJournalChanges({ query: { cursor } });
  return {
    id,
    changes,
    put: (body: string, minute: number, base?: number, more?) =>
      api.putJournalEntry({
        body: {
          id,
          body,
          created_at: at(0),
          updated_at: at(minute),
          base_updated_at: base ? at(base) : null,
          ...more,
        },
      }),
    remove: (base?: number) =>
      api.deleteJournalEntry({ params: { id }, query: base ? { base_updated_at: at(base) } : {} }),
    texts: async () =>
      (await changes()).items
        .map((item) => (item.deleted ? 'deleted' : `${item.recovered ? 'kept ' : ''}${item.body}`))
        .sort(),
  };
}

export function journal(_backend, people) {
  it('keeps text exactly as typed, up to its limits', async () => {
    const entry = entryOf(await people.client());
    const [title, body] = [' <b>Mood</b> ', '🌙\n'.repeat(10_000)];
    expect(await entry.put(body, 1, undefined, { title })).toMatchObject({ title, body });
    const tooLong = entry.put(`${body}.`, 2, 1, { title: 't'.repeat(121) });
    await expectRefusal(tooLong, 'invalid', ['body', 'title']);
    await expectRefusal(entry.changes('yesterday'), 'invalid', ['cursor']);
  });

  it('changes nothing when a write is repeated, even after later ones', async () => {
    const entry = entryOf(await people.client());
    await entry.put('first', 1);
    await entry.put('second', 2, 1);
    const { next } = await entry.changes();
    expect(await entry.put('first', 1)).toMatchObject({ body: 'second' });
    await entry.put('second', 2, 1);
    expect(await entry.changes(next)).toMatchObject({ items: [], next, more: false });
  });

  it('takes an edit of the standing version from a slow clock as no conflict', async () => {
    const entry = entryOf(await people.client());
    await entry.put('first', 5);
    expect((await entry.put('second', 1, 5)).updated_at > at(5)).toBe(true);
    expect(await entry.texts()).toEqual(['second']);
  });

  it.each([
    [2, 3],
    [3, 2],
  ])('lets the newest win a conflict and keeps the other once (%i, %i)', async (...minutes) => {
    const entry = entryOf(await people.client());
    await entry.put('first', 1);
    for (const minute of [...minutes, ...minutes]) await entry.put(`minute ${minute}`, minute, 1);
    expect(await entry.texts()).toEqual(['kept minute 2', 'minute 3']);
  });

  it('says where losing text is kept, each time it is asked', async () => {
    const entry = entryOf(await people.client());
    await entry.put('first', 1);
    await entry.put('newer', 3, 1);
    const reply = await entry.put('older', 2, 1);
    expect(reply).toMatchObject({
      body: 'newer',
      recovered_as: { body: 'older', recovered: true },
    });
    expect(await entry.put('older', 2, 1)).toEqual(reply);
  });

  it('drops the copy of a version once its writer has gone on from it', async () => {
    const entry = entryOf(await people.client());
    const { epoch: base_epoch } = await entry.put('first', 1);
    await entry.put('a', 2, 1, { base_epoch });
    await entry.put('b', 3, 1, { base_epoch });
    await entry.put('a, longer', 4, 2, { base_epoch });
    expect(await entry.texts()).toEqual(['a, longer', 'deleted', 'kept b']);
  });

  it('never brings a deleted entry back, and keeps an edit that came too late', async () => {
    const entry = entryOf(await people.client());
    await entry.put('first', 1);
    await entry.remove(1);
    await entry.remove(1);
    expect(await entry.put('first', 1)).toEqual({ id: entry.id, deleted: true });
    expect(await entry.texts()).toEqual(['deleted']);
    await entry.put('too late', 2, 1);
    await entry.put('too late', 2, 1);
    expect(await entry.texts()).toEqual(['deleted', 'kept too late']);
  });

  it.each([
    [1, ['deleted', 'kept second']],
    [2, ['deleted']],
    [undefined, ['deleted']],
  ])('keeps text that the deleting device never saw (base %s)', async (base, texts) => {
    const entry = entryOf(await people.client());
    await entry.put('first', 1);
    await entry.put('second', 2, 1);
    await entry.remove(base);
    expect(await entry.texts()).toEqual(texts);
  });

  it('gives each of many simultaneous writes once, page by page', async () => {
    const client = await people.client();
    const entries = Array.from({ length: CHANGES_PER_PAGE + 1 }, () => entryOf(client));
    for (let start = 0; start < entries.length; start += 20) {
      await Promise.all(entries.slice(start, start + 20).map(({ put }) => put('text', 1)));
    }
    const first = await entries[0].changes();
    const last = await entries[0].changes(first.next);
    expect([first.more, last.more]).toEqual([true, false]);
    const idsOf = (items) => items.map(({ id }) => id).sort();
    expect(idsOf([...first.items, ...last.items])).toEqual(idsOf(entries));
  });

  it('starts over for a cursor that is past the last change, as one is after a restore', async () => {
    const entry = entryOf(await people.client());
    expect(await entry.changes('1')).toMatchObject({ items: [], next: '0' });
    await entry.put('first', 1);
    expect(await entry.changes('1')).toMatchObject({ items: [], next: '1' });
    expect(await entry.changes('2')).toMatchObject({ items: [{ body: 'first' }], next: '1' });
  });

  it('answers for someone else’s entry as for none', async () => {
    const { client, therapist } = await people.activePair();
    const own = entryOf(client);
    await own.put('private', 1);
    const others = entryOf(therapist, own.id);
    await expectRefusal(others.put('overwritten', 2, 1), 'not_found');
    await expectRefusal(others.remove(), 'not_found');
    await expectRefusal(others.remove(1), 'not_found');
    expect(await others.texts()).toEqual([]);
    expect(await own.texts()).toEqual(['private']);
  });
}
