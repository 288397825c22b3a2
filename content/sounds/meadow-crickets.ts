import { ease, gusts, wander } from '../synth/curves';
import { paced } from '../synth/events';
import { noise } from '../synth/noise';
import type { Random } from '../synth/random';
import { synthesised } from '../synth/recipe';
import { inRoom } from '../synth/room';
import { amplify, mix, place, RATE, samplesIn, shape, silence, TURN } from '../synth/signal';

const SECONDS = 180.8;

interface Song {
  hertz: number;
  /** Wing strokes in a chirp, and in a second. */
  strokes: number;
  strokeRate: number;
}

/** Each closing of the wings drags a file over a scraper: a pure note that sags as the wing slows. */
function chirp({ hertz, strokes, strokeRate }: Song) {
  const seconds = strokes / strokeRate;
  const output = new Float32Array(samplesIn(seconds));
  let phase = 0;
  for (let i = 0; i < output.length; i++) {
    const stroke = Math.min(1, (((i / RATE) * strokeRate) % 1) / 0.7);
    phase += (TURN * hertz * (1.02 - 0.05 * stroke)) / RATE;
    output[i] = Math.sin(phase) * Math.sin(Math.PI * stroke) ** 2;
  }
  return amplify(output, (time) => 0.55 + 0.45 * Math.sin((Math.PI * time) / seconds));
}

/** Singers spread over the field, each chirping at the moments that `rhythm` gives it. */
function chorus(random: Random, singers: number, song: Song, rhythm: () => number[]) {
  const track = silence(SECONDS);
  for (let singer = 0; singer < singers; singer++) {
    const sound = chirp({
      ...song,
      hertz: song.hertz * random.between(0.92, 1.08),
      strokeRate: song.strokeRate * random.between(0.92, 1.08),
    });
    const [distance, pan] = [random.between(1, 3), ((singer + 0.5) / singers) * 1.7 - 0.85];
    const effort = wander(random, 7, [-0.1, 1.5], SECONDS);
    for (const time of rhythm()) {
      const gain = (ease(effort(time)) * random.between(0.85, 1)) / distance;
      place(track, time, sound, { gain, pan });
    }
  }
  return track;
}

/** Tree crickets keep time together, field crickets don't, and far ones merge into a trill. */
export const meadowCrickets = synthesised({
  file: import.meta.url,
  seed: 51,
  bitRate: 112,
  make(random) {
    const beat = paced(random, 283, 0.03, SECONDS);
    const tree = chorus(random, 7, { hertz: 2350, strokes: 8, strokeRate: 42 }, () => {
      const lag = random.between(0, 0.09);
      return beat.map((time) => time + lag + random.between(0, 0.012));
    });
    const field = chorus(random, 5, { hertz: 4300, strokes: 4, strokeRate: 28 }, () =>
      paced(random, Math.round(random.between(245, 415)), 0.08, SECONDS),
    );
    const far = chorus(random, 14, { hertz: 3200, strokes: 60, strokeRate: 50 }, () =>
      paced(random, 121, 0.3, SECONDS),
    );
    const near = inRoom(random, mix([tree, 0], [field, -7]), {
      seconds: 0.9,
      level: -3,
      brightness: 7000,
    });
    const horizon = inRoom(random, far, { seconds: 1.5, level: 8, brightness: 6000 });
    const air = noise(random, { 45: 0, 200: 0, 800: -9, 3000: -24, 10000: -38 }, SECONDS);
    return mix([near, 0], [horizon, -9], [shape(air, gusts(random, 9, 0.15, SECONDS)), -3]);
  },
});
