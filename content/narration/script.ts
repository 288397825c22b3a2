import * as z from 'zod';

import { type Narrator, NARRATORS } from './narrators';

/** A paragraph to be spoken, or a silence in seconds. */
export type Passage = { text: string } | { pause: number };

/** `{wind|wined}` is written as the first word and pronounced as the second. */
const RESPELLING = /\{([^{|}]+)\|([^{|}]+)\}/g;

export const asWritten = (text: string) => text.replace(RESPELLING, '$1');
export const asSpoken = (text: string) => text.replace(RESPELLING, '$2');

const headingSchema = z.strictObject({
  title: z.string().min(1),
  description: z.string().min(1),
  category: z.string().min(1),
  narrator: z.enum(Object.keys(NARRATORS) as Narrator[]),
  /** The slug of a sleep sound to suggest behind it. */
  sound: z.string().min(1).optional(),
});

export type Script = z.infer<typeof headingSchema> & { passages: Passage[] };

function parseHeading(block: string) {
  const fields = block.split('\n').map((line) => {
    const [name = '', ...value] = line.split(':');
    return [name.trim().toLowerCase(), value.join(':').trim()];
  });
  const heading = headingSchema.safeParse(Object.fromEntries(fields));
  if (heading.success) return heading.data;
  throw new Error(`its heading is wrong:\n${z.prettifyError(heading.error)}`);
}

function parsePassage(part: string): Passage {
  const text = part.replace(/\s+/g, ' ').trim();
  const seconds = /^\[ ?pause (\d+(?:\.\d+)?) ?\]$/i.exec(text)?.[1];
  if (seconds) return { pause: Number(seconds) };
  // A mistyped mark would otherwise be read aloud.
  if (/[[\]]/.test(text)) throw new Error(`"${text}" is not a pause mark such as [pause 20]`);
  if (/[{|}]/.test(asWritten(text))) {
    throw new Error(`"${text}" holds a brace or bar outside a respelling such as {wind|wined}`);
  }
  return { text };
}

/** A heading, then paragraphs between blank lines. `[pause 20]` is twenty seconds of silence. */
export function parseScript(source: string): Script {
  const [opening = '', ...blocks] = source.trim().split(/\n\s*\n/);
  const heading = parseHeading(opening);
  const passages = blocks
    .flatMap((block) => block.split(/(\[.*?\])/))
    .filter((part) => part.trim())
    .map(parsePassage);
  if (!passages[0] || 'pause' in passages[0]) throw new Error('words must follow the heading');
  return { ...heading, passages };
}

export const transcriptOf = ({ passages }: Script) =>
  passages.flatMap((passage) => ('text' in passage ? [asWritten(passage.text)] : [])).join('\n\n');
