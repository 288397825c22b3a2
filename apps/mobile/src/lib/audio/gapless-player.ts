import type { OpenCopy } from './layer';
import type {
  MediaPlayer,
  PlayerStatus,
  LockScreenInfo,
  CreatePlayer,
  Recording,
} from './media-player';

// A longer loop would take hundreds of megabytes to decode, and seldom repeats anyway.
const LONGEST_UNROLLED = 300;
// How far the unrolled copy must have played to count as heard.
const HANDOVER_SECONDS = 0.05;

/**
 * A browser repeats a file by seeking, which drops a few milliseconds each time. So a loop starts
 * from its own file, and a second player takes over with an unrolled copy when that is ready.
 * If the copy can't be made or played, the first player simply carries on.
 */
export function withGaplessLoops(
  createPlayer: CreatePlayer,
  unroll: (uri: string) => Promise<OpenCopy>,
): CreatePlayer {
  return ({ onStatus, shouldPlay }) => {
    let volume = 1;
    let lockScreen: LockScreenInfo | null = null;
    let job: { recording: Recording; started: boolean; copy?: OpenCopy } | null = null;
    let incoming: { player: MediaPlayer; from: number; isHeard?: true } | null = null;
    let handedOver = false;
    let active = open();

    function open(): MediaPlayer {
      const player = createPlayer({
        shouldPlay,
        onStatus: (status) => (player === active ? onActive(status) : onIncoming(status)),
      });
      return player;
    }

    function applyVolume() {
      // Two players at once share the power of one.
      active.setVolume(incoming?.isHeard ? volume * Math.SQRT1_2 : volume);
      incoming?.player.setVolume(volume * Math.SQRT1_2);
    }

    function releaseIncoming() {
      incoming?.player.release();
      incoming = null;
      applyVolume();
    }

    function pause() {
      releaseIncoming();
      active.pause();
    }

    function abandonJob() {
      releaseIncoming();
      job?.copy?.close();
      job = null;
    }

    function onActive(status: PlayerStatus) {
      if (status.state !== 'playing') releaseIncoming();
      else if (job && !handedOver) advance(job, status);
      onStatus(status);
    }

    function advance(current: NonNullable<typeof job>, { position, duration }: PlayerStatus) {
      if (!current.started && duration > 0 && duration <= LONGEST_UNROLLED) {
        current.started = true;
        unroll(current.recording.uri).then(
          (copy) => (job === current ? (current.copy = copy) : copy.close()),
          () => undefined,
        );
      } else if (current.copy && !incoming) {
        incoming = { player: open(), from: position };
        applyVolume();
        const startAt = { position, duration: 0 };
        incoming.player.load({ uri: current.copy.uri, loop: true, startAt });
        incoming.player.play();
      }
    }

    function onIncoming({ state, position }: PlayerStatus) {
      if (state === 'failed') return abandonJob();
      // The system may pause either player, and its status can come after the other's progress.
      if (state === 'paused' || active.isPaused()) return pause();
      if (!incoming || state !== 'playing') return;
      incoming.isHeard = true;
      if (position < incoming.from + HANDOVER_SECONDS) return applyVolume();
      active.release();
      active = incoming.player;
      incoming = null;
      handedOver = true;
      applyVolume();
      active.showOnLockScreen(lockScreen);
    }

    return {
      load(recording) {
        abandonJob();
        handedOver = false;
        // Unrolling a stream would fetch it a second time.
        if (recording.loop && recording.uri.startsWith('blob:'))
          job = { recording, started: false };
        active.load(recording);
      },
      play: () => active.play(),
      pause,
      seek: (place) => active.seek(place),
      setVolume(next) {
        volume = next;
        applyVolume();
      },
      isPaused: () => active.isPaused(),
      showOnLockScreen: (next) => active.showOnLockScreen((lockScreen = next)),
      release() {
        abandonJob();
        active.release();
      },
    };
  };
}
