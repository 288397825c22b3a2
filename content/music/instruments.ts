import { ease, fade, wander } from '../synth/curves';
import { type Mode, ring, tick } from '../synth/events';
import type { Random } from '../synth/random';
import {
  amplify,
  blend,
  type Mono,
  RATE,
  samplesIn,
  shape,
  type Stereo,
  TURN,
} from '../synth/signal';
import type { Note } from './score';

const HIGHEST_PARTIAL_HERTZ = 5000;

/** 1, 2, 3 and so on, for every harmonic that is worth hearing. */
const harmonics = (hertz: number) =>
  Array.from({ length: Math.floor(HIGHEST_PARTIAL_HERTZ / hertz) }, (_, index) => index + 1);

/** Stops a string over `release` seconds, once it has been held. */
const damped = (sound: Mono, held: number, release: number) =>
  amplify(
    sound.subarray(0, samplesIn(held + release)),
    (time) => ease(1 - (time - held) / release) ** 2,
  );

/**
 * A piano with felt between hammer and strings. Stiffness stretches its overtones sharp, and its
 * paired strings give a quick first decay, then a long one that beats gently.
 */
export function feltPiano(random: Random, { hertz, force, held }: Note): Mono {
  const strings = harmonics(hertz).flatMap((n): Mode[] => {
    const partial = hertz * n * Math.sqrt(1 + 0.00025 * n * n);
    const felt = 1 / (1 + (partial / (450 + 1000 * force)) ** 2.5);
    const gain = (Math.sin((Math.PI * n) / 8.3) / n ** 1.45) * felt * force;
    const decay = (4 * (220 / hertz) ** 0.35) / (1 + partial / 1400);
    return [
      { hertz: partial, decay: decay / 4, gain: gain * 0.6 },
      { hertz: partial * random.between(1.0002, 1.0007), decay, gain: gain * 0.4 },
    ];
  });
  const hammer = tick(random, 170, 0.018);
  return damped(blend([ring(strings, 0.009), 1], [hammer, 0.03 * force]), held, 0.9);
}

/** A gut string, plucked near its middle with the pad of a finger: round, and quick to mellow. */
export function harp(random: Random, { hertz, force, held }: Note): Mono {
  const pluckedAt = random.between(0.3, 0.4);
  const string = harmonics(hertz).map((n) => ({
    hertz: hertz * n,
    decay: (1.9 * (220 / hertz) ** 0.55) / n ** 0.85,
    gain: (force * Math.sin(Math.PI * n * pluckedAt)) / n ** 1.6 / (1 + ((hertz * n) / 2400) ** 2),
  }));
  const soundboard = tick(random, 260, 0.012, 2);
  return damped(blend([ring(string, 0.004), 1], [soundboard, 0.05 * force]), held, 2.5);
}

/** A rim bends in two, three, four and five waves. This one is hammered until they nearly agree. */
const RIM_MODES = [
  { ratio: 1, decay: 7, gain: 1 },
  { ratio: 2.99, decay: 4.5, gain: 0.36 },
  { ratio: 5.34, decay: 2.2, gain: 0.1 },
  { ratio: 8.03, decay: 1, gain: 0.025 },
];

/** No bowl is quite round, so each mode is a close pair, whose beating circles from ear to ear. */
export function bowl(hertz: number, attack: number): Stereo {
  const side = (lean: number) =>
    ring(
      RIM_MODES.flatMap(({ ratio, decay, gain }) => [
        { hertz: hertz * ratio, decay, gain },
        { hertz: hertz * ratio + 0.05 * Math.sqrt(hertz * ratio), decay, gain: gain * lean },
      ]),
      attack,
    );
  return [side(0.4), side(-0.4)];
}

const TABLE_SIZE = 4096;

/** A held note, sung by three voices that are each a shade out of tune and drift as they go. */
export function pad(random: Random, hertz: number, seconds: number): Stereo {
  const partials = harmonics(hertz).map((n) => ({ n, phase: random.between(0, TURN) }));
  const table = Float32Array.from({ length: TABLE_SIZE + 1 }, (_, i) =>
    partials.reduce(
      (sum, { n, phase }) => sum + Math.sin((TURN * n * i) / TABLE_SIZE + phase) / n ** 1.5,
      0,
    ),
  );
  const voice = (cents: number) => {
    const drift = wander(random, 2, [cents - 2, cents + 2], seconds);
    const output = new Float32Array(samplesIn(seconds));
    let [position, step] = [random.between(0, TABLE_SIZE), 0];
    for (let i = 0; i < output.length; i++) {
      if (i % 256 === 0) step = (hertz * 2 ** (drift(i / RATE) / 1200) * TABLE_SIZE) / RATE;
      const index = Math.floor(position);
      output[i] = table[index]! + (table[index + 1]! - table[index]!) * (position - index);
      position = (position + step) % TABLE_SIZE;
    }
    return output;
  };
  const centre = voice(0);
  const side = (cents: number) => blend([centre, 1], [voice(cents), 0.45]);
  return shape([side(-5), side(5)], fade(seconds, seconds * 0.3, seconds * 0.3));
}
