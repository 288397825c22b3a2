import { createHash } from 'node:crypto';
import { mkdtemp, open, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { createCipher } from '../../platform/cipher';
import { readArchive, startArchive } from './archive';

const cipher = createCipher('a sample key of at least 32 characters');
const RECORDS = ['one', 'two'].map((name) => ({
  label: { kind: 'file', path: `${name}\n.txt`, offset: 0 },
  bytes: Buffer.from(`${name}\nlines`),
}));
const HEADER_BYTES = 100;
const FORMAT_1 = `
  VGhlcmFwaXN0IEZpbmRlciBiYWNrdXAKAAAAATFjODAxMTVhP5TL41DUd/cMSZ9ILCCXOpHwz8k5cbBidT8NSk+S
  CQ60Kdbk/4+8M8EuyRXydhRClz47gLQrBwdo1kjVqRvKnwAAADeQ/kjhsD89UGnlvLmDjYcb0HaXIAnqCjdARuIm
  99hYRh83Wd0VyrJ2egf0yHc7hlBdb222R6CFnzNq8hjysjkRDnOzIa0OpAAAADeLtguWPzIrVLcsbLkIqvIf5aUj
  paRBvA0Dj9tZt+JMdyd04nAjdDzPhaVwTbR7fZztEjXF2xdr5vUrSHF4dDnCD+k6iib6nAAAAAA+xL7Pjr7cgPI3
  6fPgIvkl`;

const folder = await mkdtemp(join(tmpdir(), 'tf-archive-'));
const path = join(folder, 'backup');
afterAll(() => rm(folder, { recursive: true }));

async function write() {
  const file = await open(path, 'w');
  const archive = await startArchive(file, cipher);
  for (const record of RECORDS) await archive.add(record);
  await archive.finish();
  await file.close();
  return readFile(path);
}

async function read(bytes, key = cipher) {
  await writeFile(path, bytes);
  const file = await open(path);
  try {
    const records = [];
    for await (const record of readArchive(file, key)) records.push(record);
    return records;
  } finally {
    await file.close();
  }
}

const whole = await write();

it('reads back what was written, which the file does not show', async () => {
  expect(await read(whole)).toEqual(RECORDS);
  expect(whole.includes('lines')).toBe(false);
});

it('reads a file of format 1, as every later release must', async () => {
  expect(await read(Buffer.from(FORMAT_1, 'base64'))).toEqual(RECORDS);
});

it('notices a cut, or a changed bit, at any place', async () => {
  for (let at = 0; at < whole.length; at++) {
    const changed = Buffer.from(whole);
    changed[at] ^= 1;
    await expect(read(changed)).rejects.toThrow(/damaged|not a Therapist Finder backup/);
    await expect(read(whole.subarray(0, at))).rejects.toThrow(/damaged|not a Therapist/);
  }
});

it('notices a missing record', async () => {
  const second = HEADER_BYTES + 4 + whole.readUInt32BE(HEADER_BYTES) + 16;
  const spliced = Buffer.concat([whole.subarray(0, HEADER_BYTES), whole.subarray(second)]);
  await expect(read(spliced)).rejects.toThrow('damaged');
});

it('tells a wrong key and a newer format from damage', async () => {
  await expect(read(whole, createCipher('another key'))).rejects.toThrow('another key');

  const header = Buffer.from(whole.subarray(0, HEADER_BYTES - 32));
  header.writeUInt32BE(2, header.indexOf('\n') + 1);
  const newer = Buffer.concat([header, createHash('sha256').update(header).digest()]);
  await expect(read(newer)).rejects.toThrow('newer release');
});
