import type { FileHandle } from 'node:fs/promises';

import type { Cipher } from '../../platform/cipher';
import { counted } from '../../platform/commands/terminal';
import { readArchive, type Manifest } from './archive';

/** Reads a backup to its end, which proves it whole, and counts what an operator would know it by. */
export async function inspectBackup(file: FileHandle, cipher: Cipher) {
  const rows = new Map<string, number>();
  let files = 0;
  let manifest!: Manifest;
  for await (const { label } of readArchive(file, cipher)) {
    if (label.kind === 'manifest') manifest = label;
    if (label.kind === 'rows') rows.set(label.table, (rows.get(label.table) ?? 0) + label.count);
    if (label.kind === 'file' && label.offset === 0) files += 1;
  }
  const contents = [
    counted(rows.get('profiles') ?? 0, 'account'),
    counted(rows.get('messages') ?? 0, 'message'),
    counted(rows.get('photos') ?? 0, 'photo'),
    counted(files, 'published file'),
  ].join(', ');
  return { manifest, contents };
}
