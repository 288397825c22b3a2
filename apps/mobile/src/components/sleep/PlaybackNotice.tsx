import { Notice, RetryNotice } from '@/components/ui/Notice';
import { OFFLINE_AUDIO } from '@/constants/wording';
import { useDownload, useNeedsNetwork } from '@/hooks/useDownloads';
import { usePlayback } from '@/hooks/usePlayback';
import type { AudioItem } from '@/lib/audio/layer';
import { downloads } from '@/stores/downloads';
import { playback } from '@/stores/playback';

/** The most pressing thing that has gone wrong, if anything has. */
export function PlaybackNotice({ item }: { item: AudioItem }) {
  const failed = usePlayback(({ outcome }) => outcome === 'failed');
  const failedBackground = usePlayback((state) => state.backgroundFailed && state.background);
  const buffering = usePlayback((state) => state.buffering);
  const needsNetwork = useNeedsNetwork(item);
  const download = useDownload(item.audio_url);
  const resume = () => playback.resume();

  if (failed) {
    const text = needsNetwork
      ? `${OFFLINE_AUDIO}. Your place is saved.`
      : 'This wouldn’t play. Check your connection and try again.';
    return <RetryNotice text={text} onRetry={resume} />;
  }
  if (buffering && needsNetwork) {
    return <Notice role="status" icon="cloud-offline-outline" text="Waiting for a connection." />;
  }
  if (failedBackground) {
    return <RetryNotice text={`“${failedBackground.title}” wouldn’t play.`} onRetry={resume} />;
  }
  if (download === 'failed') {
    return (
      <RetryNotice
        text="The download didn’t finish. Check your connection and your free space."
        onRetry={() => downloads.download(item.audio_url)}
      />
    );
  }
  return null;
}
