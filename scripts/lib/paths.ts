import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const APP = path.join(ROOT, 'apps/mobile');
export const CACHE = path.join(ROOT, '.cache');
export const SERVER_BUNDLE = path.join(ROOT, 'dist/main.js');
export const WEB_BUILD = path.join(ROOT, 'dist/web');
