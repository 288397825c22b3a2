import { execFileSync } from 'node:child_process';

import type { Pcm, Tool } from './item';

export const FFMPEG: Tool = {
  command: 'ffmpeg',
  install: '`apt install ffmpeg`, or `brew install ffmpeg`',
};

export const AAC_FRAME = 1024;

/** Padded with silence to whole frames, so that every decoder finds the same length. */
function interleave({ channels }: Pcm): Float32Array {
  const length = Math.ceil(channels[0]!.length / AAC_FRAME) * AAC_FRAME;
  const interleaved = new Float32Array(length * channels.length);
  channels.forEach((samples, channel) => {
    samples.forEach((value, i) => (interleaved[i * channels.length + channel] = value));
  });
  return interleaved;
}

/** Writes AAC-LC in an .m4a that can play while it streams. The same audio gives the same bytes. */
export function encode(pcm: Pcm, bitRate: number, file: string): void {
  const options = [
    ['-v', 'error', '-y'],
    ['-f', 'f32le', '-ar', pcm.sampleRate, '-ac', pcm.channels.length, '-i', 'pipe:0'],
    ['-c:a', 'aac', '-b:a', `${bitRate}k`],
    ['-bitexact', '-movflags', '+faststart', '-f', 'ipod', file],
  ];
  execFileSync(FFMPEG.command, options.flat().map(String), { input: interleave(pcm) });
}
