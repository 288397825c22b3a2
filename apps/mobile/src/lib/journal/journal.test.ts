import { Refusal, TEXT_LIMITS } from '@therapist-finder/contract';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { journalOf } from '../../../test/fakes/areas/journal';
import { backUpDiaries } from '../../../test/fakes/changes';
import { createFakeServer } from '../../../test/fakes/fake-server';
import { twoDevices } from '../../../test/support/diary-device';
import { listEntries } from './entries';

let server, person, phone, tablet;
beforeEach(async () => {
  server = createFakeServer();
  ({ person, phone, tablet } = await twoDevices(server));
});

const onServer = () =>
  journalOf(server.state, person.id)
    .map(({ body }) => body)
    .sort();

async function syncBoth() {
  for (const device of [phone, tablet, phone]) await device.syncJournal();
}

describe('writing', () => {
  it('keeps and syncs every letter typed while a save is in flight, when the user leaves at once', async () => {
    const draft = await phone.open();
    draft.edit({ body: 'T' });
    await draft.save();
    const release = phone.network.hold('putJournalEntry', { reply: true });
    const syncing = phone.syncJournal();
    await vi.waitFor(() => expect(onServer()).toEqual(['T']));

    for (const body of ['To', 'Tod', 'Toda', 'Today']) draft.edit({ body });
    const closing = draft.save();
    release();
    await Promise.all([closing, syncing]);
    await phone.syncJournal();
    expect([await phone.bodies(), onServer()]).toEqual([['Today'], ['Today']]);
  });

  it('makes no entry of blank text', async () => {
    await phone.write(' \n ');
    expect(await phone.bodies()).toEqual([]);
  });

  it('keeps the text from before it was erased, letter by letter', async () => {
    const draft = await phone.open(await phone.write('Tea'));
    for (const body of ['Tears', 'Tear', 'Te', 'T', '']) {
      draft.edit({ body });
      await draft.save();
      await phone.syncJournal();
    }
    expect([await phone.bodies(), onServer()]).toEqual([['Tears'], ['Tears']]);
  });

  it('holds text past the limit whole on the device, and syncs it once it is shortened', async () => {
    const tooLong = 'x'.repeat(TEXT_LIMITS.journalBody + 1);
    const id = await phone.write(tooLong);
    await phone.syncJournal();
    expect([await phone.bodies(), onServer()]).toEqual([[tooLong], []]);
    expect(await phone.hasUnsentEntries()).toBe(true);
    await phone.write('Shorter', id);
    await phone.syncJournal();
    expect(onServer()).toEqual(['Shorter']);
  });

  it('saves and syncs text that holds a NUL or half of an emoji, as one entry', async () => {
    const draft = await phone.open();
    for (const body of ['\ufeffa\0b\ud83c', '\ufeffa\0b\ud83c 🌙']) {
      draft.edit({ body });
      await draft.save();
    }
    await phone.syncJournal();
    expect(onServer()).toEqual(['a\ufffdb\ufffd 🌙']);
  });

  it('reports a save that the device failed, and keeps the text for another try', async () => {
    const draft = await phone.open();
    vi.spyOn(phone.db, 'transact').mockRejectedValueOnce(new Error('disk full'));
    draft.edit({ body: 'Still here' });
    await vi.waitFor(() => expect(draft.state.getState().failure).toBeDefined());
    expect(await draft.save()).toBe(true);
    expect(draft.state.getState().failure).toBeUndefined();
    expect(await phone.bodies()).toEqual(['Still here']);
  });
});

describe('searching', () => {
  it.each([
    ['CAFE', 1],
    ['zoe  strasse', 1],
    ["didn't", 1],
    ['100%', 1],
    ['_', 0],
    ['café tea', 0],
    ['  ', 2],
  ])('for %j finds %i', async (search, count) => {
    await phone.write('\n  Café with Zoë\nDidn’t walk down the Straße, 100% sure');
    await phone.write('Tea alone');
    expect(await listEntries(phone.db, search, 10)).toHaveLength(count);
  });
});

describe('syncing', () => {
  it('takes a deletion to the other device for good', async () => {
    const id = await phone.write('Gone soon');
    await syncBoth();
    await tablet.remove(id);
    await syncBoth();
    await syncBoth();
    expect([await phone.bodies(), await tablet.bodies(), onServer()]).toEqual([[], [], []]);
  });

  it('shows an open editor what another device wrote, and that it deleted the entry', async () => {
    const id = await phone.write('First');
    await syncBoth();
    const draft = await phone.open(id);
    await tablet.write('Second', id);
    await syncBoth();
    await draft.refresh();
    expect(draft.state.getState()).toMatchObject({ text: { body: 'Second' }, elsewhere: 'edited' });
    await tablet.remove(id);
    await syncBoth();
    await draft.refresh();
    expect(draft.state.getState().phase).toBe('gone');
  });

  it('keeps each writer of a conflict on their own text, and tells both', async () => {
    const id = await phone.write('First');
    await syncBoth();
    const [onPhone, onTablet] = [await phone.open(id), await tablet.open(id)];
    vi.useFakeTimers({ toFake: ['Date'] });
    for (const [draft, body] of [
      [onPhone, 'Older'],
      [onTablet, 'Newer'],
    ]) {
      vi.advanceTimersByTime(1000);
      draft.edit({ body });
      await draft.save();
    }
    vi.useRealTimers();
    await syncBoth();
    await Promise.all([onPhone.refresh(), onTablet.refresh()]);
    expect(onPhone.state.getState()).toMatchObject({
      text: { body: 'Older' },
      saved: { recovered: true },
    });
    expect(onTablet.state.getState()).toMatchObject({
      text: { body: 'Newer' },
      elsewhere: 'edited-too',
    });
  });

  it('stays open for a writer whose entry is deleted on another device', async () => {
    const draft = await phone.open();
    draft.edit({ body: 'Half a' });
    await draft.save();
    await syncBoth();
    await tablet.remove(draft.state.getState().saved.id);
    await syncBoth();
    await draft.refresh();
    expect(draft.state.getState()).toMatchObject({ phase: 'open', elsewhere: 'deleted' });
    draft.edit({ body: 'Half a thought' });
    await draft.save();
    await syncBoth();
    expect(onServer()).toEqual(['Half a thought']);
  });

  it('sends the other entries when one is refused, and says so', async () => {
    await phone.write('One');
    await phone.write('Two');
    const refusal = Refusal.ofFields({ body: 'Not this one.' });
    phone.network.refuse('putJournalEntry', { refusal, times: 1 });
    await expect(phone.syncJournal()).rejects.toThrow('Not this one.');
    expect(onServer()).toHaveLength(1);
  });

  it.each([
    ['phone', 'tablet'],
    ['tablet', 'phone'],
  ])('gives a restored server only what it lacks, %s first', async (...order) => {
    await phone.write('Unchanged');
    const edited = await phone.write('Draft');
    const deleted = await phone.write('Regretted');
    await syncBoth();
    const restore = backUpDiaries(server.state);
    await phone.write('Second draft', edited);
    await phone.write('Regretted more', deleted);
    await phone.write('New');
    await syncBoth();
    await phone.write('Final', edited);
    await phone.remove(deleted);
    await phone.syncJournal();

    restore();
    const puts = vi.spyOn(person.api, 'putJournalEntry');
    for (const name of order) await { phone, tablet }[name].syncJournal();
    await syncBoth();
    const expected = ['Final', 'New', 'Unchanged'];
    expect([await phone.bodies(), await tablet.bodies(), onServer()]).toEqual([
      expected,
      expected,
      expected,
    ]);
    expect(puts.mock.calls.map(([{ body }]) => body.body)).not.toContain('Unchanged');
  });
});
