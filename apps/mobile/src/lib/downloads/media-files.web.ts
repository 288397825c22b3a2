import type { MediaFiles } from './media-files.types';

const CACHE = 'audio';
const openCache = () => caches.open(CACHE);
const addressOf = (name: string) => `/kept-audio/${name}`;

export const mediaFiles: MediaFiles = {
  async save(name, url, { signal, onProgress }) {
    const response = await fetch(url, { signal });
    const type = response.headers.get('Content-Type') ?? '';
    // A captive portal answers 200 with its own page.
    if (response.status !== 200 || !response.body || !type.startsWith('audio/')) {
      throw new Error('The server did not send a recording.');
    }
    const announced = Number(response.headers.get('Content-Length'));
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    let size = 0;
    const reader = response.body.getReader();
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
      chunks.push(next.value);
      size += next.value.length;
      onProgress(announced ? size / announced : 0);
    }
    if (!size || size < announced) throw new Error('The download was cut short.');
    await (await openCache()).put(addressOf(name), new Response(new Blob(chunks, { type })));
    return size;
  },
  async open(name) {
    const response = await caches.match(addressOf(name), { cacheName: CACHE });
    if (!response) return null;
    const uri = URL.createObjectURL(await response.blob());
    return { uri, close: () => URL.revokeObjectURL(uri) };
  },
  names: async () => (await (await openCache()).keys()).map(({ url }) => url.split('/').pop()!),
  remove: async (name) => void (await (await openCache()).delete(addressOf(name))),
};
