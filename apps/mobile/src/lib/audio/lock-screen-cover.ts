import { Image } from 'expo-image';

import { mediaUrl } from '../api/media-url';

/** A file or nothing: iOS asks again for a cover that fails to load at every status, all night. */
export async function lockScreenCover(path: string): Promise<string | undefined> {
  const file = await Image.getCachePathAsync(mediaUrl(path));
  return file ? `file://${encodeURI(file)}` : undefined;
}
