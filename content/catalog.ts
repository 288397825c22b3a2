import { fileURLToPath } from 'node:url';

import { covers } from './covers';
import type { Catalog } from './pipeline/render-catalog';

export const RENDERED_FOLDER = fileURLToPath(new URL('rendered', import.meta.url));

/** Sources are in shelf order. */
export const starterCatalog: Catalog = {
  sources: [],
  covers,
};
