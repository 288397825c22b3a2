import { randomUUID } from 'node:crypto';

import { PRIVACY_SECTIONS, RATE_LIMITS } from '@therapist-finder/contract';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { startTestServer } from '../../../test/test-server';

const server = await startTestServer({ CONTACT_EMAIL: 'clinic@example.org' });
afterAll(server.close);

const STAMP = '2030-01-15T10:00:00.000Z';
const PRIVATE_TABLES = ['mood_entries', 'journal_entries'];

async function keepDiaries(user) {
  const day = { params: { day: '2030-01-15' }, body: { score: 2, note: 'Secret note' } };
  const entry = { id: randomUUID(), title: 'Secret title', body: 'Secret body' };
  await user.call('putMood', day);
  await user.call('putJournalEntry', { body: { ...entry, created_at: STAMP, updated_at: STAMP } });
}

async function connectedPair() {
  const client = await server.signUp('client', { name: `Client ${randomUUID()}` });
  const therapist = await server.listedTherapist({ name: `Therapist ${randomUUID()}` });
  const { id } = await client.call('requestConnection', { body: { therapist_id: therapist.id } });
  await therapist.call('changeConnection', { params: { id }, body: { status: 'active' } });
  await keepDiaries(client);
  return { client, therapist, id };
}

async function tablesHolding(text: string): Promise<string[]> {
  const tables = await server.query(`select tablename from pg_tables where schemaname = 'public'`);
  const holding = [];
  for (const { tablename } of tables) {
    const rows = await server.query(
      `select from ${tablename} t where strpos(t::text, $1) > 0`,
      text,
    );
    if (rows.length > 0) holding.push(tablename);
  }
  return holding.sort();
}

describe('moods and journals in the database', () => {
  it('are encrypted', async () => {
    await connectedPair();
    expect(await tablesHolding('Secret')).toEqual([]);
  });

  it.each(PRIVATE_TABLES)('let only their owner at %s, whatever the query', async (table) => {
    const { client, therapist } = await connectedPair();
    const run = ({ id }, statement: string) =>
      server.services.db.asUser(id, (tx) => tx.execute(sql.raw(statement)));

    expect((await run(client, `select from ${table}`)).rowCount).toBe(1);
    expect((await run(therapist, `select from ${table}`)).rowCount).toBe(0);
    expect((await run(therapist, `update ${table} set updated_at = now()`)).rowCount).toBe(0);
    await expect(
      run(client, `update ${table} set user_id = '${therapist.id}'`),
    ).rejects.toMatchObject({ cause: { code: '42501' } });
    await expect(server.operator('sql', `select * from ${table}`)).rejects.toThrow(/denied|reach/);
  });

  it('keep nothing of a deleted mood or entry but that it is gone', async () => {
    const { client } = await connectedPair();
    const { items } = await client.call('listJournalChanges');
    await client.call('deleteJournalEntry', { params: { id: items[0].id } });
    await client.call('deleteMood', { params: { day: '2030-01-15' } });
    const left = (columns: string) => server.query(`${columns} where user_id = $1`, client.id);
    expect(await left('select title, body from journal_entries')).toEqual([
      { title: null, body: '' },
    ]);
    expect(await left('select rating, note from mood_entries')).toEqual([
      { rating: null, note: null },
    ]);
  });
});

describe('deleting an account', () => {
  it('leaves no table holding the person’s email, name, mood or journal', async () => {
    const { client, therapist, id } = await connectedPair();
    const { display_name } = await client.call('getMe');
    await server.requestCode(client.email);
    await client.call('reportPeer', { params: { id }, body: { reason: 'Late twice' } });
    await client.call('blockPeer', { params: { id } });
    expect(await tablesHolding(client.email)).toEqual(['profiles']);
    expect(await tablesHolding(client.id)).toEqual(expect.arrayContaining(PRIVATE_TABLES));

    await client.call('deleteMe');
    expect(await tablesHolding(client.email)).toEqual([]);
    expect(await tablesHolding(display_name)).toEqual([]);
    const holders = await tablesHolding(client.id);
    expect(holders.filter((table) => !['jobs', 'deleted_accounts'].includes(table))).toEqual([
      'connections',
    ]);

    await therapist.call('deleteMe');
    expect(await server.query('select from connections where id = $1', id)).toEqual([]);
  });

  it('takes a therapist’s photo and listing, which the export held', async () => {
    const { client, therapist } = await connectedPair();
    const create = { width: 64, height: 64, channels: 3, background: 'teal' };
    const profile = await therapist.call('setPhoto', {
      body: await sharp({ create }).png().toBuffer(),
    });
    const photoStatus = async () => (await fetch(server.url + profile.therapist.photo_url)).status;
    expect(await photoStatus()).toBe(200);
    expect((await therapist.call('exportMe')).photo).toMatch(/^data:image\/jpeg;base64,\/9j\//);

    await therapist.call('deleteMe');
    expect(await photoStatus()).toBe(404);
    const query = { q: profile.display_name };
    expect((await client.call('listTherapists', { query })).items).toEqual([]);
  });

  it('tells even a device whose token had expired to wipe itself', async () => {
    const oldPhone = await server.signUp('client');
    await server.query(
      `update sessions set last_used_at = now() - interval '31 days' where user_id = $1`,
      oldPhone.id,
    );
    await server.services.background.runNow('upkeep');
    await (await server.signUp('client', oldPhone)).call('deleteMe');
    expect((await oldPhone.attempt('getMe')).body.error.code).toBe('account_deleted');
  });

  it('changes nothing if any part of it fails', async () => {
    const { client, id } = await connectedPair();
    await server.query('create table pins (user_id uuid references profiles)');
    onTestFinished(() => server.query('drop table pins'));
    await server.query('insert into pins values ($1)', client.id);

    expect((await client.attempt('deleteMe')).status).toBe(500);
    expect(await client.call('getConnection', { params: { id } })).toMatchObject({
      status: 'active',
    });
    expect((await client.call('listMoods')).items).toHaveLength(1);
  });

  it('leaves nothing of writes that race with it', async () => {
    const client = await server.signUp('client');
    const write = (day: number) =>
      client.attempt('putMood', { params: { day: `2030-01-1${day}` }, body: { score: 3 } });
    const replies = await Promise.all([
      write(1),
      client.attempt('deleteMe'),
      ...[2, 3, 4].map(write),
    ]);
    expect(replies.filter(({ status }) => ![200, 204, 401].includes(status))).toEqual([]);
    expect(await tablesHolding(client.id)).not.toContain('mood_entries');
  });
});

it('limits how often one person exports', async () => {
  const limited = await startTestServer({ RATE_LIMIT_SCALE: '1' });
  onTestFinished(limited.close);
  const client = await limited.signUp('client');
  for (let count = 0; count < RATE_LIMITS.exports.max; count++) await client.call('exportMe');
  expect((await client.attempt('exportMe')).status).toBe(429);
});

it('serves the app’s privacy words to anyone, with the operator’s address', async () => {
  const reply = await fetch(`${server.url}/privacy`);
  const page = await reply.text();
  expect(reply.headers.get('content-type')).toBe('text/html; charset=utf-8');
  for (const text of PRIVACY_SECTIONS.flatMap(({ paragraphs }) => paragraphs)) {
    expect(page).toContain(text);
  }
  expect(page).toContain('clinic@example.org');
});
