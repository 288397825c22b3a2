import { OFFLINE_AUDIO } from '@/constants/wording';
import { useDownload, useNeedsNetwork } from '@/hooks/useDownloads';
import { usePlayback } from '@/hooks/usePlayback';
import type { AudioItem } from '@/lib/audio/layer';
import { downloads, playback } from '@/stores/wellbeing';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

function Trouble({ text, onRetry }: { text: string; onRetry(): void }) {
  return (
    <Notice role="alert" variant="error" text={text}>
      <Button
        label="Try again"
        variant="secondary"
        compact
        className="mt-1 self-start"
        onPress={onRetry}
      />
    </Notice>
  );
}

/** The most pressing thing that has gone wrong, if anything has. */
export function PlayerTrouble({ item }: { item: AudioItem }) {
  const failed = usePlayback(({ outcome }) => outcome === 'failed');
  const failedBackground = usePlayback((state) => state.backgroundFailed && state.background);
  const buffering = usePlayback((state) => state.buffering);
  const needsNetwork = useNeedsNetwork(item.audio_url);
  const download = useDownload(item.audio_url);
  const resume = () => playback.resume();

  if (failed) {
    const text = needsNetwork
      ? `${OFFLINE_AUDIO}. Your place is saved.`
      : 'This wouldn’t play. Check your connection and try again.';
    return <Trouble text={text} onRetry={resume} />;
  }
  if (buffering && needsNetwork) {
    return <Notice role="status" icon="cloud-offline-outline" text="Waiting for a connection." />;
  }
  if (failedBackground) {
    return <Trouble text={`“${failedBackground.title}” wouldn’t play.`} onRetry={resume} />;
  }
  if (download === 'failed') {
    return (
      <Trouble
        text="The download didn’t finish. Check your connection and your free space."
        onRetry={() => downloads.download(item.audio_url)}
      />
    );
  }
  return null;
}
