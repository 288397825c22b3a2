import { lowPass } from '../synth/filters';
import { synthesised } from '../synth/recipe';
import { inRoom } from '../synth/room';
import { mix, place, silence } from '../synth/signal';
import { bowl, pad } from './instruments';
import { fadedInAndOut, PIECE_SECONDS, pitches } from './score';

// Seven bowls on a five-note scale of D, any of which can ring together.
const BOWLS = pitches('D3 A3 D4 E4 F#4 A4 B4');
const PANS = [0, -0.35, 0.35, -0.55, 0.15, 0.55, -0.2];

/** Which bowls sound in each phrase. They climb away from the deepest, and come back to it. */
const PHRASES = [
  [2, 1],
  [0, 2, 5],
  [1, 3, 5],
  [2, 4, 5],
  [0, 6, 4],
  [1, 5, 3],
  [2, 6, 5, 4],
  [0, 4, 2],
  [1, 3],
  [2, 5],
  [1, 2],
  [0],
];
const PHRASE_SECONDS = 20.5;

const DRONE = pitches('D2 D3 A3');
const DRONE_SECONDS = 64;

export const bronzeBowls = synthesised({
  file: import.meta.url,
  seed: 74,
  bitRate: 64,
  tonal: true,
  make(random) {
    const bowls = silence(PIECE_SECONDS);
    for (const [index, phrase] of PHRASES.entries()) {
      for (const [stroke, chosen] of phrase.entries()) {
        const time = 3 + (index + stroke / phrase.length) * PHRASE_SECONDS + random.between(0, 1);
        // Some are touched with a soft beater, and some are rubbed until they sing.
        const isRubbed = stroke % 2 === 1;
        const sound = bowl(BOWLS[chosen]!, isRubbed ? 3 : 0.1);
        place(bowls, time, sound, {
          gain: random.between(0.75, 1) * (isRubbed ? 1.2 : 0.8),
          pan: PANS[chosen],
        });
      }
    }
    const drone = silence(PIECE_SECONDS);
    for (let time = 0; time < PIECE_SECONDS; time += PIECE_SECONDS / 6) {
      for (const hertz of DRONE) {
        place(drone, time, pad(random, hertz, DRONE_SECONDS), { gain: random.between(0.5, 1) });
      }
    }
    const ensemble = mix([bowls, 0], [lowPass(drone, 560), -6]);
    return fadedInAndOut(inRoom(random, ensemble, { seconds: 6, level: -8, brightness: 4000 }));
  },
});
