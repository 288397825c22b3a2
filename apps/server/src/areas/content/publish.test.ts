import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { encoded, fixture, wave } from '../../../test/sample-audio';
import { startTestServer } from '../../../test/test-server';
import { publishedFolderIn } from './media';

const server = await startTestServer();
const desk = await mkdtemp(join(tmpdir(), 'publish-'));
afterAll(() => Promise.all([server.close(), rm(desk, { recursive: true })]));
const client = await server.signUp('client');
const list = async () => (await client.call('listContent')).items;

async function file(name: string, bytes: Buffer | string) {
  await writeFile(join(desk, name), bytes);
  return join(desk, name);
}

async function publish(...args: string[]) {
  const printed = await server.operator('publish', ...args);
  return (await list()).find(({ id }) => printed.includes(id));
}

const half = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);

/** A WAV with other values in its header, given by their offsets. */
function waveWith(fields: Record<number, number>) {
  const bytes = wave(16);
  for (const [at, value] of Object.entries(fields)) bytes.writeUInt16LE(value, Number(at));
  return bytes;
}

test.each([
  ['soft_rain.M4A', encoded('m4a'), 'Soft rain', /^audio\/mp4/],
  ['really-an-mp3.wav', encoded('mp3'), 'Really an mp3', /^audio\/mpeg/],
  ['Été à l’île - 2.WAV', wave(3), 'Été à l’île - 2', /^audio\/wav/],
])('%s is published by what it holds', async (name, bytes, title, type) => {
  const item = await publish(await file(name, bytes), '--kind', 'Sleep_Sound');
  expect(item).toMatchObject({ title, duration_sec: 3, kind: 'sleep_sound', loop: true });
  const served = await fetch(server.url + item.audio_url);
  expect(served.headers.get('content-type')).toMatch(type);
  expect(bytes.equals(Buffer.from(await served.arrayBuffer()))).toBe(true);
});

test.each([
  ['fragmented.m4a', fixture('fragmented.m4a'), 3],
  ['no-length.mp3', fixture('no-length.mp3'), 6],
  ['joined.mp3', Buffer.concat([encoded('mp3'), encoded('mp3')]), 6],
])(
  '%s gets its true length, in the catalog and in its own header',
  async (name, bytes, seconds) => {
    const path = await file(name, bytes);
    const item = await publish(path, '--kind', 'story');
    expect(item.duration_sec).toBe(seconds);
    const source = new BufferSource(await (await fetch(server.url + item.audio_url)).arrayBuffer());
    const stated = await new Input({ source, formats: ALL_FORMATS }).getDurationFromMetadata();
    expect(stated).toBeCloseTo(seconds, 0);
    await expect(publish(path, '--kind', 'story')).rejects.toThrow('in the catalog already');
  },
);

test('under npm run, a relative path starts where the command was typed', async () => {
  vi.stubEnv('INIT_CWD', desk);
  onTestFinished(() => void vi.unstubAllEnvs());
  await file('nearby.wav', wave(7));
  expect(await publish('nearby.wav', '--kind', 'story')).toMatchObject({ duration_sec: 7 });
});

test('a story takes a cover and its words, and can be given another recording', async () => {
  const picture = sharp({ create: { width: 90, height: 40, channels: 3, background: 'navy' } });
  const story = await publish(
    await file('story.wav', wave(4)),
    ...['--kind', 'story', '--title', ' A  Title ', '--synthetic-voice'],
    ...['--cover', await file('cover.PNG', await picture.png().toBuffer())],
    ...['--transcript', await file('words.txt', '\ufeffOne. \r\n\r\nTwo.\r\n')],
  );
  expect(story).toMatchObject({ title: 'A Title', transcript: 'One.\n\nTwo.', loop: false });
  const cover = await (await fetch(server.url + story.cover_url)).arrayBuffer();
  expect(await sharp(cover).metadata()).toMatchObject({ width: 768, height: 768 });

  expect(await publish(await file('human.wav', wave(6)), '--replace', story.id)).toEqual({
    ...story,
    duration_sec: 6,
    synthetic_voice: false,
    audio_url: expect.not.stringContaining(story.audio_url),
  });
});

test('music goes on its own shelf, and the same recording is not published twice', async () => {
  const path = await file('piano.wav', wave(5));
  const music = await publish(path, '--kind', 'music');
  expect(music).toMatchObject({ category: 'Calming music', loop: false });
  await expect(publish(path, '--kind', 'music')).rejects.toThrow(`--replace ${music.id}`);
});

test.each([
  ['cut.m4a', half(encoded('m4a')), 'cut short'],
  ['cut.mp3', half(encoded('mp3')), 'cut short'],
  ['unfinished.mp3', Buffer.concat([half(encoded('mp3')), Buffer.alloc(20_000)]), 'cut short'],
  ['cut.wav', half(wave(8)), 'cut short'],
  ['cut-fragment.m4a', fixture('fragmented.m4a').subarray(0, -600), 'cut short'],
  ['unlike.mp3', Buffer.concat([encoded('mp3'), fixture('no-length.mp3')]), 'joined end to end'],
  ['vorbis.mp3', encoded('ogg'), 'the .ogg format'],
  ['memo.mov', fixture('tone.mov'), 'the .mov format'],
  ['studio.aiff', 'FORM\0\0\0\0AIFFCOMM', 'the .aif format'],
  ['large.wav', Buffer.concat([Buffer.from('RF64'), wave(2).subarray(4)]), 'RF64'],
  ['double.wav', waveWith({ 20: 3, 32: 8, 34: 64 }), 'PCM-F64'],
  ['adpcm.wav', waveWith({ 20: 2 }), 'Unsupported WAVE codec'],
  ['slow.wav', waveWith({ 24: 2000 }), 'sample rate is 2000 Hz'],
  ['crowded.wav', waveWith({ 22: 16, 32: 32 }), '16 channels'],
  ['notes.mp3', 'These are only notes, and no sound at all.', 'not audio'],
  ['blip.wav', wave(0.25), 'less than a second'],
  ['empty.m4a', '', 'empty'],
])(
  '%s is refused with the reason, and so is the rest of its batch',
  async (name, bytes, reason) => {
    const contents = async () => [
      await list(),
      await readdir(publishedFolderIn(server.settings.dataDir)),
    ];
    const before = await contents();
    const batch = [await file('fine.wav', wave(9)), await file(name, bytes)];
    await expect(publish(...batch, '--kind', 'story')).rejects.toThrow(
      new RegExp(`${name}: .*${reason}`),
    );
    expect(await contents()).toEqual(before);
  },
);

test('mistakes in the command are named', async () => {
  const path = await file('fine.wav', wave(9));
  const latin1 = await file('latin1.txt', Buffer.from('café', 'latin1'));
  const rich = await file('words.txt', '{\\rtf1\\ansi Once upon a time.}');
  const guide = (await list()).find(({ kind }) => kind === 'breathing');
  for (const [args, reason] of [
    [[path], 'Say what it is with --kind'],
    [[join(desk, 'gone.mp3'), '--kind', 'story'], 'no such file'],
    [[path, '--kind', 'story', '--titel', 'x'], '--titel'],
    [[path, '--kind', 'story', '--cover', path], 'not a whole JPEG'],
    [[path, '--kind', 'story', '--transcript', latin1], 'Save it as UTF-8'],
    [[path, '--kind', 'story', '--transcript', rich], 'the .rtf format'],
    [[path, await file('copy.wav', wave(9)), '--kind', 'story'], `same recording as ${path}`],
    [[path, '--replace', guide.id], 'is a breathing guide'],
    [[path, '--replace', crypto.randomUUID()], 'No item has the id'],
  ] as const) {
    await expect(publish(...args)).rejects.toThrow(reason);
  }
});
