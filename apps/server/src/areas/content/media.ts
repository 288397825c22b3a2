import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { paths } from '../../platform/paths';

export const MEDIA_URL = '/media/';
export const STARTER_URL = `${MEDIA_URL}starter/`;
export const STARTER_FOLDER = join(paths.content, 'rendered');

export const publishedFolderIn = (dataDir: string) => join(dataDir, 'media');

// Nothing that a browser would run.
const SERVED = /\.(m4a|mp3|wav|webp|jpe?g|png)$/i;

interface MediaFile {
  root: string;
  name: string;
}

async function digestOf(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex').slice(0, 16);
}

function decoded(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    // A file's name with a bare percent sign in it.
    return path;
  }
}

/** The audio and covers on disk: the starter catalog's where it is installed, the rest in DATA_DIR. */
export function createMedia(dataDir: string) {
  const digests = new Map<string, { stamp: string; digest: Promise<string> }>();

  function locate(typedPath: string): MediaFile | null {
    const path = posix.normalize(typedPath);
    if (!path.startsWith(MEDIA_URL) || !SERVED.test(path) || path.includes('\\')) return null;
    return path.startsWith(STARTER_URL)
      ? { root: STARTER_FOLDER, name: path.slice(STARTER_URL.length) }
      : { root: publishedFolderIn(dataDir), name: path.slice(MEDIA_URL.length) };
  }

  /** A digest of the file's bytes, worked out again only when the file changes. Null if missing. */
  async function versionOf({ root, name }: MediaFile): Promise<string | null> {
    const file = join(root, name);
    try {
      const { size, ctimeMs, ino } = await stat(file);
      const stamp = `${ino} ${size} ${ctimeMs}`;
      if (digests.get(file)?.stamp !== stamp) digests.set(file, { stamp, digest: digestOf(file) });
      return await digests.get(file)!.digest;
    } catch {
      digests.delete(file);
      return null;
    }
  }

  return {
    locate,
    versionOf,

    /** The address to hand out for a stored one. It changes when the bytes do, so it can be cached for good. */
    async addressOf(stored: string): Promise<string> {
      const path = decoded(stored.replace(/\?v=\w+$/, ''));
      const file = locate(path);
      const version = file && (await versionOf(file));
      return version ? `${path.split('/').map(encodeURIComponent).join('/')}?v=${version}` : stored;
    },
  };
}

export type Media = ReturnType<typeof createMedia>;
