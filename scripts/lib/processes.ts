import { execa } from 'execa';

import { ROOT } from './paths';

const inProject = execa({ cwd: ROOT, preferLocal: true, localDir: ROOT });

/** Runs a program, or one of the project's tools, in this terminal. */
export const run = inProject({ stdio: 'inherit' });

/** Runs it silently. If it fails, the error holds all that it printed. */
export const runQuietly = inProject({ stdin: 'ignore', all: true });
