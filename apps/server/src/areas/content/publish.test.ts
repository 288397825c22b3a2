import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { encoded, wave } from '../../../test/sample-audio';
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
  ['vorbis.mp3', encoded('ogg'), 'It is Vorbis'],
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
  for (const [args, reason] of [
    [[path], 'Say what it is with --kind'],
    [[join(desk, 'gone.mp3'), '--kind', 'story'], 'no such file'],
    [[path, '--kind', 'story', '--titel', 'x'], '--titel'],
    [[path, '--kind', 'story', '--cover', path], 'not a whole JPEG'],
    [[path, '--kind', 'story', '--transcript', latin1], 'Save it as UTF-8'],
    [[path, '--replace', crypto.randomUUID()], 'No item has the id'],
  ] as const) {
    await expect(publish(...args)).rejects.toThrow(reason);
  }
});
