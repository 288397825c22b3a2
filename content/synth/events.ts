import { ease } from './curves';
import { filter } from './filters';
import { whiteSamples } from './noise';
import type { Random } from './random';
import {
  asCurve,
  type Curve,
  LOOP_SECONDS,
  type Mono,
  place,
  type Placement,
  RATE,
  samplesIn,
  silence,
  type Stereo,
  TURN,
} from './signal';

// The small sounds that textures are made of. A `decay` is the time to fall by a factor of e.

const DECAYS_TO_SILENCE = 8;

/** One way in which an object vibrates. */
export interface Mode {
  hertz: number;
  decay: number;
  gain: number;
}

/** An object that was struck or plucked. A softer touch has a longer `attack`. */
export function ring(modes: Mode[], attack: number): Mono {
  const lengthOf = ({ decay }: Mode) => samplesIn(decay * DECAYS_TO_SILENCE);
  const output = new Float32Array(Math.max(...modes.map(lengthOf)));
  for (const mode of modes) {
    const angle = (TURN * mode.hertz) / RATE;
    const loss = Math.exp(-1 / (mode.decay * RATE));
    const [pull, drag, length] = [2 * loss * Math.cos(angle), loss * loss, lengthOf(mode)];
    let [previous, current] = [0, mode.gain * loss * Math.sin(angle)];
    for (let i = 1; i < length; i++) {
      output[i]! += current;
      const next = pull * current - drag * previous;
      previous = current;
      current = next;
    }
  }
  const onset = Math.min(output.length, samplesIn(attack));
  for (let i = 0; i < onset; i++) output[i]! *= ease(i / onset);
  return output;
}

/** An impact with no clear pitch: a puff of noise around one frequency. */
export function tick(random: Random, hertz: number, decay: number, q = 1): Mono {
  const puff = whiteSamples(random, decay * DECAYS_TO_SILENCE + (2 * q) / hertz);
  const loss = Math.exp(-1 / (decay * RATE));
  for (let i = 0, level = 1; i < puff.length; i++, level *= loss) puff[i]! *= level;
  // A low band holds less of the noise's power, which the gain makes up for.
  const gain = Math.sqrt(RATE / hertz) / 2;
  return filter(puff, 'band', hertz, q).map((value) => value * gain);
}

/**
 * Air trapped in water, which is nearly all that water's sound is. A bubble of radius r metres rings
 * at 3/r Hz, small ones die sooner, and the pitch climbs by `rise` as it nears the surface.
 */
export function bubble(hertz: number, rise: number): Mono {
  const damping = 0.043 * hertz + 0.0014 * hertz ** 1.5;
  const output = new Float32Array(samplesIn(DECAYS_TO_SILENCE / damping));
  for (let i = 0; i < output.length; i++) {
    const time = i / RATE;
    const cycles = hertz * time * (1 + (rise * damping * time) / 2);
    output[i] = Math.sin(TURN * cycles) * Math.exp(-damping * time) * Math.min(1, cycles / 1.5);
  }
  return output;
}

/** The moments of independent events that come `rate` times a second. */
export function* moments(random: Random, rate: number | Curve, seconds = LOOP_SECONDS) {
  const rateAt = asCurve(rate);
  const step = 0.005;
  let due = random.wait(1);
  for (let time = 0; time < seconds; time += step) {
    for (due -= rateAt(time) * step; due < 0; due += random.wait(1)) {
      yield time + random.between(0, step);
    }
  }
}

/** `count` moments around the loop, each up to `looseness` of a gap away from even spacing. */
export const paced = (random: Random, count: number, looseness: number, seconds = LOOP_SECONDS) =>
  Array.from(
    { length: count },
    (_, index) => ((index + 0.5 + random.between(-looseness, looseness)) * seconds) / count,
  );

export interface Scattering {
  /** Events a second. */
  rate: number | Curve;
  /** How much farther the farthest event is than the nearest. */
  reach: number;
  /** The span that they fall in, from -1 (left) to 1 (right). */
  across?: [number, number];
  seconds?: number;
}

/** A track of events that fall at random times and places. */
export function scatter(
  random: Random,
  { rate, reach, across = [-0.85, 0.85], seconds }: Scattering,
  event: () => Mono,
): Stereo {
  const track = silence(seconds);
  for (const time of moments(random, rate, seconds)) {
    const placement: Placement = { gain: random.nearness(reach), pan: random.between(...across) };
    place(track, time, event(), placement);
  }
  return track;
}
