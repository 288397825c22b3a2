import { execFileSync } from 'node:child_process';

import type { Pcm } from './item';

export const FFMPEG = {
  command: 'ffmpeg',
  install: 'version 5 or later, from `apt install ffmpeg` or `brew install ffmpeg`',
};

export const AAC_FRAME = 1024;
/** About half a minute, which the encoder needs to settle its bit rate and level. */
const RUN_UP_FRAMES = 1500;
const RUN_OUT_FRAMES = 4;

/** Interleaves `frames` frames, asking `indexAt` which sample belongs in each place. */
function interleave({ channels }: Pcm, frames: number, indexAt: (place: number) => number) {
  const interleaved = new Float32Array(frames * AAC_FRAME * channels.length);
  channels.forEach((samples, channel) => {
    for (let place = 0; place < frames * AAC_FRAME; place++) {
      interleaved[place * channels.length + channel] = samples[indexAt(place)] ?? 0;
    }
  });
  return interleaved;
}

/** Padded with silence to whole frames, so that every decoder finds the same length. */
function playedOnce(pcm: Pcm) {
  const frames = Math.ceil(pcm.channels[0]!.length / AAC_FRAME);
  return { input: interleave(pcm, frames, (place) => place), options: [] };
}

/**
 * An encoder takes a file's two ends for sudden edges, and blurs them. So it is given the loop with
 * its own end before it and its own start after, and the frames of those are then dropped.
 */
function looped(pcm: Pcm) {
  const { length } = pcm.channels[0]!;
  const frames = length / AAC_FRAME;
  if (!Number.isInteger(frames) || frames < RUN_UP_FRAMES) {
    throw new Error(`a loop must be ${RUN_UP_FRAMES} or more whole frames of ${AAC_FRAME} samples`);
  }
  const runUp = RUN_UP_FRAMES * AAC_FRAME;
  const dropExtra = `noise=amount=0:drop='not(between(n,${RUN_UP_FRAMES},${RUN_UP_FRAMES + frames}))'`;
  return {
    input: interleave(
      pcm,
      RUN_UP_FRAMES + frames + RUN_OUT_FRAMES,
      (place) => (place - runUp + length) % length,
    ),
    options: ['-bsf:a', `${dropExtra},setts=ts=TS-${runUp}`],
  };
}

export interface Encoding {
  /** In kbit/s. */
  bitRate: number;
  loop: boolean;
  tonal: boolean;
}

/** Writes AAC-LC in an .m4a that can play while it streams. The same audio gives the same bytes. */
export function encode(pcm: Pcm, { bitRate, loop, tonal }: Encoding, file: string): void {
  const { input, options } = loop ? looped(pcm) : playedOnce(pcm);
  const command = [
    ['-v', 'error', '-y'],
    ['-f', 'f32le', '-ar', pcm.sampleRate, '-ac', pcm.channels.length, '-i', 'pipe:0'],
    ['-c:a', 'aac', '-b:a', `${bitRate}k`, ...options],
    // The default coder roughens pure tones, and the other leaves warbling holes in noise.
    tonal ? ['-aac_coder', 'fast', '-aac_is', 0] : [],
    ['-bitexact', '-movflags', '+faststart', '-f', 'ipod', file],
  ];
  execFileSync(FFMPEG.command, command.flat().map(String), { input });
}
