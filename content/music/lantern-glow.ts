import { ring } from '../synth/events';
import { lowPass } from '../synth/filters';
import { synthesised } from '../synth/recipe';
import { inRoom } from '../synth/room';
import { mix, place, silence, TURN } from '../synth/signal';
import { pad } from './instruments';
import { fadedInAndOut, PIECE_SECONDS, pitches } from './score';

// In D flat major. Each chord shares notes with the next, and melts into it.
const CHORDS = [
  'Db3 Ab3 F4 Ab4',
  'Gb2 Db3 Bb3 F4 Ab4',
  'F2 Db3 Ab3 Eb4 Ab4',
  'Ab2 Eb3 Bb3 Eb4 Ab4',
  'Bb2 F3 Db4 F4 Ab4',
  'Gb2 Db3 Bb3 Db4 Bb4',
  'Db3 Ab3 Db4 F4 Ab4 Eb5',
  'Ab2 Eb3 Ab3 Eb4 Bb4',
  'Eb3 Bb3 Db4 Gb4 Bb4',
  'Bb2 F3 Db4 Ab4 Db5',
  'Gb2 Db3 Bb3 Ab4 Db5',
  'F2 Db3 Ab3 F4 Db5',
  'Bb2 F3 Db4 F4 Bb4',
  'Eb3 Bb3 Eb4 Bb4',
  'Ab2 Eb3 Db4 Eb4 Ab4',
  'Db3 Ab3 Db4 F4',
  'Gb2 Db3 Bb3 Db4',
  'Db2 Db3 Ab3 F4',
].map((names) => pitches(names));

const CHORD_SECONDS = PIECE_SECONDS / (CHORDS.length + 0.5);

/** A chord's note an octave up, like a finger on the rim of a glass. */
const glimmer = (hertz: number) =>
  ring(
    [
      { hertz, decay: 1.5, gain: 1 },
      { hertz: hertz * 2, decay: 0.7, gain: 0.12 },
    ],
    0.5,
  );

export const lanternGlow = synthesised({
  file: import.meta.url,
  seed: 73,
  bitRate: 64,
  tonal: true,
  make(random) {
    const [chords, glimmers] = [silence(PIECE_SECONDS), silence(PIECE_SECONDS)];
    for (const [index, chord] of CHORDS.entries()) {
      const start = index * CHORD_SECONDS;
      for (const hertz of chord) {
        const note = pad(random, hertz, CHORD_SECONDS * 1.4);
        place(chords, start + random.between(0, 1.2), note, {
          gain: 1 / Math.sqrt(chord.length),
          pan: random.between(-0.35, 0.35),
        });
      }
      const presence = Math.sin((Math.PI * index) / (CHORDS.length - 1));
      for (const offset of [0.35, 0.55, 0.8].filter(() => random.chance(presence + 0.1))) {
        const hertz = random.pick(chord.slice(-3)) * 2;
        place(glimmers, start + offset * CHORD_SECONDS, glimmer(hertz), {
          gain: random.between(0.6, 1),
          pan: random.between(-0.7, 0.7),
        });
      }
    }
    // The tone opens and closes at the pace of slow breathing, and is brightest midway.
    const glow = (time: number) =>
      (650 + 750 * Math.sin((Math.PI * time) / PIECE_SECONDS)) *
      (1 + 0.25 * Math.sin((TURN * time) / 10));
    const ensemble = mix([lowPass(chords, glow), 0], [glimmers, -10]);
    return fadedInAndOut(inRoom(random, ensemble, { seconds: 7, level: -3, brightness: 4000 }));
  },
});
