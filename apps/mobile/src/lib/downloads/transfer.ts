import { startTimer } from '../timers';
import type { MediaFiles, Transfer } from './media-files.types';

export const TRANSFER_TIMEOUT_MS = 30_000;

let transferCount = 0;

/** Fetches a recording into a new file. Null if it fails, is cancelled, or gets nothing for too long. */
export async function transferFile(
  files: MediaFiles,
  url: string,
  { signal, onProgress }: Transfer,
): Promise<{ name: string; bytes: number } | null> {
  // Players tell a file's format by its extension.
  const extension = /\.\w+(?=\?|$)/.exec(url)?.[0] ?? '';
  const name = `${Date.now()}-${(transferCount += 1)}${extension}`;
  const attempt = new AbortController();
  const abort = () => attempt.abort();
  signal.addEventListener('abort', abort);
  let cancelTimeout = startTimer(abort, TRANSFER_TIMEOUT_MS);

  const bytes = await files
    .save(name, url, {
      signal: attempt.signal,
      onProgress(share) {
        if (attempt.signal.aborted) return;
        cancelTimeout();
        cancelTimeout = startTimer(abort, TRANSFER_TIMEOUT_MS);
        onProgress(share);
      },
    })
    .catch(() => null);
  cancelTimeout();
  return bytes === null ? null : { name, bytes };
}
