// The parser reads whatever is there, so these notice a file that was copied only in part.

/** A WAV file's `data` chunk states its length, unless the file was written through a pipe. */
export function isWholeWave(bytes: Buffer): boolean {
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
export function isWholeMp3(bytes: Buffer): boolean {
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

/** An MP4 file is a row of boxes, each of which states its length. */
export function isWholeMp4(bytes: Buffer): boolean {
  let at = 0;
  while (at + 8 <= bytes.length) {
    const length = bytes.readUInt32BE(at);
    // 0 stands for the rest of the file, and 1 for a longer number that follows.
    if (length === 0) return true;
    at += length === 1 ? Math.max(16, Number(bytes.readBigUInt64BE(at + 8))) : length;
  }
  return at <= bytes.length;
}
