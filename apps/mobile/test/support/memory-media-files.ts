import type { MediaFiles } from '../../src/lib/downloads/media-files.types';

/** Recordings in memory, with a network that a test can cut or hold half-way. */
export class MemoryMediaFiles implements MediaFiles {
  /** The address that each file came from. */
  readonly files = new Map<string, string>();
  readonly fetched: string[] = [];
  bytesEach = 1_000_000;
  broken = false;
  private gate: Promise<void> | undefined;

  /** Transfers wait at half until the returned function is called. */
  hold(): () => void {
    let release!: () => void;
    this.gate = new Promise((resolve) => (release = resolve));
    return release;
  }

  save: MediaFiles['save'] = async (name, url, { signal, onProgress }) => {
    this.fetched.push(url);
    await Promise.resolve();
    onProgress(0.5);
    await Promise.race([this.gate, new Promise((end) => signal.addEventListener('abort', end))]);
    if (this.broken || signal.aborted) throw new Error('The download was cut short.');
    this.files.set(name, url);
    return this.bytesEach;
  };

  open = async (name: string) =>
    this.files.has(name) ? { uri: `file://${this.files.get(name)}`, close() {} } : null;
  names = async () => [...this.files.keys()];
  remove = async (name: string) => void this.files.delete(name);
}

export const mediaFiles = new MemoryMediaFiles();
