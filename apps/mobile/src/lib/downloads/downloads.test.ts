import { expect, test, vi } from 'vitest';

import { MemoryMediaFiles } from '../../../test/support/memory-media-files';
import { sampleContent } from '../../../test/support/sample-content';
import { Downloads, PLAYED_BUDGET_BYTES } from './downloads';

const PATH = '/media/rain.m4a?v=1';

function setUp(files = new MemoryMediaFiles()) {
  const downloads = new Downloads({ files, urlOf: (path) => path, isOnline: () => true });
  const download = (path: string) => (downloads.download(path), downloads.keep(path));
  return { files, downloads, download, now: downloads.state.getState };
}

test('a download shows its progress, and counts only once whole', async () => {
  const { files, downloads, download, now } = setUp();
  const arrive = files.hold();
  const done = download(PATH);
  await vi.waitFor(() => expect(now().requested[PATH]).toBe(50));
  expect(downloads.has(PATH)).toBe(false);
  arrive();
  await done;
  expect(now().requested).toEqual({});
  expect(now().kept[PATH]).toMatchObject({ pinned: true, name: expect.stringMatching(/\.m4a$/) });
});

test('a broken download is reported, and can be tried again', async () => {
  const { files, downloads, download, now } = setUp();
  files.broken = true;
  await download(PATH);
  expect([downloads.has(PATH), now().requested[PATH]]).toEqual([false, 'failed']);
  files.broken = false;
  expect(await download(PATH)).toBe(true);
});

test('a cancelled download leaves nothing, and doesn’t disturb the next', async () => {
  const { files, downloads, download, now } = setUp();
  const arrive = files.hold();
  const first = download(PATH);
  downloads.remove(PATH);
  expect(now()).toEqual({ kept: {}, requested: {} });
  const second = download(PATH);
  arrive();
  expect(await Promise.all([first, second])).toEqual([false, true]);
  expect(files.files.size).toBe(1);
});

test('a restart sweeps half-written files, and forgets files that the system cleared', async () => {
  const { files, download, now } = setUp();
  await Promise.all([download(PATH), download('/media/cleared.mp3')]);
  files.files.delete(now().kept['/media/cleared.mp3']!.name);
  files.files.set('half-written.m4a', '');

  const next = setUp(files);
  await next.downloads.restore(now().kept);
  expect(Object.keys(next.now().kept)).toEqual([PATH]);
  expect([...files.files.values()]).toEqual([PATH]);
});

test('room is made from what was only played, never from downloads or what is playing', async () => {
  const { files, downloads, download, now } = setUp();
  files.bytesEach = PLAYED_BUDGET_BYTES * 0.6;
  await download('/asked-for');
  await downloads.keep('/playing');
  await downloads.open('/playing');
  // With the clock set back, the newest file looks the oldest.
  const clock = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
  await downloads.keep('/old');
  clock.mockRestore();
  await downloads.keep('/new');
  expect(Object.keys(now().kept)).toEqual(['/asked-for', '/playing', '/new']);
});

test('a file that is removed while it plays lasts until it is closed', async () => {
  const { files, downloads, download } = setUp();
  await download(PATH);
  const copy = await downloads.open(PATH);
  downloads.removeAll();
  expect([downloads.has(PATH), files.files.size]).toEqual([false, 1]);
  copy!.close();
  expect(files.files.size).toBe(0);
});

test('downloads follow the catalog when a recording is replaced or withdrawn', async () => {
  const { story, rain, surf } = sampleContent;
  const { downloads, download, now } = setUp();
  await Promise.all([story, rain, surf].map((item) => download(item.audio_url)));
  const recast = { ...story, audio_url: '/media/story.m4a?v=2' };
  downloads.follow([story, rain, surf], [recast, rain]);
  await downloads.keep(recast.audio_url);
  expect(Object.keys(now().kept)).toEqual([rain.audio_url, recast.audio_url]);
  expect(now().kept[recast.audio_url]?.pinned).toBe(true);
});
