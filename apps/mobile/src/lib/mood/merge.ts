import { moodWriteSchema } from '@therapist-finder/contract';

import type { MoodFields, MoodVersion } from './table';

const linesOf = (note: string) => (note.trim() ? note.trim().split('\n') : []);
const isSameNote = (a: MoodFields, b: MoodFields) => a.note.trim() === b.note.trim();

export function isSameMood(a: MoodFields, b: MoodFields): boolean {
  return a.score === b.score && isSameNote(a, b) && a.tags.join('\n') === b.tags.join('\n');
}

/** The state of a mood that the server doesn't have yet. */
export function unsentState({ score, tags, note }: MoodFields) {
  const isValid = score === null || moodWriteSchema.safeParse({ score, tags, note }).success;
  return isValid ? 'pending' : 'held';
}

/** Their list, with my additions and removals. */
function mergeLists(base: string[], mine: string[], theirs: string[]) {
  const kept = theirs.filter((item) => mine.includes(item) || !base.includes(item));
  return [...kept, ...mine.filter((item) => !base.includes(item) && !theirs.includes(item))];
}

function mergeNotes(base: MoodFields, mine: MoodFields, theirs: MoodFields) {
  if (isSameNote(theirs, base)) return mine.note;
  if (isSameNote(mine, base)) return theirs.note;
  const lines = mergeLists(linesOf(base.note), linesOf(mine.note), linesOf(theirs.note));
  // A line that the other device went on writing would otherwise appear twice.
  const isContinued = (line: string) => lines.some((other) => other.startsWith(`${line} `));
  return lines.filter((line) => !isContinued(line)).join('\n');
}

/**
 * Joins two edits of `base`. Each keeps what only it changed, the newer one sets a score that both
 * changed, and a deletion never takes a note that its device had not seen.
 */
export function mergeMoods(base: MoodFields, mine: MoodVersion, theirs: MoodVersion): MoodFields {
  const [older, newer] = mine.updatedAt > theirs.updatedAt ? [theirs, mine] : [mine, theirs];
  if (older.score === null) return newer;
  if (newer.score === null) return older.note.trim() && !isSameNote(older, base) ? older : newer;
  return {
    score: newer.score === base.score ? older.score : newer.score,
    tags: mergeLists(base.tags, mine.tags, theirs.tags),
    note: mergeNotes(base, mine, theirs),
  };
}
