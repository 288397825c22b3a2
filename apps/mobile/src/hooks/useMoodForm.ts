import { useMutation } from '@tanstack/react-query';
import { moodWriteSchema } from '@therapist-finder/contract';
import { useCallback, useState } from 'react';

import type { Queries } from '@/lib/database/device-database';
import { findMoodRow, logMood, NO_MOOD, type Mood } from '@/lib/mood/mood-log';
import { moodDiary } from '@/stores/diaries';

import { useAccount } from './useAccount';
import { useDiaryRead } from './useDiary';

type Entered = Omit<Mood, 'score'> & { score: number | null };

/** One day's mood. Every change is saved at once, from the moment that there is a score. */
export function useMoodForm(day: string) {
  const { db } = useAccount();
  const readDay = useCallback((queries: Queries) => findMoodRow(queries, day), [day]);
  const stored = useDiaryRead(moodDiary, readDay).data;
  const [entered, setEntered] = useState<Entered>();

  const {
    mutate,
    reset,
    data: savedAt,
    error,
  } = useMutation({
    mutationFn: (mood: Mood) => logMood(db, day, mood),
    onSuccess: moodDiary.noteWrite,
  });

  // What was entered stays on show, trailing space and all, until something newer is stored.
  const isOvertaken = stored && savedAt !== undefined && stored.updatedAt > savedAt;
  const { score, tags, note }: Entered = (isOvertaken ? stored : (entered ?? stored)) ?? NO_MOOD;

  function change(fields: Partial<Mood>) {
    const mood = { score, tags, note, ...fields };
    setEntered(mood);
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
