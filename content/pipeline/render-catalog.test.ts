import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { fingerprint } from './fingerprint';
import { renderCatalog } from './render-catalog';

let folder;
beforeEach(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'catalog-'));
  return () => rm(folder, { recursive: true });
});

const listing = (slug) => ({
  slug,
  kind: 'exercise',
  title: slug,
  description: '',
  category: 'Sample',
});
const exercise = (slug) => ({ ...listing(slug), duration_sec: 60, steps: ['Sit down.'] });
const square = (fill) => () =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><path d="M0 0h8v8H0z" fill="${fill}"/></svg>`;

async function render(sources, covers) {
  const lines = [];
  await renderCatalog(folder, { sources, covers }, (line) => lines.push(line));
  const { items } = JSON.parse(await readFile(path.join(folder, 'catalog.json'), 'utf8'));
  return { items, work: lines.slice(0, -1) };
}

test('only what changed or went missing is rendered again', async () => {
  const sources = ['a', 'b', 'c'].map(exercise);
  const covers = { a: square('red'), b: square('green'), c: square('blue') };
  expect((await render(sources, covers)).work).toHaveLength(3);
  expect((await render(sources, covers)).work).toEqual([]);

  await rm(path.join(folder, 'covers/c.webp'));
  const { work } = await render(sources, { ...covers, a: square('pink') });
  expect(work).toEqual(['Rendering covers/a.webp', 'Rendering covers/c.webp']);
});

test('an item keeps its id when it is retitled or moved', async () => {
  const covers = { a: square('red'), b: square('green') };
  const before = await render([exercise('a'), exercise('b')], covers);
  const after = await render([exercise('b'), { ...exercise('a'), title: 'New' }], covers);
  expect(after.items.map(({ id }) => id)).toEqual(before.items.map(({ id }) => id).reverse());
  expect(after.items[0].id).not.toBe(after.items[1].id);
});

test('a missing ffmpeg is named before anything is written', async () => {
  vi.stubEnv('PATH', folder);
  onTestFinished(() => void vi.unstubAllEnvs());
  const story = { ...listing('a'), audio: { inputs: [], bitRate: 32 } };
  await expect(render([story], { a: square('red') })).rejects.toThrow('needs ffmpeg');
  expect(await readdir(folder)).toEqual([]);
});

test('a repeated slug or a missing cover is refused by name', async () => {
  await expect(render([exercise('a'), exercise('a')], {})).rejects.toThrow('share the slug a');
  await expect(render([exercise('a')], {})).rejects.toThrow('a has no cover');
});

test('a recipe changes with what it imports, but not with its comments or layout', async () => {
  const recipe = path.join(folder, 'recipe.ts');
  await writeFile(recipe, "export { pitch } from './part';");
  const withPart = async (code) => {
    await writeFile(path.join(folder, 'part.ts'), code);
    return fingerprint([pathToFileURL(recipe)], {});
  };
  const original = await withPart('export const pitch = 440;');
  expect(await withPart('/** In Hz. */\nexport const pitch: number =\n  440;')).toBe(original);
  expect(await withPart('export const pitch = 442;')).not.toBe(original);
});
