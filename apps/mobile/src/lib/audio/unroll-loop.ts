import { Mutex } from 'async-mutex';

import type { OpenCopy } from './layer';

const SAMPLE_RATE = 44_100;
const SLICE_FRAMES = 10 * SAMPLE_RATE;
const HEADER_BYTES = 44;
// Some readers take a WAV file's sizes as signed 32-bit numbers.
const MOST_BYTES = 2 ** 31 - 1 - HEADER_BYTES;

function waveHeader(channels: number, dataBytes: number): ArrayBuffer {
  const view = new DataView(new ArrayBuffer(HEADER_BYTES));
  new TextEncoder().encodeInto(
    'RIFF....WAVEfmt ....................data',
    new Uint8Array(view.buffer),
  );
  view.setUint32(4, HEADER_BYTES - 8 + dataBytes, true);
  view.setUint32(16, 16, true); // Length of the format chunk
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, channels, true);
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * channels * 2, true);
  view.setUint16(32, channels * 2, true);
  view.setUint16(34, 16, true);
  view.setUint32(40, dataBytes, true);
  return view.buffer;
}

function interleave(channels: Float32Array[]): Int16Array<ArrayBuffer> {
  const pcm = new Int16Array(channels[0]!.length * channels.length);
  channels.forEach((samples, channel) => {
    for (let frame = 0; frame < samples.length; frame++) {
      pcm[frame * channels.length + channel] = Math.max(-1, Math.min(1, samples[frame]!)) * 0x7fff;
    }
  });
  return pcm;
}

/** A slice at a time, so that taps are answered meanwhile. */
async function toPcm(audio: AudioBuffer): Promise<Blob> {
  const channels = Array.from({ length: audio.numberOfChannels }, (_, at) =>
    audio.getChannelData(at),
  );
  const slices: Blob[] = [];
  for (let from = 0; from < audio.length; from += SLICE_FRAMES) {
    await new Promise((resolve) => setTimeout(resolve));
    slices.push(
      new Blob([interleave(channels.map((all) => all.subarray(from, from + SLICE_FRAMES)))]),
    );
  }
  return new Blob(slices);
}

// A decoded loop takes up to 100 MB, so a mix's sounds take turns.
const decoding = new Mutex();

async function decode(uri: string) {
  const encoded = await (await fetch(uri)).arrayBuffer();
  const audio = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(encoded);
  return { pass: await toPcm(audio), channels: audio.numberOfChannels };
}

/**
 * Lays a loop end to end into hours of WAV, in a browser. Every repeat is a reference to the same
 * blob, so the whole takes the memory of one pass.
 */
export async function unrollLoop(uri: string): Promise<OpenCopy> {
  const { pass, channels } = await decoding.runExclusive(() => decode(uri));
  const passes = Array<Blob>(Math.floor(MOST_BYTES / pass.size)).fill(pass);
  const header = waveHeader(channels, passes.length * pass.size);
  const unrolled = URL.createObjectURL(new Blob([header, ...passes], { type: 'audio/wav' }));
  return { uri: unrolled, close: () => URL.revokeObjectURL(unrolled) };
}
