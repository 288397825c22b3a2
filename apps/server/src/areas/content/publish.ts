import { createHash } from 'node:crypto';
import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { trimmedText } from '@therapist-finder/contract';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';

import type { Queryable } from '../../platform/database/database';
import { OperatorError } from '../../platform/operator-error';
import { resolveTypedPath, type Command } from '../../platform/commands/command';
import { MEDIA_URL, publishedFolderIn } from './media';
import { PUBLISH_USAGE, readPublishOptions, titleSchema } from './publish-options';
import { contentItems } from './schema';

const MOST_MEGABYTES = 500;
const COVER_SIDE = 768;
const transcriptSchema = trimmedText(100_000).min(1, 'It holds no words.');
const DOCUMENTS = ['rtf', 'pdf', 'docx', 'odt', 'vtt', 'xml'];

interface NewFile {
  name: string;
  bytes: Buffer;
}

/** Named for its content, so that publishing never overwrites what something else points at. */
function newFile(bytes: Buffer, extension: string): NewFile {
  const digest = createHash('sha256').update(bytes).digest('hex').slice(0, 24);
  return { name: `${digest}.${extension}`, bytes };
}

/** Reads one of the operator's files, and names it in any refusal. */
async function take<Result>(path: string, read: (bytes: Buffer) => Promise<Result> | Result) {
  const file = resolveTypedPath(path);
  try {
    const entry = await stat(file);
    if (!entry.isFile()) throw new Error('It is not a file.');
    if (entry.size === 0) throw new Error('It is empty.');
    if (entry.size > MOST_MEGABYTES * 1e6) throw new Error(`It is over ${MOST_MEGABYTES} MB.`);
    return await read(await readFile(file));
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    const reason = code === 'ENOENT' ? `There is no such file as ${file}` : message;
    throw new OperatorError(`Cannot publish ${path}: ${reason}`, { cause });
  }
}

function checked(schema: z.ZodString, text: string, advice = ''): string {
  const { data, error } = schema.safeParse(text);
  if (data === undefined) throw new Error(advice || error?.issues[0]?.message);
  return data;
}

async function toCover(bytes: Buffer): Promise<NewFile> {
  const { default: sharp } = await import('sharp');
  const square = sharp(bytes).autoOrient().resize(COVER_SIDE, COVER_SIDE).webp();
  const encoded = await square.toBuffer().catch((cause: unknown) => {
    throw new Error('It is not a whole JPEG, PNG or WebP image.', { cause });
  });
  return newFile(encoded, 'webp');
}

async function toTranscript(bytes: Buffer): Promise<string> {
  const { fileTypeFromBuffer } = await import('file-type');
  const type = await fileTypeFromBuffer(bytes);
  // Other kinds are told by a few first letters, with which a story could also begin.
  if (type && DOCUMENTS.includes(type.ext)) {
    throw new Error(`It is in the .${type.ext} format. Save it as plain text, in UTF-8.`);
  }
  const text = new TextDecoder().decode(bytes);
  if (/[\0\ufffd]/.test(text)) throw new Error('It is not UTF-8 text. Save it as UTF-8.');
  if (/^\s*<(!doctype|html)/i.test(text)) throw new Error('It is HTML. Save it as plain text.');
  const lines = text.split(/\r\n?|\n/).map((line) => line.trim());
  return checked(transcriptSchema, lines.join('\n'));
}

function titleFrom(path: string): string {
  // A name such as "soft_rain" or "soft-rain" stands for words. One with spaces is written already.
  const words = parse(path).name.replace(/_+/g, ' ');
  const name = (words.includes(' ') ? words : words.replace(/-+/g, ' ')).trim();
  const title = name.replace(/^./u, (first) => first.toUpperCase());
  return checked(titleSchema, title, 'Give it a --title.');
}

async function toRecording(bytes: Buffer, path: string, needsTitle: boolean) {
  const { prepareRecording } = await import('./recording');
  const { extension, duration_sec, bytes: playable } = await prepareRecording(bytes);
  const title = needsTitle ? titleFrom(path) : undefined;
  // Named for the original, since repacking an m4a stamps it with the time.
  return { path, file: { ...newFile(bytes, extension), bytes: playable }, duration_sec, title };
}

async function store(folder: string, { name, bytes }: NewFile): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const draft = join(folder, `${name}.${process.pid}.part`);
  await writeFile(draft, bytes, { mode: 0o600, flush: true });
  await rename(draft, join(folder, name));
}

async function refuseIfPresent(db: Queryable, path: string, { name }: NewFile): Promise<void> {
  const [item] = await db
    .select()
    .from(contentItems)
    .where(eq(contentItems.audio_url, MEDIA_URL + name));
  if (!item) return;
  throw new OperatorError(
    `${path} is in the catalog already, as "${item.title}". To change it, add --replace ${item.id}`,
  );
}

async function requireReplaceable(db: Queryable, id: string): Promise<void> {
  const [item] = await db.select().from(contentItems).where(eq(contentItems.id, id));
  if (!item) throw new OperatorError(`No item has the id ${id}.`);
  if (item.kind === 'breathing') {
    throw new OperatorError(`"${item.title}" is a breathing guide, which plays no recording.`);
  }
}

export const publishCommand: Command = {
  usage: 'FILE...',
  summary: 'Add m4a, mp3 or wav audio to the catalog (see publish --help)',
  help: PUBLISH_USAGE,
  takes: [0, Infinity],
  async run({ db, settings, print }, ...args) {
    const { files, replace, coverFile, transcriptFile, fields } = readPublishOptions(args);

    // Everything is read and checked before anything is written, so a refusal changes nothing.
    const cover = coverFile === undefined ? undefined : await take(coverFile, toCover);
    const transcript =
      transcriptFile === undefined ? undefined : await take(transcriptFile, toTranscript);
    const recordings: Awaited<ReturnType<typeof toRecording>>[] = [];
    for (const path of files) {
      const needsTitle = !replace && !fields.title;
      const recording = await take(path, (bytes) => toRecording(bytes, path, needsTitle));
      if (!replace) await refuseIfPresent(db.owner, path, recording.file);
      const twin = recordings.find(({ file }) => file.name === recording.file.name);
      if (twin) throw new OperatorError(`${path} is the same recording as ${twin.path}. Give one.`);
      recordings.push(recording);
    }
    if (replace) await requireReplaceable(db.owner, replace);

    const folder = publishedFolderIn(settings.dataDir);
    if (cover) await store(folder, cover);
    for (const { file } of recordings) await store(folder, file);

    const rows = recordings.map(({ file, duration_sec, title }) => ({
      ...fields,
      title: fields.title ?? title,
      duration_sec,
      transcript,
      audio_url: MEDIA_URL + file.name,
      cover_url: cover && MEDIA_URL + cover.name,
      published: true,
    }));
    const items = await (
      replace
        ? db.owner.update(contentItems).set(rows[0]!).where(eq(contentItems.id, replace))
        : db.owner
            .insert(contentItems)
            .values(rows.map((row) => ({ ...row, kind: row.kind!, title: row.title! })))
    ).returning();
    for (const { id, title, kind, duration_sec } of items) {
      print(`Published "${title}" (${kind}, ${duration_sec} seconds) as ${id}`);
    }
  },
};
