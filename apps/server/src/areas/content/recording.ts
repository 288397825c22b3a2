import { fileTypeFromBuffer } from 'file-type';
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  Logging,
  LogLevel,
  MP3,
  Mp3OutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  WAVE,
  type InputAudioTrack,
  type InputFormat,
  type OutputFormat,
} from 'mediabunny';

import { OperatorError } from '../../platform/operator-error';
import { isWholeMp3, isWholeMp4, isWholeWave } from './whole-file';

// It would print its own warnings beside our refusals.
Logging.level = LogLevel.Silent;

interface Playable {
  extension: string;
  format: InputFormat;
  codecs: string[];
  isWhole(bytes: Buffer): boolean;
  /** For a file whose header lacks its true length. */
  repackAs?: () => OutputFormat;
}

const M4A: Playable = {
  extension: 'm4a',
  format: MP4,
  codecs: ['aac'],
  isWhole: isWholeMp4,
  repackAs: () => new Mp4OutputFormat({ fastStart: 'in-memory' }),
};

/** What both phones and browsers can play, by the kind of file that its first bytes show. */
const PLAYABLE: Partial<Record<string, Playable>> = {
  m4a: M4A,
  m4b: M4A,
  mp4: M4A,
  mp3: {
    extension: 'mp3',
    format: MP3,
    codecs: ['mp3'],
    isWhole: isWholeMp3,
    repackAs: () => new Mp3OutputFormat(),
  },
  wav: {
    extension: 'wav',
    format: WAVE,
    codecs: ['pcm-u8', 'pcm-s16', 'pcm-s24', 'pcm-s32', 'pcm-f32'],
    isWhole: isWholeWave,
  },
};

const SAMPLE_RATES = { lowest: 8000, highest: 192_000 };
const MOST_CHANNELS = 8;

const convert = (reason: string) =>
  new OperatorError(`${reason} Convert it to m4a (AAC), mp3 or wav (16-bit PCM).`);

const open = (bytes: Buffer, format: InputFormat) =>
  new Input({ source: new BufferSource(bytes), formats: [format] });

async function recognise(bytes: Buffer): Promise<Playable> {
  // WAV's successor for files over 4 GB, which file-type doesn't know.
  if (/^(RF64|BW64)/.test(bytes.toString('latin1', 0, 4))) {
    throw convert('It is an RF64 file, which not every player takes.');
  }
  const type = await fileTypeFromBuffer(bytes);
  if (!type) throw convert('It is not audio, or not in a format that the app takes.');
  const playable = PLAYABLE[type.ext];
  if (!playable) throw convert(`It is in the .${type.ext} format, which the app does not take.`);
  return playable;
}

async function playableTrack(input: Input, { codecs }: Playable): Promise<InputAudioTrack> {
  if (await input.getPrimaryVideoTrack()) throw convert('It is a video.');
  const track = await input.getPrimaryAudioTrack();
  if (!track) throw new OperatorError('It holds no audio.');
  const codec = (await track.getCodec()) ?? String(await track.getInternalCodecId());
  if (!codecs.includes(codec)) {
    throw convert(`Its audio is ${codec.toUpperCase()}, which not every player takes.`);
  }
  const rate = await track.getSampleRate();
  if (rate < SAMPLE_RATES.lowest || rate > SAMPLE_RATES.highest) {
    throw new OperatorError(`Its sample rate is ${rate} Hz. Export it at 44,100 or 48,000 Hz.`);
  }
  const channels = await track.getNumberOfChannels();
  if (channels > MOST_CHANNELS) {
    throw new OperatorError(`It has ${channels} channels. Export it as mono or stereo.`);
  }
  return track;
}

/** The parser stops where an mp3's sample rate or channels change, as some players do. */
async function refuseUnlikeParts(bytes: Buffer, track: InputAudioTrack): Promise<void> {
  const { data } = (await new EncodedPacketSink(track).getPacket(Infinity))!;
  const rest = open(bytes.subarray(bytes.lastIndexOf(data) + data.length), MP3);
  if ((await rest.canRead()) && (await rest.computeDuration()) >= 1) {
    throw new OperatorError('It is unlike mp3 files joined end to end. Export them as one.');
  }
}

/** The same encoded audio, under a new header that states its length. */
async function repack(track: InputAudioTrack, format: OutputFormat): Promise<Buffer> {
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedAudioPacketSource((await track.getCodec())!);
  output.addAudioTrack(source);
  await output.start();
  const decoderConfig = (await track.getDecoderConfig())!;
  const start = await track.getFirstTimestamp();
  for await (const packet of new EncodedPacketSink(track).packets()) {
    await source.add(packet.clone({ timestamp: packet.timestamp - start }), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

async function prepare(bytes: Buffer) {
  const playable = await recognise(bytes);
  const { extension, format, repackAs } = playable;
  if (!playable.isWhole(bytes))
    throw new OperatorError('It is cut short. Copy or export it again.');
  const track = await playableTrack(open(bytes, format), playable);
  const seconds = await track.computeDuration();
  if (!(seconds >= 1)) throw new OperatorError('It lasts less than a second.');
  if (format === MP3) await refuseUnlikeParts(bytes, track);

  // Players go by the header, both for the length and to seek.
  const stated = (await track.getDurationFromMetadata()) ?? Infinity;
  const isMisstated = repackAs && Math.abs(stated - seconds) > 0.5;
  return {
    extension,
    duration_sec: Math.round(seconds),
    bytes: isMisstated ? await repack(track, repackAs()) : bytes,
  };
}

/** Goes by the bytes, never by the file's name. Refuses, with the reason, what would not play whole. */
export async function prepareRecording(bytes: Buffer) {
  try {
    return await prepare(bytes);
  } catch (cause) {
    if (cause instanceof OperatorError) throw cause;
    throw convert(`It could not be read: ${(cause as Error).message}`);
  }
}
