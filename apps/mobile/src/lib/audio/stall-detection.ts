import type { CreatePlayer } from './media-player';

const STALL_MS = 1500;

/** In a browser, expo-audio says nothing when a stream runs dry. Its ticks only stop coming. */
export function withStallDetection(createPlayer: CreatePlayer): CreatePlayer {
  return (listener) => {
    let isStream = false;
    let timeout: ReturnType<typeof setTimeout> | undefined;

    const player = createPlayer({
      ...listener,
      onStatus(status) {
        clearTimeout(timeout);
        if (isStream && status.state === 'playing') {
          timeout = setTimeout(() => listener.onStatus({ ...status, state: 'waiting' }), STALL_MS);
        }
        listener.onStatus(status);
      },
    });

    return {
      ...player,
      load(recording) {
        clearTimeout(timeout);
        isStream = !recording.uri.startsWith('blob:');
        player.load(recording);
      },
      release() {
        clearTimeout(timeout);
        player.release();
      },
    };
  };
}
