import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { createTestData } from '../../test/databases';
import { startTestServer } from '../../test/test-server';
import { freeBytes } from './disk-room';

vi.mock('./disk-room', { spy: true });
afterEach(() => vi.mocked(freeBytes).mockReset());

const CONTACT_EMAIL = 'clinic@example.org';
const server = await startTestServer({ CONTACT_EMAIL });
afterAll(server.close);

/** Lets the server notice, and returns the subjects of its emails to the operator about storage. */
async function alerts(clinic = server) {
  for (const task of ['write guard', 'storage alerts'])
    await clinic.services.background.runNow(task);
  const subjects = clinic.mailTo(CONTACT_EMAIL).map(({ subject }) => subject);
  return subjects.filter((subject) => /disk|writes/.test(subject));
}

const health = async (clinic = server) => (await clinic.stranger.attempt('health')).status;
const RETRY_LATER = { code: 'unavailable', retry_after: 30 };

test('a filling disk brings a warning, then stops writes but not reads, until there is room', async () => {
  const data = await createTestData(null);
  const clinic = await startTestServer({ CONTACT_EMAIL }, data);
  onTestFinished(() => clinic.close().then(data.remove));
  const { id, client } = await clinic.activePair();
  const phone = await client.connect();

  vi.mocked(freeBytes).mockResolvedValue(900e6);
  expect(await alerts(clinic)).toEqual(['The server’s disk is nearly full']);
  expect((await phone.send(id, 'Still room')).seq).toBe(1);
  expect(await health(clinic)).toBe(200);

  vi.mocked(freeBytes).mockResolvedValue(60e6);
  await alerts(clinic);
  expect(await alerts(clinic)).toEqual([expect.any(String), 'The server’s disk is full']);
  expect(await health(clinic)).toBe(503);
  expect((await phone.send(id, 'No room')).error).toMatchObject(RETRY_LATER);
  const code = await clinic.stranger.attempt('requestCode', { body: { email: client.email } });
  expect([code.status, code.headers.get('retry-after')]).toEqual([503, '30']);
  const { items } = await client.call('listMessages', { query: { connection_id: id } });
  expect(items).toMatchObject([{ body: 'Still room' }]);

  vi.mocked(freeBytes).mockReset();
  await alerts(clinic);
  expect(await health(clinic)).toBe(200);
  expect((await phone.send(id, 'Room again')).seq).toBe(2);
});

test('once the database itself refuses a write, health says so until a trial write works', async () => {
  const { id, client } = await server.activePair();
  const phone = await client.connect();
  // A session that has not been used for a while is updated by any request, even a read.
  await server.query(`update sessions set last_used_at = now() - interval '1 day'`);
  const raise = `language plpgsql as 'begin raise disk_full; end'`;
  await server.query(`
    create function fail_write() returns trigger ${raise};
    create function fail_create() returns event_trigger ${raise};
    create trigger full_disk before insert on messages execute function fail_write();
    create trigger full_disk before update on sessions execute function fail_write();
    create event trigger full_disk on ddl_command_start when tag in ('CREATE TABLE AS')
      execute function fail_create()`);

  expect((await phone.send(id, 'No room')).error).toMatchObject(RETRY_LATER);
  expect(await alerts()).toEqual(['The database is refusing writes']);
  expect(await health()).toBe(503);
  expect((await client.attempt('getMe')).status).toBe(200);

  await server.query(`drop function fail_write, fail_create cascade`);
  await alerts();
  expect(await health()).toBe(200);
  expect((await phone.send(id, 'Room again')).seq).toBe(1);
});
