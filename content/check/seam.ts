import type { Pcm } from '../pipeline/item';
import { toDecibels } from '../pipeline/loudness';

/** The three ways in which a repeat can be heard. Each is the worse of the channels. */
export interface Seam {
  /** The sharpest bend in the waveform within 25 ms of the wrap, over the 99th percentile around it. */
  click: number;
  /** How far the quietest 5 ms there falls below the quietest in the seconds around it, in dB. */
  gap: number;
  /** How far the change of level across the wrap exceeds the loop's own usual changes, in dB. */
  jump: number;
}

const SEAM_LIMITS: Seam = { click: 2, gap: 3, jump: 0.5 };

const NEAR_SECONDS = 0.025;
const AROUND_SECONDS = 2;
const GAP_SECONDS = 0.005;
const JUMP_SECONDS = 0.5;

const percentile = (values: ArrayLike<number>, share: number) =>
  Float64Array.from(values).sort()[Math.floor(share * (values.length - 1))]!;

/** The level in dB of each run of `size` samples. */
const levels = (samples: Float32Array, size: number) =>
  Array.from({ length: Math.floor(samples.length / size) }, (_, block) => {
    let energy = 0;
    for (let i = block * size; i < (block + 1) * size; i++) energy += samples[i]! ** 2;
    return toDecibels(Math.sqrt(energy / size));
  });

const bends = (samples: Float32Array) =>
  samples.subarray(2).map((value, i) => Math.abs(value - 2 * samples[i + 1]! + samples[i]!));

function measureChannel(samples: Float32Array, sampleRate: number): Seam {
  const count = (seconds: number) => Math.round(seconds * sampleRate);
  const [near, around] = [count(NEAR_SECONDS), count(AROUND_SECONDS)];
  const join = (end: Float32Array, start: Float32Array) => Float32Array.from([...end, ...start]);
  const wrap = join(samples.subarray(-near), samples.subarray(0, near));
  const sides = [samples.subarray(-around, -near), samples.subarray(near, around)];

  const usualBend = percentile(
    sides.flatMap((side) => [...bends(side)]),
    0.99,
  );
  const quietest = (part: Float32Array) => Math.min(...levels(part, count(GAP_SECONDS)));

  const blocks = levels(samples, count(JUMP_SECONDS));
  const usualChange = percentile(
    blocks.slice(1).map((level, i) => Math.abs(level - blocks[i]!)),
    0.95,
  );
  const [last] = levels(samples.subarray(-count(JUMP_SECONDS)), count(JUMP_SECONDS));

  return {
    click: Math.max(...bends(wrap)) / usualBend,
    gap: Math.min(...sides.map(quietest)) - quietest(wrap),
    jump: Math.abs(blocks[0]! - last!) - usualChange,
  };
}

export function measureSeam({ sampleRate, channels }: Pcm): Seam {
  const seams = channels.map((samples) => measureChannel(samples, sampleRate));
  const worst = (fault: keyof Seam) => Math.max(...seams.map((seam) => seam[fault]));
  return { click: worst('click'), gap: worst('gap'), jump: worst('jump') };
}

/** What a listener would hear at the repeat: nothing, for a good loop. */
export const seamFaults = (seam: Seam) =>
  (['click', 'gap', 'jump'] as const).filter((fault) => !(seam[fault] <= SEAM_LIMITS[fault]));
