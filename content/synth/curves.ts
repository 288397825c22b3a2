import type { Random } from './random';
import { type Curve, LOOP_SECONDS, TURN } from './signal';

/** Rises smoothly from 0 to 1 as `progress` does, and rests at either end. */
export const ease = (progress: number) =>
  0.5 - 0.5 * Math.cos(Math.PI * Math.min(1, Math.max(0, progress)));

/** Drifts between two values, turning about every `pace` seconds, and ends where it began. */
export function wander(
  random: Random,
  pace: number,
  [low, high]: [number, number],
  seconds = LOOP_SECONDS,
): Curve {
  const count = Math.round(seconds / pace);
  const points = Array.from({ length: count }, () => random.between(low, high));
  const offset = random.between(0, 1);
  const point = (index: number) => points[((index % count) + count) % count]!;
  return (time) => {
    const position = (time / seconds) * count + offset;
    const index = Math.floor(position);
    return point(index) + (point(index + 1) - point(index)) * ease(position - index);
  };
}

/** Wind speed around 1: slow gusts, with ever smaller and quicker eddies inside them. */
export function gusts(random: Random, pace: number, depth: number, seconds = LOOP_SECONDS): Curve {
  const eddies = [1, 2.3, 5.1, 11].map((speed) =>
    wander(random, pace / speed, [-depth / speed, depth / speed], seconds),
  );
  return (time) => Math.exp(eddies.reduce((sum, eddy) => sum + eddy(time), 0));
}

/** A sine wave, tuned to the nearest frequency that fits the loop a whole number of times. */
export function cycle(hertz: number, phase = 0): Curve {
  const fitted = Math.round(hertz * LOOP_SECONDS) / LOOP_SECONDS;
  return (time) => Math.sin(TURN * (fitted * time + phase));
}

/** Rises to 1 over `rise` seconds, then dies away by a factor of e every `fall` seconds. */
export const swell =
  (rise: number, fall: number): Curve =>
  (time) =>
    time < rise ? ease(time / rise) : 1 / Math.cosh((time - rise) / fall);

/** Opens over the first `rise` seconds of a span, and closes over its last `fall`. */
export const fade =
  (seconds: number, rise: number, fall: number): Curve =>
  (time) =>
    ease(time / rise) * ease((seconds - time) / fall);
