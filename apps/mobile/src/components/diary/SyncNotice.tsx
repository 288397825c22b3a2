import { useStore } from 'zustand';

import { OfflineNotice, UnreachableNotice } from '@/components/ui/Notice';
import { useOnline } from '@/hooks/useConditions';
import { describeError } from '@/lib/api/describe-error';
import type { Diary } from '@/stores/diaries';

/** Says why a diary is not in step with the server. Shows nothing while it is. */
export function SyncNotice({ diary }: { diary: Diary }) {
  const failure = useStore(diary.state, (state) => state.failure);
  const isOnline = useOnline();
  if (!isOnline || !failure) {
    return <OfflineNotice text="You’re offline. Entries are saved here, and will sync later." />;
  }
  return (
    <UnreachableNotice
      title="Saved on this device, not synced"
      text={describeError(failure)}
      action={{ label: 'Try again', onPress: diary.sync }}
    />
  );
}
