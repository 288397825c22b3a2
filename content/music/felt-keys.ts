import { synthesised } from '../synth/recipe';
import { inRoom } from '../synth/room';
import { place, silence } from '../synth/signal';
import { feltPiano } from './instruments';
import { fadedInAndOut, panOf, perform, PIECE_SECONDS } from './score';

// A slow waltz in F major.

const OPENING = [
  'F2 C3 A3 | - A4 C5',
  'E2 C3 G3 | E5 - D5',
  'D2 A2 F3 | C5 - A4',
  'Bb2 F3 D4 | F4 - -',
  'G2 D3 Bb3 | - G4 Bb4',
];
const QUESTION = [...OPENING, 'A2 F3 C4 | C5 - A4', 'Bb2 F3 D4 | G4 - F4', 'C3 G3 E4 | G4 - -'];
const ANSWER = [...OPENING, 'C3 F3 C4 | A4 - F4', 'C3 G3 C4 | G4 - E4', 'F2 C3 A3 | F4 - -'];
const MIDDLE = [
  'Bb2 F3 Bb3 D4 F4 - | D5 - F5',
  'A2 F3 A3 C4 F4 - | C5 - -',
  'G2 D3 G3 Bb3 D4 - | Bb4 - D5',
  'D2 A2 D3 F3 A3 - | A4 - -',
  'Bb2 F3 Bb3 - D4 - | F4 G4 A4',
  'A2 E3 A3 - C4 - | C5 - E4',
  'G2 D3 G3 - Bb3 - | D4 F4 A4',
  'C3 G3 C4 - E4 - | G4 - -',
];
const STILLNESS = [
  'D3 A3 F4 | - - A5',
  'C3 A3 E4 | G5 - E5',
  'Bb2 F3 D4 | F5 - -',
  'A2 F3 C4 | - C5 F5',
  'G2 D3 Bb3 | D5 - -',
  'D2 A2 F3 | - A4 D5',
  'Bb2 F3 D4 | C5 - Bb4',
  'F2 C3 A3 | A4 - -',
];
const CLOSE = [
  'Bb2 F3 - | D4 - F4',
  'A2 F3 - | C4 - -',
  'G2 D3 - | Bb3 - D4',
  'F2 C3 - | A3 - -',
  'Bb2 F3 - | - - D4',
  'F2 C3 A3 | - - F4',
];
const BARS = [
  ['F2 C3 A3', 'F2 C3 G3'],
  QUESTION,
  ANSWER,
  MIDDLE,
  ANSWER,
  STILLNESS,
  MIDDLE,
  ANSWER,
  CLOSE,
].flat();

export const feltKeys = synthesised({
  file: import.meta.url,
  seed: 71,
  bitRate: 64,
  tonal: true,
  make(random) {
    const piano = silence(PIECE_SECONDS);
    for (const note of perform(random, BARS)) {
      place(piano, note.time, feltPiano(random, note), { pan: panOf(note.hertz) });
    }
    return fadedInAndOut(inRoom(random, piano, { seconds: 3.6, level: -4, brightness: 3500 }));
  },
});
