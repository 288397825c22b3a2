import type { ContentItem } from '@therapist-finder/contract';

import { RetryNotice, UnreachableNotice } from '@/components/ui/Notice';
import { OFFLINE_AUDIO } from '@/constants/wording';
import { useDownload, useNeedsNetwork } from '@/hooks/useDownloads';
import { usePlayback } from '@/hooks/usePlayback';
import { failedTitleOf } from '@/lib/audio/playback-state';
import { downloads } from '@/stores/downloads';
import { playback } from '@/stores/playback';

/** The most pressing thing that has gone wrong, if anything has. */
export function PlaybackNotice({ items }: { items: ContentItem[] }) {
  const itemFailed = usePlayback(({ outcome }) => outcome === 'failed');
  const failedTitle = usePlayback(failedTitleOf);
  const buffering = usePlayback((state) => state.buffering);
  const needsNetwork = useNeedsNetwork(...items);
  const download = useDownload(items.map(({ id }) => id));
  const resume = () => playback.resume();

  if (itemFailed) {
    const text = needsNetwork
      ? `${OFFLINE_AUDIO}. Your place is saved.`
      : 'This wouldn’t play. Check your connection and try again.';
    return <RetryNotice text={text} onRetry={resume} />;
  }
  if (buffering && needsNetwork) {
    return <UnreachableNotice text="Waiting for a connection." />;
  }
  if (failedTitle) {
    const text = `“${failedTitle}” wouldn’t play. Check your connection and try again.`;
    return <RetryNotice text={text} onRetry={resume} />;
  }
  if (download === 'failed') {
    return (
      <RetryNotice
        text="The download didn’t finish, and will be tried again. Check your connection and your free space."
        onRetry={() => downloads.retry()}
      />
    );
  }
  return null;
}
