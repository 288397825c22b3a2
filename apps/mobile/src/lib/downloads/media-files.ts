import { Directory, File, Paths } from 'expo-file-system';

import type { MediaFiles } from './media-files.types';

// Not the cache folder, which the system may empty in the middle of the night.
const folder = () => new Directory(Paths.document, 'audio');

function discard(file: File): void {
  if (file.exists) file.delete();
}

export const mediaFiles: MediaFiles = {
  async save(name, url, { signal, onProgress }) {
    folder().create({ idempotent: true });
    const file = new File(folder(), name);
    let announced: number | undefined;
    try {
      const { size } = await File.downloadFileAsync(url, file, {
        signal,
        onProgress({ bytesWritten, totalBytes }) {
          // The last event gives the file's own size as the total, whatever the server announced.
          announced ??= totalBytes;
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0);
        },
      });
      if (!size || size < (announced ?? 0)) throw new Error('The download was cut short.');
      return size;
    } catch (error) {
      discard(file);
      throw error;
    }
  },
  async open(name) {
    const file = new File(folder(), name);
    return file.exists ? { uri: file.uri, close() {} } : null;
  },
  names: async () => (folder().exists ? folder().list() : []).map((file) => file.name),
  remove: async (name) => discard(new File(folder(), name)),
};
