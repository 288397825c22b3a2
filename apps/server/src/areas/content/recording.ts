import { parseBuffer, type IFormat } from 'music-metadata';

import { OperatorError } from '../../platform/operator-error';

const CONVERT = 'Convert it to m4a (AAC), mp3 or wav (PCM).';
const CUT_SHORT = 'It is cut short. Copy or export it again.';

/** A WAV file's `data` chunk states its length, unless the file was written through a pipe. */
function isWholeWave(bytes: Buffer): boolean {
  for (let at = 12; at + 8 <= bytes.length;) {
    const length = bytes.readUInt32LE(at + 4);
    const isOpenEnded = length >= 0x7fff_f000;
    if (bytes.toString('latin1', at, at + 4) === 'data') {
      return isOpenEnded || at + 8 + length <= bytes.length;
    }
    at += 8 + length + (length % 2);
  }
  return false;
}

/** Most encoders state the stream's length in a Xing or Info tag, in the frame after any ID3 tag. */
function isWholeMp3(bytes: Buffer): boolean {
  // A download that stopped in a file made at full size. Even silence has frame headers in it.
  if (bytes.subarray(-16_384).every((byte) => byte === 0)) return false;
  const hasId3 = bytes.toString('latin1', 0, 3) === 'ID3';
  const start = hasId3 ? 10 + bytes.subarray(6, 10).reduce((size, part) => size * 128 + part) : 0;
  const found = bytes.toString('latin1', start, start + 64).search(/Xing|Info/);
  if (found < 0) return true;
  const flags = bytes.readUInt32BE(start + found + 4);
  const [countsFrames, countsBytes] = [flags & 1, flags & 2];
  if (!countsBytes) return true;
  const stated = bytes.readUInt32BE(start + found + (countsFrames ? 12 : 8));
  // A few encoders count the ID3 tag too.
  return start + stated <= bytes.length || stated === bytes.length;
}

/** What both phones and browsers can play. The parser itself notices an m4a that is cut short. */
const PLAYABLE = [
  { extension: 'm4a', container: /^(?!ADTS)/, codec: /^MPEG-4\/AAC/, isWhole: () => true },
  { extension: 'mp3', container: /^MPEG$/, codec: /Layer 3$/, isWhole: isWholeMp3 },
  // 65534 is the extensible header, which editors write for more than 16 bits.
  {
    extension: 'wav',
    container: /^WAVE$/,
    codec: /^(PCM|IEEE_FLOAT)$|65534/,
    isWhole: isWholeWave,
  },
];

async function formatOf(bytes: Buffer): Promise<IFormat> {
  try {
    return (await parseBuffer(bytes, undefined, { duration: true, skipCovers: true })).format;
  } catch (cause) {
    const isUnknown = /^(CouldNotDetermine|Unsupported)FileType/.test((cause as Error).name);
    const reason = isUnknown
      ? `It is not audio. ${CONVERT}`
      : 'It is damaged or cut short. Copy or export it again.';
    throw new OperatorError(reason, { cause });
  }
}

/** Goes by the bytes, never by the file's name. Refuses, with the reason, what would not play whole. */
export async function inspectRecording(bytes: Buffer) {
  const { container = '', codec = '', duration = 0, hasVideo } = await formatOf(bytes);
  if (hasVideo) throw new OperatorError(`It is a video. ${CONVERT}`);
  if (!codec)
    throw new OperatorError('It holds no audio that can be read. Copy or export it again.');
  const format = PLAYABLE.find((one) => one.container.test(container) && one.codec.test(codec));
  if (!format) throw new OperatorError(`It is ${codec}, which the app does not take. ${CONVERT}`);
  if (!format.isWhole(bytes)) throw new OperatorError(CUT_SHORT);
  if (!(duration >= 1)) throw new OperatorError('It lasts less than a second.');
  return { extension: format.extension, duration_sec: Math.round(duration) };
}
