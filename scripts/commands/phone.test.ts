import path from 'node:path';

import { expect, test, vi } from 'vitest';

import { ROOT } from '../lib/paths';
import { run } from '../lib/processes';
import { main } from './phone';

vi.mock('./build', () => ({ build() {} }));
vi.mock('../demo/seed', () => ({ seedDemo() {} }));
vi.mock('../lib/processes', () => ({ run: vi.fn(() => ({ kill() {} })) }));

test('the local network gets the demo’s data, even from a shell set up for a clinic', async () => {
  vi.spyOn(console, 'log').mockImplementation(() => {});
  vi.stubEnv('HOST', '192.168.1.20');
  vi.stubEnv('DATA_DIR', '/clinic-data');
  vi.stubEnv('DATABASE_URL', 'postgres://127.0.0.1/clinic');
  await main([]);

  const [, , { env, extendEnv }] = run.mock.calls[0];
  expect(env).toMatchObject({ HOST: '192.168.1.20', DATA_DIR: path.join(ROOT, 'data-demo') });
  expect(env).not.toHaveProperty('DATABASE_URL');
  expect(extendEnv).toBe(false);
});
