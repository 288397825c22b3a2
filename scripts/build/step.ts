import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { globSync } from 'tinyglobby';

import { CACHE, ROOT } from '../lib/paths';

export interface BuildStep {
  name: string;
  /** Globs, from the root, of every file that the output depends on. */
  inputs: string[];
  output: string;
  build(): Promise<void>;
}

function fingerprint(inputs: string[], root: string): string {
  const hash = createHash('sha256');
  const files = globSync(inputs, { cwd: root, ignore: ['**/node_modules', '**/*.test.*'] });
  for (const file of files.sort()) {
    hash.update(`\0${file}\0`).update(readFileSync(path.join(root, file)));
  }
  return hash.digest('hex');
}

/** Builds, unless the output is there and was made from these very inputs. */
export async function buildIfChanged(step: BuildStep, { root = ROOT, cache = CACHE } = {}) {
  const stamp = path.join(cache, `${step.name.replaceAll(' ', '-')}.stamp`);
  const inputs = fingerprint(step.inputs, root);
  const isBuilt = existsSync(step.output) && existsSync(stamp);
  if (isBuilt && readFileSync(stamp, 'utf8') === inputs) return;

  // On stderr, so that the output of `npm run operator` can be piped.
  console.error(`Building the ${step.name}…`);
  mkdirSync(cache, { recursive: true });
  rmSync(stamp, { force: true });
  await step.build();
  writeFileSync(stamp, inputs);
}
