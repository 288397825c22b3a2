import { openDatabase } from '../../apps/server/src/platform/database/database';
import { createLog } from '../../apps/server/src/platform/log';
import { readSettings } from '../../apps/server/src/platform/settings';
import type { People, Person } from '../../e2e/support/people';

interface SampleClient {
  name: string;
  email?: string;
  daysAgo: number;
  region?: string;
  request?: string;
  /** Accepted, with these messages from the client. */
  writes?: string[];
  declined?: { note: string; referral?: string };
  leavingNote?: string;
  blocked?: true;
}

/** The first therapist's other clients and requests: one of each thing that Clients can show. */
const CLIENTS: SampleClient[] = [
  { name: 'Jo Sample', daysAgo: 2, writes: ['Could we move Thursday’s session?'] },
  { name: 'Jo Sample', daysAgo: 40, region: 'US-CA', writes: [] },
  { name: 'Lee Demo', daysAgo: 1, request: 'Sample request: I keep waking at four.', writes: [] },
  { name: 'Ash Example', daysAgo: 0, writes: ['Thanks, see you next week.'] },
  { name: 'Noor Demo', daysAgo: 1, writes: [], leavingNote: 'Thank you. I’m ready to stop here.' },
  { name: 'Dee Sample', daysAgo: 0, region: 'IE', request: 'Sample request: do you work online?' },
  {
    name: 'Max Example',
    email: 'waiting@example.org',
    daysAgo: 4,
    region: 'US-TX',
    request: 'Sample request: work has been too much lately.',
  },
  {
    name: 'Pat Demo',
    email: 'declined@example.org',
    daysAgo: 1,
    request: 'Sample request: I would like evening sessions.',
    declined: {
      note: 'I’m sorry, I have no evening sessions.',
      referral: 'The Sample Street clinic does: example.org/evenings',
    },
  },
  { name: 'Blocked Sample', daysAgo: 6, request: 'Sample of an unwanted request.', blocked: true },
];

/** Returns how many days old each connection should look, by its id. */
export async function addPractice(people: People, therapist: Person) {
  const ages: Record<string, number> = {};
  for (const sample of CLIENTS) {
    const { region, request, writes, declined, leavingNote, blocked } = sample;
    const client = await people.client(sample);
    const body = { therapist_id: therapist.id, request_message: request, region };
    const params = { id: (await client.api.requestConnection({ body })).id };
    if (writes) {
      await therapist.api.changeConnection({ params, body: { status: 'active' } });
      await people.say(client, params, ...writes);
    }
    if (declined) {
      await therapist.api.changeConnection({ params, body: { status: 'declined', ...declined } });
    }
    if (leavingNote) {
      await client.api.changeConnection({ params, body: { status: 'ended', note: leavingNote } });
    }
    if (blocked) await therapist.api.blockPeer({ params });
    ages[params.id] = sample.daysAgo;
  }
  return ages;
}

/** For a stopped server's folder. No email is left due, as it would print among the sign-in codes. */
export async function backdate(dataDir: string, ages: Record<string, number>) {
  const db = await openDatabase(readSettings({ DATA_DIR: dataDir }), 'command', createLog());
  const earlier = (...columns: string[]) =>
    columns.map((column) => `${column} = ${column} - make_interval(days => $2)`).join();
  try {
    for (const values of Object.entries(ages)) {
      await db.owner.$client.query(
        `with older as (update messages set ${earlier('created_at')} where connection_id = $1)
         update connections set ${earlier('created_at', 'updated_at', 'accepted_at')},
           reminded = true, client_emailed = true, therapist_emailed = true
         where id = $1`,
        values,
      );
    }
  } finally {
    await db.close();
  }
}
