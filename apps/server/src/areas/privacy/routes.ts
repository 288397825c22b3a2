import { PRIVACY_SECTIONS, PRIVACY_TITLE } from '@therapist-finder/contract';
import escapeHtml from 'escape-html';

import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';

const STYLE = `
  :root { color-scheme: light dark; font: 1rem/1.5 system-ui, sans-serif }
  body { max-width: 35rem; margin: 3rem auto; padding: 0 1.5rem; overflow-wrap: break-word }
  h2 { margin: 2rem 0 0; font-size: 1.125rem }`;

const element = (name: string, text: string) => `<${name}>${escapeHtml(text)}</${name}>`;

function renderPage(contactEmail: string | null | undefined): string {
  const contact = { heading: 'Questions', paragraphs: [`Write to ${contactEmail}.`] };
  const sections = [...PRIVACY_SECTIONS, ...(contactEmail ? [contact] : [])];
  const blocks = sections.flatMap(({ heading, paragraphs }) => [
    element('h2', heading),
    ...paragraphs.map((paragraph) => element('p', paragraph)),
  ]);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${element('title', `${PRIVACY_TITLE} · Therapist Finder`)}
<style>${STYLE}</style>
<main>
${element('h1', PRIVACY_TITLE)}
${blocks.join('\n')}
</main>
</html>`;
}

/** Open to everyone and free of scripts, so that an app store's listing can link to it. */
export function privacyRoutes({ app }: Api, { settings }: Services): void {
  const page = renderPage(settings.contactEmail);
  app.get('/privacy', (_request, reply) => reply.type('text/html; charset=utf-8').send(page));
}
