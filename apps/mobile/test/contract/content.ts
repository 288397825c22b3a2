import { contentItemSchema } from '@therapist-finder/contract';
import { expect, it } from 'vitest';

export function content(_backend, people) {
  it('lists the published catalog in one page, with media on the same server', async () => {
    const { items, next } = await (await people.client()).api.listContent();
    expect(next).toBeNull();
    expect(items.length).toBeGreaterThan(0);
    for (const item of items) {
      expect(contentItemSchema.parse(item)).toEqual({ ...item, published: true });
      for (const path of [item.audio_url, item.cover_url]) {
        if (path) expect(path).toMatch(/^\/media\/.+\.\w+\?v=\w+$/);
      }
    }
  });
}
