import { fromDecibels, integratedLoudness } from '../pipeline/loudness';

// Every track is a circle: whatever runs past its end, be it a raindrop, an echo or a filter's
// memory, carries on at its start. So a loop has no seam to hide.

export const RATE = 48_000;
/**
 * The length of a loop that has no events to recognise. The others set their own: a multiple of
 * 1.6 s, which is whole AAC frames, that shares no factor with another's, so that a mix never repeats.
 */
export const LOOP_SECONDS = 96;
export const TURN = 2 * Math.PI;

export type Mono = Float32Array;
export type Stereo = [left: Mono, right: Mono];
/** A value that moves with time, given in seconds. */
export type Curve = (time: number) => number;

export const samplesIn = (seconds: number) => Math.round(seconds * RATE);
export const asCurve = (value: number | Curve): Curve =>
  typeof value === 'number' ? () => value : value;

export const silence = (seconds = LOOP_SECONDS): Stereo => [
  new Float32Array(samplesIn(seconds)),
  new Float32Array(samplesIn(seconds)),
];

export const eachSide = (track: Stereo, change: (samples: Mono, side: number) => Mono): Stereo => [
  change(track[0], 0),
  change(track[1], 1),
];

/** A side's share of a source at `pan`, from -1 (left) to 1 (right), at constant power. */
const panGain = (pan: number, side: number) =>
  Math.cos(((side === 0 ? 1 + pan : 1 - pan) * Math.PI) / 4);

const CURVE_STEP = 32;

/** Follows a curve in short straight lines, which is far quicker than asking it at every sample. */
export function amplify(samples: Mono, gain: Curve): Mono {
  const output = new Float32Array(samples.length);
  let to = gain(0);
  for (let start = 0; start < samples.length; start += CURVE_STEP) {
    const from = to;
    to = gain((start + CURVE_STEP) / RATE);
    for (let i = start; i < Math.min(start + CURVE_STEP, samples.length); i++) {
      output[i] = samples[i]! * (from + ((to - from) * (i - start)) / CURVE_STEP);
    }
  }
  return output;
}

/** Moves a track's level, and its balance between the sides, over time. */
export function shape(track: Stereo, gain: number | Curve, pan: number | Curve = 0): Stereo {
  const [gainAt, panAt] = [asCurve(gain), asCurve(pan)];
  return eachSide(track, (samples, side) =>
    amplify(samples, (time) => gainAt(time) * Math.SQRT2 * panGain(panAt(time), side)),
  );
}

function addInto(track: Mono, sound: Mono, start: number, gain: number): void {
  let at = ((start % track.length) + track.length) % track.length;
  for (let i = 0; i < sound.length; i++) {
    track[at]! += sound[i]! * gain;
    if (++at === track.length) at = 0;
  }
}

export interface Placement {
  gain?: number;
  pan?: number;
}

const EAR_TO_EAR_SECONDS = 0.0004;

/** Adds one event to a track. A mono one reaches the far ear a little later, as real ones do. */
export function place(
  track: Stereo,
  time: number,
  sound: Mono | Stereo,
  { gain = 1, pan = 0 }: Placement = {},
): void {
  track.forEach((samples, side) => {
    const isPair = Array.isArray(sound);
    const lag = isPair ? 0 : Math.max(0, side === 0 ? pan : -pan) * EAR_TO_EAR_SECONDS;
    addInto(
      samples,
      isPair ? sound[side]! : sound,
      samplesIn(time + lag),
      gain * panGain(pan, side),
    );
  });
}

/** Joins the parts of one event, each with its gain. */
export function blend(...parts: [sound: Mono, gain: number][]): Mono {
  const output = new Float32Array(Math.max(...parts.map(([sound]) => sound.length)));
  for (const [sound, gain] of parts) addInto(output, sound, 0, gain);
  return output;
}

/** Mixes layers at the given loudness in dB relative to one another, whatever level they come at. */
export function mix(...layers: [track: Stereo, decibels: number][]): Stereo {
  const gains = layers.map(([channels, decibels]) =>
    fromDecibels(decibels - 20 - integratedLoudness({ sampleRate: RATE, channels })),
  );
  const side = (index: number) =>
    blend(...layers.map(([track], layer): [Mono, number] => [track[index]!, gains[layer]!]));
  return [side(0), side(1)];
}

/** Rounds off the rare clicks that stand more than `crest` dB above a track's average level. */
export function tame(track: Stereo, crest: number): Stereo {
  const power = track[0].reduce((sum, value) => sum + value * value, 0) / track[0].length;
  const ceiling = Math.sqrt(power) * fromDecibels(crest);
  return eachSide(track, (samples) => samples.map((value) => ceiling * Math.tanh(value / ceiling)));
}

/** The same circle of samples, starting from another place. */
export function rotate(samples: Mono, start: number): Mono {
  const output = new Float32Array(samples.length);
  output.set(samples.subarray(start));
  output.set(samples.subarray(0, start), samples.length - start);
  return output;
}
