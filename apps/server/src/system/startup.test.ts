import { afterAll, expect, test } from 'vitest';

import { createTestData } from '../../test/databases';
import { startTestServer } from '../../test/test-server';
import { readSettings } from '../settings';

test.each([
  [{ PORT: 'http' }, /PORT: Use a port/],
  [{ DATABASE_URL: 'postgres://localhost/app' }, /DATA_KEY: Required/],
  [{ DATA_KEY: 'short' }, /DATA_KEY: Use at least/],
  [{ PUBLIC_URL: 'http://example.org' }, /PUBLIC_URL.*SMTP_URL.*CONTACT_EMAIL.*TRUST_PROXY/s],
  [{ TRUST_PROXY: 'true' }, /TRUST_PROXY: Use "off"/],
  [{ RATE_LIMIT_SCALE: '0' }, /RATE_LIMIT_SCALE/],
])('the settings %j are refused by name', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

test('blank settings take the defaults, which serve only this machine', () => {
  expect(readSettings({ HOST: ' ', PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    trustedProxies: [],
  });
});

const data = await createTestData();
const server = await startTestServer({}, data);
afterAll(() => server.close().then(data.remove));

test('a wrong key stops the start', async () => {
  await server.restart(() =>
    expect(startTestServer({ DATA_KEY: 'x'.repeat(32) }, data)).rejects.toThrow('is not the key'),
  );
});

test('a database from a newer release stops the start', async () => {
  await server.query(`insert into applied_migrations values ('9999_future.sql', '')`);
  await expect(server.operator('pending')).rejects.toThrow('newer or different release');
});
