import { parseArgs } from 'node:util';

import {
  foldForSearch,
  idSchema,
  lineOfText,
  MUSIC_CATEGORY,
  trimmedText,
  type ContentKind,
} from '@therapist-finder/contract';

import { parseArgument } from '../../platform/commands/command';
import { OperatorError } from '../../platform/operator-error';

export const PUBLISH_USAGE = `Usage: operator publish FILE... --kind KIND [OPTION...]
       operator publish FILE --replace ID [OPTION...]

  --kind KIND         sound, music, story, meditation or exercise
  --replace ID        Give an existing item this recording
  --title TEXT        By default, the file's name
  --category TEXT     Shown on the card
  --description TEXT
  --cover IMAGE       Cropped to a square
  --transcript FILE   The spoken words, as UTF-8 text
  --loop, --no-loop   By default only sounds loop
  --synthetic-voice   Label the narration as synthetic`;

const KINDS = new Map<string, { kind: ContentKind; category?: string }>([
  ['sound', { kind: 'sleep_sound' }],
  ['sleep sound', { kind: 'sleep_sound' }],
  ['music', { kind: 'sleep_sound', category: MUSIC_CATEGORY }],
  ['calming music', { kind: 'sleep_sound', category: MUSIC_CATEGORY }],
  ['story', { kind: 'story' }],
  ['meditation', { kind: 'meditation' }],
  ['exercise', { kind: 'exercise' }],
]);

export const titleSchema = lineOfText(120).min(1, 'Enter some text.');

const usageError = (reason: string) => new OperatorError(`${reason}\n\n${PUBLISH_USAGE}`);

function split(args: string[]) {
  const [text, flag] = [{ type: 'string' }, { type: 'boolean' }] as const;
  try {
    return parseArgs({
      args,
      allowPositionals: true,
      allowNegative: true,
      options: {
        kind: text,
        replace: text,
        title: text,
        category: text,
        description: text,
        cover: text,
        transcript: text,
        loop: flag,
        'synthetic-voice': flag,
      },
    });
  } catch (error) {
    throw usageError((error as Error).message);
  }
}

export function readPublishOptions(args: string[]) {
  const { positionals: files, values } = split(args);
  const replace = parseArgument('--replace', idSchema.optional(), values.replace);
  const title = parseArgument('--title', titleSchema.optional(), values.title);
  const category = parseArgument('--category', lineOfText(40).optional(), values.category);
  const description = parseArgument(
    '--description',
    trimmedText(500).optional(),
    values.description,
  );

  if (files.length === 0) throw usageError('Name the audio file to publish.');
  if (files.length > 1 && (replace || values.title || values.transcript)) {
    throw usageError('--title, --transcript and --replace take one file at a time.');
  }
  const shelf = KINDS.get(foldForSearch(values.kind?.replaceAll('_', ' ') ?? ''));
  if (!shelf && (values.kind || !replace)) {
    throw usageError('Say what it is with --kind: sound, music, story, meditation or exercise.');
  }
  if (shelf?.category && category) {
    throw new OperatorError(
      `Music always has the category "${MUSIC_CATEGORY}". Leave out --category.`,
    );
  }
  return {
    files,
    replace,
    coverFile: values.cover,
    transcriptFile: values.transcript,
    /** Columns of the item. One that is undefined is left as it is. */
    fields: {
      title,
      category,
      description,
      ...shelf,
      loop: values.loop,
      synthetic_voice: values['synthetic-voice'] ?? false,
    },
  };
}
