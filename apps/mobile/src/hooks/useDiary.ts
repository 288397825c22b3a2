import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Queries } from '@/lib/database/device-database';
import { hasCaughtUp } from '@/lib/sync/replica';
import type { Diary } from '@/stores/diaries';

import { useAccount } from './useAccount';
import { useOnline } from './useConditions';

/**
 * Reads from a diary's rows on the device, again whenever they or `read` change, while the screen is
 * in front. The last result stays until the next is ready.
 */
export function useDiaryRead<Data>(diary: Diary, read: (db: Queries) => Promise<Data>) {
  const { db } = useAccount();
  const isFocused = useIsFocused();
  const revision = useStore(diary.state, (state) => (isFocused ? state.revision : null));
  const [result, setResult] = useState<{ data?: Data; isWhole?: boolean; error?: unknown }>({});

  useEffect(() => {
    if (revision === null) return;
    let isLatest = true;
    Promise.all([hasCaughtUp(db, diary), read(db)]).then(
      ([isWhole, data]) => isLatest && setResult({ data, isWhole }),
      (error: unknown) => isLatest && setResult({ error }),
    );
    return () => void (isLatest = false);
  }, [db, diary, read, revision]);

  const isOnline = useOnline();
  const hasSyncFailed = useStore(diary.state, ({ failure }) => failure !== undefined);
  return {
    data: result.data,
    error: result.error,
    /** Whether the device has had all that the server holds, at least once. */
    isWhole: result.isWhole,
    /** A new device must not call a diary empty while its entries are on their way. */
    isLoading: !result.data || (!result.isWhole && isOnline && !hasSyncFailed),
    retry: diary.noteWrite,
  };
}

/** Fetches what other devices wrote whenever the screen comes to the front. */
export function useSyncOnFocus(diary: Diary): void {
  useFocusEffect(useCallback(() => void diary.sync(), [diary]));
}
