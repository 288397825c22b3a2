import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { afterAll, describe, expect, it } from 'vitest';

import { createApp } from '../../platform/http/app';
import { createRefusalFor } from '../../platform/http/refusals';
import { createLog } from '../../platform/log';
import { readSettings } from '../../platform/settings';
import { serveBrowserApp } from './browser-app';
import { securityHeaders } from './security-headers';

const SCRIPT = '/_expo/static/js/web/index-0a1b.js';
const FONT = '/assets/node_modules/@expo/vector-icons/Ionicons.0a1b.ttf';
const BUILD = {
  '/index.html': 'the shell',
  '/index.html.br': brotliCompressSync('the shell'),
  '/sw.js': 'the service worker',
  [SCRIPT]: 'the app',
  [`${SCRIPT}.br`]: brotliCompressSync('the app'),
  [`${SCRIPT}.gz`]: gzipSync('the app'),
  [FONT]: 'the font',
  '/../data.key': 'not part of the build',
};

const folder = await mkdtemp(join(tmpdir(), 'tf-web-'));
afterAll(() => rm(folder, { recursive: true }));
for (const [name, contents] of Object.entries(BUILD)) {
  const file = join(folder, 'web', name);
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, contents);
}

async function appWith(env = {}, build = 'web') {
  const settings = readSettings(env);
  const app = await createApp(settings, createRefusalFor(settings, createLog()));
  securityHeaders({ app }, { settings });
  await serveBrowserApp(app, join(folder, build));
  app.get('/private', () => ({ text: 'private' }));
  return (url, headers?) => app.inject({ url, headers });
}

const get = await appWith();

describe('the browser build', () => {
  it.each(['/', '/?from=email', '/app', '/app/', '/app/therapists/a.b'])(
    'opens at %s',
    async (url) => {
      expect(await get(url)).toMatchObject({
        body: 'the shell',
        headers: { 'content-type': 'text/html; charset=utf-8', 'cache-control': 'no-cache' },
      });
    },
  );

  it('lets hashed files be cached for good, and the service worker not', async () => {
    const cachingOf = async (url) => (await get(url)).headers['cache-control'];
    expect(await cachingOf(SCRIPT)).toBe('public, max-age=31536000, immutable');
    expect(await cachingOf(FONT)).toBe('public, max-age=31536000, immutable');
    expect(await cachingOf('/sw.js')).toBe('no-cache');
  });

  it.each([
    [SCRIPT, 'gzip, br', 'br', `${SCRIPT}.br`],
    [SCRIPT, 'gzip', 'gzip', `${SCRIPT}.gz`],
    ['/app/find', 'gzip, br', 'br', '/index.html.br'],
    [FONT, 'gzip, br', undefined, FONT],
  ])('sends %s to a browser that takes %s as %s', async (url, accepted, encoding, file) => {
    const { headers, rawPayload } = await get(url, { 'accept-encoding': accepted });
    expect(headers['content-encoding']).toBe(encoding);
    expect(headers.vary).toMatch(/accept-encoding/i);
    expect(rawPayload).toEqual(Buffer.from(BUILD[file]));
  });

  it.each([
    '/_expo/static/js/web/gone.js',
    '/assets/',
    '/_expo',
    '/typo',
    '/%2e%2e/data.key',
    '/..%2fdata.key',
    '/%00',
  ])('answers %s with a refusal that is not cached', async (url) => {
    const reply = await get(url);
    expect(reply.json().error.code).toMatch(/not_found|malformed/);
    expect(reply.headers['cache-control']).toBe('no-store');
  });

  it('may be absent', async () => {
    const getWithoutBuild = await appWith({}, 'nowhere');
    expect((await getWithoutBuild('/private')).statusCode).toBe(200);
    expect((await getWithoutBuild('/')).statusCode).toBe(404);
  });
});

describe('security headers', () => {
  it.each(['/', SCRIPT, '/private', '/typo'])('come with %s', async (url) => {
    expect((await get(url)).headers).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'referrer-policy': 'no-referrer',
    });
  });

  it('allow no inline script and no other host', async () => {
    const directives = (await get('/')).headers['content-security-policy'].split(';');
    expect(directives).toContain("script-src 'self' 'wasm-unsafe-eval'");
    const sources = directives.flatMap((directive) => directive.split(' ').slice(1));
    expect(sources.filter((source) => !/^('.+'|blob:|data:)$/.test(source))).toEqual([]);
  });

  it('keep a reply out of caches unless it says otherwise', async () => {
    expect((await get('/private')).headers['cache-control']).toBe('no-store');
  });

  it('insist on https only in a real deployment', async () => {
    const { headers } = await get('/');
    expect(headers).not.toHaveProperty('strict-transport-security');
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');

    const getDeployed = await appWith({
      PUBLIC_URL: 'https://app.example.org',
      SMTP_URL: 'smtp://127.0.0.1',
      CONTACT_EMAIL: 'clinic@example.org',
      TRUST_PROXY: 'off',
      DATA_KEY: 'x'.repeat(32),
    });
    expect((await getDeployed('/')).headers['strict-transport-security']).toBe('max-age=31536000');
  });
});
