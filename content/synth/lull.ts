import { eachSide, type Mono, rotate, samplesIn, type Stereo } from './signal';

const STEP = samplesIn(0.05);
/** How many steps on either side must be equally loud. */
const SPAN = 10;

/** For each step, its energy and its sharpest change from one sample to the next. */
const survey = (samples: Mono) =>
  Array.from({ length: samples.length / STEP }, (_, step) => {
    let [energy, sharpest] = [0, 0];
    for (let i = step * STEP + 1; i < (step + 1) * STEP; i++) {
      energy += samples[i]! ** 2;
      sharpest = Math.max(sharpest, Math.abs(samples[i]! - samples[i - 1]!));
    }
    return { energy, sharpest };
  });

/**
 * Turns a loop so that it starts at its calmest instant, where nothing clicks and the level is even.
 * Some players drop a few milliseconds at each repeat, and there it cuts no drop or wave in half.
 */
export function startAtLull(track: Stereo): Stereo {
  const sides = track.map(survey);
  const unrestAt = (step: number) =>
    sides.map((steps) => {
      const energyFrom = (first: number) =>
        steps.slice(first, first + SPAN).reduce((sum, { energy }) => sum + energy, 0);
      const unevenness = Math.abs(Math.log(energyFrom(step) / energyFrom(step - SPAN)));
      return Math.max(steps[step - 1]!.sharpest, steps[step]!.sharpest) * (1 + 4 * unevenness);
    });
  const unrest = sides[0]!.slice(2 * SPAN).map((_, i) => Math.max(...unrestAt(i + SPAN)));
  const calmest = unrest.indexOf(Math.min(...unrest)) + SPAN;
  return eachSide(track, (samples) => rotate(samples, calmest * STEP));
}
