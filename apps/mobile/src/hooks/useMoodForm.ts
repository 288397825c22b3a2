import { useMutation } from '@tanstack/react-query';
import { moodWriteSchema } from '@therapist-finder/contract';
import { useCallback, useState } from 'react';

import type { Queries } from '@/lib/database/device-database';
import { isSameMood } from '@/lib/mood/merge';
import { createMoodSaver, findMoodRow, logMood, NO_MOOD, type Mood } from '@/lib/mood/mood-log';
import type { MoodFields } from '@/lib/mood/table';
import { moodDiary } from '@/stores/diaries';

import { useAccount } from './useAccount';
import { useDiaryRead } from './useDiary';

/** One day's mood. Every change is saved at once, from the moment that there is a score. */
export function useMoodForm(day: string, onEdit?: () => void) {
  const { db } = useAccount();
  const readDay = useCallback((queries: Queries) => findMoodRow(queries, day), [day]);
  const stored = useDiaryRead(moodDiary, readDay).data;
  const [entered, setEntered] = useState<MoodFields>();
  const [saver] = useState(() => createMoodSaver(db, day));

  const {
    mutate,
    reset,
    data: savedAt,
    error,
  } = useMutation({
    mutationFn: saver.save,
    onSuccess: moodDiary.noteWrite,
  });

  // What was entered stays on show, trailing space and all, until something else is stored.
  const isOvertaken = stored && savedAt !== undefined && stored.updatedAt >= savedAt;
  const showsEntered = entered && !(isOvertaken && !isSameMood(stored, entered));
  const { score, tags, note }: MoodFields = (showsEntered ? entered : stored) ?? NO_MOOD;

  function change(fields: Partial<Mood>) {
    if (!showsEntered) saver.startFrom({ score, tags, note });
    const mood = { score, tags, note, ...fields };
    setEntered(mood);
    onEdit?.();
    if (mood.score === null) reset();
    else mutate({ ...mood, score: mood.score });
  }

  return {
    mood: { score, tags, note },
    noteProblem: moodWriteSchema.shape.note.safeParse(note).error?.issues[0]?.message,
    error,
    change,
  };
}

export function useDeleteMood(day: string): () => Promise<void> {
  const { db } = useAccount();
  return () => logMood(db, day, null).then(moodDiary.noteWrite);
}
