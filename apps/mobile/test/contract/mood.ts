import { expect, it } from 'vitest';

import { expectRefusal } from './people';

const params = { day: '2030-01-15' };
const at = (minute: number) => `2030-01-15T10:0${minute}:00.000Z`;

export function mood(_backend, people) {
  it('keeps one entry a day, and lists a range oldest first', async () => {
    const { api } = await people.client();
    const first = await api.putMood({ params, body: { score: 4 } });
    await api.putMood({
      params,
      body: { score: 2, tags: ['Tired', ' Tired'], note: ' Long day ' },
    });
    for (const day of ['2030-01-16', '2030-01-14', '2030-01-13']) {
      await api.putMood({ params: { day }, body: { score: 3 } });
    }
    const { items } = await api.listMoods({ query: { from: '2030-01-14', to: '2030-01-15' } });
    expect(items).toMatchObject([
      { day: '2030-01-14', score: 3, tags: [], note: null },
      { id: first.id, day: '2030-01-15', score: 2, tags: ['Tired'], note: 'Long day' },
    ]);
  });

  it('lets the newest write or deletion win, in whatever order they arrive', async () => {
    const { api } = await people.client();
    const put = (score, updated_at) => api.putMood({ params, body: { score, updated_at } });
    await put(5, '2030-01-15T12:05:00+02:00');
    expect(await put(1, at(4))).toMatchObject({ score: 5, updated_at: at(5) });
    await api.deleteMood({ params, query: { updated_at: at(4) } });
    const { items, next } = await api.listMoodChanges({ query: {} });
    expect(items).toMatchObject([{ score: 5 }]);

    await api.deleteMood({ params, query: { updated_at: at(7) } });
    const deletion = { ...params, deleted: true, updated_at: at(7) };
    expect(await put(1, at(6))).toEqual(deletion);
    expect((await api.listMoodChanges({ query: { cursor: next } })).items).toEqual([deletion]);
    expect((await api.listMoods({ query: {} })).items).toEqual([]);
    expect(await put(3, at(8))).toMatchObject({ score: 3 });
  });

  it('changes nothing for a write or deletion that started from another version', async () => {
    const { api } = await people.client();
    const stamps = (minute, base) => ({ updated_at: at(minute), base_updated_at: at(base) });
    const put = (score, ...times) => api.putMood({ params, body: { score, ...stamps(...times) } });
    await put(1, 5, 0);
    await api.deleteMood({ params, query: stamps(9, 4) });
    expect(await put(2, 9, 4)).toMatchObject({ score: 1, updated_at: at(5) });
    expect(await put(3, 1, 5)).toMatchObject({ score: 3, updated_at: '2030-01-15T10:05:00.001Z' });
  });

  it('names each field that it refuses, and counts an emoji as one character', async () => {
    const { api } = await people.client();
    await api.putMood({ params, body: { score: 1, note: '🌧'.repeat(280) } });
    const body = { score: 6, note: 'x'.repeat(281), updated_at: '0001-01-01T00:00:00Z' };
    await expectRefusal(api.putMood({ params, body }), 'invalid', ['note', 'score', 'updated_at']);
    for (const day of ['2030-02-30', '0000-01-01', '15/01/2030']) {
      await expectRefusal(api.putMood({ params: { day }, body: { score: 1 } }), 'invalid', ['day']);
    }
    const backwards = { from: '2030-01-02', to: '2030-01-01' };
    await expectRefusal(api.listMoods({ query: backwards }), 'invalid', ['to']);
  });

  it('shows nobody else’s moods', async () => {
    const { client, therapist } = await people.activePair();
    await client.api.putMood({ params, body: { score: 2 } });
    await therapist.api.deleteMood({ params: { day: params.day }, query: {} });
    expect((await therapist.api.listMoods({ query: {} })).items).toEqual([]);
    expect((await client.api.listMoods({ query: {} })).items).toHaveLength(1);
  });
}
