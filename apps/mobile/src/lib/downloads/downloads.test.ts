import { expect, onTestFinished, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { MemoryMediaFiles } from '../../../test/support/memory-media-files';
import { sampleContent } from '../../../test/support/sample-content';
import { Downloads, PLAYED_BUDGET_BYTES } from './downloads';
import { statusOf, upgradeDownloads } from './downloads-state';
import { TRANSFER_TIMEOUT_MS } from './transfer';

const { story, rain, surf, music } = sampleContent;

function setUp(files = new MemoryMediaFiles()) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const conditions = createStore(() => ({ online: true, foreground: true }));
  let items = Object.values(sampleContent);
  const downloads = new Downloads({ files, conditions, items: () => items, urlOf: (path) => path });
  const now = downloads.state.getState;
  return {
    files,
    downloads,
    conditions,
    now,
    status: (...some) =>
      statusOf(
        now(),
        some.map(({ id }) => id),
      ),
    download: (...some) => (downloads.download(some.map(({ id }) => id)), wait(0)),
    publish: (...next) => ((items = next), downloads.syncWithCatalog(), wait(0)),
  };
}

const wait = (ms: number) => vi.advanceTimersByTimeAsync(ms);

test('a download shows its progress, and counts only once whole', async () => {
  const { files, downloads, download, status, now } = setUp();
  const arrive = files.hold();
  await download(rain);
  expect([status(rain), downloads.has(rain.id)]).toEqual([50, false]);
  arrive();
  await wait(0);
  expect([status(rain), now().progress]).toEqual(['done', {}]);
  expect(now().kept[rain.id].name).toMatch(/\.m4a$/);
});

test('a broken download is reported, and is tried again with a growing wait', async () => {
  const { files, downloads, download, status } = setUp();
  files.broken = true;
  await download(rain);
  expect([downloads.has(rain.id), status(rain)]).toEqual([false, 'failed']);
  await wait(15_000);
  expect(files.fetched).toHaveLength(5);
  files.broken = false;
  await wait(16_000);
  expect(status(rain)).toBe('done');
});

test('offline it waits, and carries on when the network returns', async () => {
  const { files, conditions, download, status } = setUp();
  conditions.setState({ online: false });
  files.broken = true;
  await download(rain);
  await wait(60_000);
  expect(files.fetched).toHaveLength(1);
  files.broken = false;
  conditions.setState({ online: true });
  await wait(0);
  expect(status(rain)).toBe('done');
});

test('a transfer that gets nothing times out', async () => {
  const { files, download, status } = setUp();
  files.hold();
  await download(rain);
  await wait(TRANSFER_TIMEOUT_MS);
  expect(status(rain)).toBe('failed');
});

test('a cancelled download leaves nothing, and doesn’t disturb the next', async () => {
  const { files, downloads, download, status, now } = setUp();
  const arrive = files.hold();
  await download(rain);
  downloads.remove([rain.id]);
  expect(now()).toEqual({ kept: {}, requests: [], progress: {} });
  await download(rain);
  arrive();
  await wait(0);
  expect([status(rain), files.files.size]).toEqual(['done', 1]);
});

test('a restart sweeps half-written files, and fetches what is unfinished or was cleared', async () => {
  const { files, downloads, download, now } = setUp();
  await download(rain);
  await download(surf);
  files.files.delete(now().kept[surf.id].name);
  files.files.set('half-written.m4a', '');
  const arrive = files.hold();
  await download(story);
  const saved = now();
  downloads.close();
  arrive();

  const next = setUp(files);
  await next.downloads.restore(saved);
  expect(Object.keys(next.now().kept)).toEqual([rain.id]);
  expect([...files.files.values()]).toEqual([rain.audio_url]);
  await next.publish(story, rain, surf);
  expect([story, rain, surf].map((item) => next.status(item))).toEqual(['done', 'done', 'done']);
});

test('a start that can’t list the files forgets no download', async () => {
  const { files, download, now } = setUp();
  await download(rain);
  const next = setUp(files);
  vi.spyOn(files, 'names').mockRejectedValueOnce(new Error('Storage is unavailable.'));
  await expect(next.downloads.restore(now())).rejects.toThrow('unavailable');
  expect(next.now()).toEqual(now());
});

test('a mix downloads as one, and its removal spares what another download needs', async () => {
  const { files, downloads, download, status } = setUp();
  await download(rain);
  const arrive = files.hold();
  await download(rain, surf);
  expect([status(surf, rain), status(surf)]).toEqual([75, 'none']);
  arrive();
  await wait(0);
  downloads.remove([surf.id, rain.id]);
  expect([...files.files.values()]).toEqual([rain.audio_url]);
});

test('room is made from what was only played, never from downloads or what is playing', async () => {
  const { files, downloads, download, now } = setUp();
  files.bytesEach = PLAYED_BUDGET_BYTES * 0.6;
  await download(story);
  await downloads.cache(rain.id);
  await downloads.open(rain.id);
  // With the clock set back, the newest file looks the oldest.
  vi.setSystemTime(Date.now() + 1000);
  await downloads.cache(surf.id);
  vi.setSystemTime(Date.now() - 1000);
  await downloads.cache(music.id);
  expect(Object.keys(now().kept)).toEqual([story.id, rain.id, music.id]);
});

test('a file that is removed while it plays lasts until it is closed', async () => {
  const { files, downloads, download } = setUp();
  await download(rain);
  const copy = await downloads.open(rain.id);
  downloads.removeAll();
  expect([downloads.has(rain.id), files.files.size]).toEqual([false, 1]);
  copy!.close();
  expect(files.files.size).toBe(0);
});

test('a withdrawn recording goes, and a replaced one plays until the new one is whole', async () => {
  const { files, downloads, download, publish, status, now } = setUp();
  await download(story);
  await download(rain, surf);
  const recast = { ...story, audio_url: '/media/story.m4a?v=2' };
  files.broken = true;
  await publish(recast, rain);
  const copy = await downloads.open(story.id);
  expect([status(story), copy.uri]).toEqual(['done', `file://${story.audio_url}`]);
  copy.close();

  files.broken = false;
  await wait(1000);
  expect([...files.files.values()]).toEqual([rain.audio_url, recast.audio_url]);
  expect(now().requests).toEqual([[rain.id], [story.id]]);
});

test('the first release’s downloads are kept, and renewed with the catalog', async () => {
  const { files, downloads, publish, status } = setUp();
  const file = (name: string, pinned: boolean) => ({ name, pinned, bytes: 1, usedAt: 1 });
  files.files.set('1.m4a', story.audio_url).set('2.m4a', rain.audio_url);
  const kept = { [story.audio_url]: file('1.m4a', true), [rain.audio_url]: file('2.m4a', false) };
  await downloads.restore(upgradeDownloads({ version: 1, kept }, [story, rain]));
  expect([status(story), status(rain), downloads.has(rain.id)]).toEqual(['done', 'none', true]);

  await publish({ ...story, audio_url: '/media/story.m4a?v=2' }, rain);
  expect([...files.files.values()]).toEqual([rain.audio_url, '/media/story.m4a?v=2']);
});
