import { resolve } from 'node:path';

/** `npm run` moves to the project's folder, and leaves the one it was typed in as `INIT_CWD`. */
export const resolveTypedPath = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);
