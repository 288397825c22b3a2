import { PAGE_LIMITS } from '@therapist-finder/contract';
import { expect, it } from 'vitest';

import { expectRefusal } from './people';

// Tests share a backend, so each one's therapists have a surname or a language of their own.
export function directory(_backend, people) {
  async function finder() {
    const { api } = await people.client();
    return async (query) => (await api.listTherapists({ query })).items.map(({ id }) => id);
  }

  it('lists only verified therapists with a specialty, and shows no email', async () => {
    const display_name = 'Sample Listing';
    const listed = await people.therapist({ display_name });
    const pending = await people.applicant({ display_name });
    await people.therapist({ display_name, specialties: [] });
    const { api } = await people.client();

    const { items, next } = await api.listTherapists({ query: { q: 'listing' } });
    expect({ items, next }).toMatchObject({ items: [{ id: listed.id }], next: null });
    expect(await api.getTherapist({ params: { id: listed.id } })).toEqual(items[0]);
    expect(JSON.stringify(items)).not.toContain(listed.email);
    await expectRefusal(api.getTherapist({ params: { id: pending.id } }), 'not_found');
  });

  it('finds a name whatever its case, accents or order, and treats wildcards as text', async () => {
    const { id } = await people.therapist({ display_name: 'Zoë O’Sámple-Nuñez' });
    const find = await finder();
    for (const q of ['ZOE', "o'sample nunez", 'nuñ', 'nunez zoe']) {
      expect(await find({ q }), q).toEqual([id]);
    }
    expect(await find({ q: 'z_e' })).toEqual([]);
    expect(await find({ q: '%' })).toEqual([]);
  });

  it('combines filters, and puts the best overlap of specialties first', async () => {
    const thai = (display_name, details) =>
      people.therapist({ display_name, languages: ['Thai'], format: ['online'], ...details });
    const one = await thai('A', { specialties: ['Grief'], accepting: false });
    const both = await thai('B', { specialties: ['Sleep', 'Grief'] });
    const none = await thai('C', { specialties: ['Anger'], format: ['in_person'] });
    const find = await finder();

    const language = 'Thai';
    expect(await find({ language, specialty: ['Grief', 'Sleep'] })).toEqual([both.id, one.id]);
    expect(await find({ language, specialty: ['Grief'], accepting: true })).toEqual([both.id]);
    expect(await find({ language, format: 'in_person' })).toEqual([none.id]);
    await expectRefusal(find({ language: 'Elvish' }), 'invalid', ['language']);
  });

  it('pages through therapists who share a name, each once', async () => {
    const ids = [];
    for (let count = 0; count <= PAGE_LIMITS.therapists; count++) {
      ids.push((await people.therapist({ display_name: 'Sample Namesake' })).id);
    }
    const { api } = await people.client();
    const first = await api.listTherapists({ query: { q: 'namesake' } });
    const last = await api.listTherapists({ query: { q: 'namesake', cursor: first.next } });

    expect([first.items.length, last.next]).toEqual([PAGE_LIMITS.therapists, null]);
    expect([...first.items, ...last.items].map(({ id }) => id).sort()).toEqual(ids.sort());
  });
}
