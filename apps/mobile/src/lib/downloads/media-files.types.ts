import type { OpenCopy } from '../audio/layer';

export interface Transfer {
  signal: AbortSignal;
  /** Whenever bytes arrive. From 0 to 1, or always 0 if the size is unknown. */
  onProgress(share: number): void;
}

/** Recordings on the device, by file name. */
export interface MediaFiles {
  /** Resolves with its size once it is whole. If it fails, nothing is left under `name`. */
  save(name: string, url: string, transfer: Transfer): Promise<number>;
  open(name: string): Promise<OpenCopy | null>;
  names(): Promise<string[]>;
  remove(name: string): Promise<void>;
}
