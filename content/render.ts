import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { RENDERED_FOLDER, starterCatalog } from './catalog';
import { renderCatalog } from './pipeline/render-catalog';

// npm run content              renders whatever changed into content/rendered
// npm run content -- SLUG...   renders drafts of those items, outside version control

const DRAFT_FOLDER = fileURLToPath(new URL('../.cache/drafts', import.meta.url));

function sourceNamed(slug: string) {
  const source = starterCatalog.sources.find((candidate) => candidate.slug === slug);
  if (!source) throw new Error(`No item has the slug ${slug}.`);
  return source;
}

try {
  const slugs = parseArgs({ allowPositionals: true }).positionals;
  if (slugs.length === 0) {
    await renderCatalog(RENDERED_FOLDER, starterCatalog, console.log);
  } else {
    const drafts = { ...starterCatalog, sources: slugs.map(sourceNamed) };
    await renderCatalog(DRAFT_FOLDER, drafts, console.log);
    console.log(`The drafts are in ${DRAFT_FOLDER}`);
  }
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
