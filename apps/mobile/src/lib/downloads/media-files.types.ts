import type { OpenCopy } from '../audio/layer';

export interface Transfer {
  signal: AbortSignal;
  /** From 0 to 1. */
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
