import { fileURLToPath } from 'node:url';

import { breathingGuides } from './breathing';
import { covers } from './covers';
import { exercises } from './exercises';
import { calmingMusic } from './music';
import { meditations, stories } from './narration';
import type { Catalog } from './pipeline/render-catalog';
import { sleepSounds } from './sounds';

export const RENDERED_FOLDER = fileURLToPath(new URL('rendered', import.meta.url));

/** Sources are in shelf order. */
export const starterCatalog: Catalog = {
  sources: [
    ...stories,
    ...sleepSounds,
    ...calmingMusic,
    ...meditations,
    ...breathingGuides,
    ...exercises,
  ],
  covers,
};
