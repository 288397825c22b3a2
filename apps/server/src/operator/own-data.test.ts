import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { spawnOperator } from '../../test/server-process';
import { soon } from '../../test/soon';
import { startTestServer } from '../../test/test-server';

const server = await startTestServer();
afterAll(server.close);
const fileFor = ({ id }) => join(server.settings.dataDir, `${id}.json`);

test('a suspended person’s export is what they would have got, and they are told', async () => {
  const { client, id, change } = await server.activePair();
  await (await client.connect()).send(id, 'A message');
  await client.call('putMood', { params: { day: '2030-01-15' }, body: { score: 2 } });
  await change(client, 'ended');
  const own = await client.call('exportMe');
  await server.operator('suspend', client.email);

  const file = fileFor(client);
  await server.operator('export', ` ${client.email.toUpperCase()}`, file);
  expect(JSON.parse(await readFile(file, 'utf8'))).toEqual({
    ...own,
    exported_at: expect.any(String),
    devices: [{ ...own.devices[0], current: false }],
  });
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  await expect(server.operator('export', client.email, file)).rejects.toThrow('already exists');

  await server.settle();
  const notices = server
    .mailTo(client.email)
    .filter(({ subject }) => subject.includes('your data'));
  expect(notices).toHaveLength(1);
  expect((await client.attempt('getMe')).body.error.code).toBe('account_suspended');
});

test('Ctrl-C leaves no part of an export behind', async () => {
  const { client, id } = await server.activePair();
  await (await client.connect()).send(id, 'A message');
  await server.operator('suspend', client.email);
  // Hundreds of pages to read, so that the export is still under way.
  await server.query(
    `insert into messages (id, connection_id, sender_id, seq, body, client_temp_id)
     select id, connection_id, sender_id, n, body, n from messages, generate_series(2, 100000) n
     where connection_id = $1`,
    id,
  );
  const command = spawnOperator(server.data.env, 'export', client.email, fileFor(client));
  onTestFinished(() => command.stop('SIGKILL'));
  const written = async () =>
    (await readdir(server.settings.dataDir)).filter((name) => name.startsWith(client.id));
  await soon(async () => {
    const draft = join(server.settings.dataDir, (await written())[0]);
    expect(await readFile(draft, 'utf8')).toContain(client.email);
  });
  expect(await command.stop('SIGINT')).toBe(130);
  expect(await written()).toEqual([]);
});

test('a person who is deleted straight after an export is still told of it', async () => {
  const client = await server.signUp('client');
  await server.operator('suspend', client.email);
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => printed.mockRestore());
  await server.restart(async () => {
    await server.operator('export', client.email, fileFor(client));
    await server.operator('delete', client.email);
  });
  expect(printed).toHaveBeenCalledExactlyOnceWith(
    expect.stringContaining(`${client.email} ---\nA copy of your data was made`),
  );
});

test('deleting a suspended person erases their devices, and sheds no report', async () => {
  const { client, therapist, params } = await server.activePair();
  await therapist.call('reportPeer', { params, body: { reason: 'Threats' } });
  await server.operator('suspend', client.email);
  expect(await server.operator('delete', client.email)).toContain('Deleted the account');

  expect((await client.attempt('getMe')).body.error.code).toBe('account_deleted');
  expect((await therapist.call('getConnection', { params })).peer.deleted).toBe(true);
  await server.signUp('client', client);
  expect(await server.operator('reports')).toContain(`about   ${client.email}`);
});

test('neither command touches a person who is not suspended', async () => {
  const client = await server.signUp('client');
  const file = fileFor(client);
  await expect(server.operator('export', client.email, file)).rejects.toThrow('is not suspended');
  await expect(server.operator('delete', client.email)).rejects.toThrow('is not suspended');
  expect(existsSync(file)).toBe(false);
  expect((await client.call('getMe')).id).toBe(client.id);
});
