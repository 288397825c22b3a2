import type { Deck, DeckStatus, LockScreenCard, OpenDeck, Recording } from './deck';
import type { UnrolledLoop } from './unroll-loop';

// A longer loop would take hundreds of megabytes to decode, and seldom repeats anyway.
const LONGEST_UNROLLED = 240;
// How far the unrolled copy must have played to count as heard.
const UNDER_WAY = 0.05;

/**
 * A browser repeats a file by seeking, which drops a few milliseconds each time. So a loop starts
 * from its own file, at once, and a second deck takes over with an unrolled copy when that is ready.
 * If the copy can't be made or played, the first deck simply carries on.
 */
export function withGaplessLoops(
  openDeck: OpenDeck,
  unroll: (uri: string) => Promise<UnrolledLoop>,
): OpenDeck {
  return (onStatus) => {
    let volume = 1;
    let card: LockScreenCard | null = null;
    let job: { recording: Recording; started: boolean; copy?: UnrolledLoop } | null = null;
    let relief: { deck: Deck; from: number; isHeard?: true } | null = null;
    let handedOver = false;
    let active = open();

    function open(): Deck {
      const deck = openDeck((status) => (deck === active ? onActive(status) : onRelief(status)));
      return deck;
    }

    function applyVolume() {
      // Two decks at once share the power of one.
      active.setVolume(relief?.isHeard ? volume * Math.SQRT1_2 : volume);
      relief?.deck.setVolume(volume * Math.SQRT1_2);
    }

    function dismissRelief() {
      relief?.deck.release();
      relief = null;
      applyVolume();
    }

    function pause() {
      dismissRelief();
      active.pause();
    }

    function abandonJob() {
      dismissRelief();
      job?.copy?.close();
      job = null;
    }

    function onActive(status: DeckStatus) {
      if (status.state !== 'playing') dismissRelief();
      else if (job && !handedOver) advance(job, status);
      onStatus(status);
    }

    function advance(current: NonNullable<typeof job>, { position, duration }: DeckStatus) {
      if (!current.started && duration > 0 && duration <= LONGEST_UNROLLED) {
        current.started = true;
        unroll(current.recording.uri).then(
          (copy) => (job === current ? (current.copy = copy) : copy.close()),
          () => undefined,
        );
      } else if (current.copy && !relief) {
        relief = { deck: open(), from: position };
        applyVolume();
        relief.deck.load({ uri: current.copy.uri, loop: true, startAt: position });
        relief.deck.play();
      }
    }

    function onRelief({ state, position }: DeckStatus) {
      if (state === 'failed') return abandonJob();
      // The system may pause either deck, and news of it can come after the other's progress.
      if (state === 'paused' || active.isPaused()) return pause();
      if (!relief || state !== 'playing') return;
      relief.isHeard = true;
      if (position < relief.from + UNDER_WAY) return applyVolume();
      active.release();
      active = relief.deck;
      relief = null;
      handedOver = true;
      applyVolume();
      active.showOnLockScreen(card);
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
      seek: (position) => active.seek(position),
      setVolume(next) {
        volume = next;
        applyVolume();
      },
      isPaused: () => active.isPaused(),
      showOnLockScreen: (next) => active.showOnLockScreen((card = next)),
      release() {
        abandonJob();
        active.release();
      },
    };
  };
}
