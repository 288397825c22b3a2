import { synthesised } from '../synth/recipe';
import { inRoom } from '../synth/room';
import { place, silence } from '../synth/signal';
import { harp } from './instruments';
import { fadedInAndOut, panOf, perform, PIECE_SECONDS } from './score';

// A lullaby in G major, six notes to the bar, whose tune keeps to five notes of the scale.

const G = 'G2 D3 G3 B3 D4 B3';
const C = 'C3 G3 C4 E4 C4 G3';
const D = 'D3 A3 D4 E4 D4 A3';
const EM = 'E2 B2 E3 G3 B3 G3';
const AM = 'A2 E3 A3 C4 E4 C4';
const BM = 'B2 F#3 B3 D4 B3 F#3';

const CALL = [
  `${G} | D5 - - B4 - A4`,
  `${EM} | G4 - - B4 - -`,
  `${C} | E5 - D5 E5 - G5`,
  `${G} | D5 -`,
];
const VERSE = [
  ...CALL,
  `${AM} | E5 - - A4 - B4`,
  `${EM} | G4 - - E4 - G4`,
  `${C} | A4 - G4 E5 - -`,
  `${D} | A4 -`,
];
const HOMING = [
  ...CALL,
  `${EM} | B4 - D5 E5 - -`,
  `${C} | G4 - - E5 - D5`,
  `${D} | A4 - - B4 - A4`,
  `${G} | G4 -`,
];
const BRIDGE = [
  `${EM} | G5 E5`,
  `${BM} | D5 - - B4 - D5`,
  `${C} | E5 G5`,
  `${G} | B5 - A5 G5 - -`,
  `${AM} | A5 E5`,
  `${EM} | G5 - E5 B4 - -`,
  `${C} | E5 - D5 G4 - -`,
  `${D} | A4 -`,
];
const RIPPLES = [
  'C3 G3 D4 E4 G4 D5',
  'B2 G3 D4 G4 B4 D5',
  'A2 E3 C4 E4 A4 E5',
  'E2 B2 G3 E4 G4 B4',
  'C3 G3 E4 G4 D5 E5',
  'G2 D3 B3 G4 A4 D5',
  'A2 E3 C4 G4 A4 C5',
  'D3 A3 D4 E4 A4 -',
];
const CLOSE = [
  'C3 G3 E4 - - - | - G4',
  'G2 D3 B3 - - - | - D4',
  'C3 G3 C4 - - - | - E4',
  'G2 D3 G3 B3 D4 G4',
];
const BARS = [[G, C], VERSE, HOMING, BRIDGE, HOMING, RIPPLES, BRIDGE, HOMING, CLOSE].flat();

export const willowHarp = synthesised({
  file: import.meta.url,
  seed: 72,
  bitRate: 64,
  tonal: true,
  make(random) {
    const strings = silence(PIECE_SECONDS);
    for (const note of perform(random, BARS)) {
      place(strings, note.time, harp(random, note), { pan: panOf(note.hertz) });
    }
    return fadedInAndOut(inRoom(random, strings, { seconds: 4.5, level: -3, brightness: 5000 }));
  },
});
