import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../../../test/test-server';
import { rebuildDatabase } from '../../operator/backup/rebuild';
import { listMigrations } from '../../operator/backup/tables';

const CODES_BY_TEXT = {
  Texas: ['US-TX'],
  ' state of NEW YORK. ': ['US-NY'],
  'Québec, Canada': ['CA-QC'],
  'Georgia (U.S.A.)': ['US-GA'],
  'the Netherlands': ['NL'],
  'us-tx': ['US-TX'],
  UK: ['GB'],
  Georgia: [],
  Washington: [],
  CA: [],
  'United States': [],
  'England and Wales': [],
  'Texas и Огайо': [],
  'Not Texas': [],
};

test('therapists from before region codes stay listed in their own words, with a code if it is certain', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { db } = server.services;
  await db.transaction(async (tx) => {
    const released = Object.entries(await listMigrations(tx)).filter(([name]) => name < '0002');
    const [state] = (await tx.$client.query('select to_json(s) as row from server_state s')).rows;
    await rebuildDatabase(tx, db.roles, { migrations: Object.fromEntries(released) }, async () => {
      const { $client: client } = tx;
      await client.query(
        'insert into server_state select * from json_populate_record(null::server_state, $1)',
        [state.row],
      );
      await client.query(
        `with people as (
           insert into profiles (role, display_name, email)
           select 'therapist', text, text from unnest($1::text[]) as text returning id, email)
         insert into therapist_profiles (user_id, licence_region, verification, specialties)
         select id, email, 'verified', '{Grief}' from people`,
        [Object.keys(CODES_BY_TEXT)],
      );
    });
  });

  const client = await server.signUp('client');
  const { items } = await client.call('listTherapists');
  const found = items.map(({ licence_region, licensed_in }) => [licence_region, licensed_in]);
  expect(Object.fromEntries(found)).toEqual(CODES_BY_TEXT);
});
