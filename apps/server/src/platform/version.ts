import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { paths } from './paths';

export const readVersion = (): string =>
  JSON.parse(readFileSync(join(paths.root, 'package.json'), 'utf8')).version;
