import * as z from 'zod';

/** A paragraph to be spoken, or a silence in seconds. */
export type Passage = { text: string } | { pause: number };

const headingSchema = z.strictObject({
  title: z.string().min(1),
  description: z.string().min(1),
  category: z.string().min(1),
});

export type Script = z.infer<typeof headingSchema> & { passages: Passage[] };

function parseHeading(block: string) {
  const fields = block.split('\n').map((line) => {
    const [name = '', ...value] = line.split(':');
    return [name.trim().toLowerCase(), value.join(':').trim()];
  });
  const heading = headingSchema.safeParse(Object.fromEntries(fields));
  if (heading.success) return heading.data;
  throw new Error('it must open with three lines: "title:", "description:" and "category:"');
}

function parsePassage(part: string): Passage {
  const text = part.replace(/\s+/g, ' ').trim();
  const seconds = /^\[ ?pause (\d+(?:\.\d+)?) ?\]$/i.exec(text)?.[1];
  if (seconds) return { pause: Number(seconds) };
  // A mistyped mark would otherwise be read aloud.
  if (/[[\]]/.test(text)) throw new Error(`"${text}" is not a pause mark such as [pause 20]`);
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
  passages.flatMap((passage) => ('text' in passage ? [passage.text] : [])).join('\n\n');
