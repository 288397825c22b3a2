import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { buildIfChanged } from './step';

let root;
const file = (name) => path.join(root, name);
const build = vi.fn(async () => writeFileSync(file('out'), ''));
const runStep = () =>
  buildIfChanged(
    { name: 'sample', inputs: ['*.ts'], output: file('out'), build },
    { root, cache: file('cache') },
  );

beforeEach(async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  root = mkdtempSync(path.join(tmpdir(), 'step-'));
  writeFileSync(file('a.ts'), 'one');
  await runStep();
  build.mockClear();
});
afterEach(() => rmSync(root, { recursive: true }));

test.each([
  ['an input is saved unchanged', 0, () => writeFileSync(file('a.ts'), 'one')],
  ['a test is added', 0, () => writeFileSync(file('a.test.ts'), '')],
  ['an input is edited', 1, () => writeFileSync(file('a.ts'), 'two')],
  ['an input is renamed', 1, () => renameSync(file('a.ts'), file('b.ts'))],
  ['the output is deleted', 1, () => rmSync(file('out'))],
])('when %s, it builds %i times', async (_, builds, change) => {
  change();
  await runStep();
  expect(build).toHaveBeenCalledTimes(builds);
});

test('the output of a failed build is not trusted, even once the edit is undone', async () => {
  writeFileSync(file('a.ts'), 'broken');
  build.mockRejectedValueOnce(new Error('half written'));
  await expect(runStep()).rejects.toThrow('half written');

  writeFileSync(file('a.ts'), 'one');
  await runStep();
  expect(build).toHaveBeenCalledTimes(2);
});
