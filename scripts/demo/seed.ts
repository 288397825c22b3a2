import { cp, rename, rm } from 'node:fs/promises';

import { peopleOf } from '../../e2e/support/people';
import { startServer } from '../../e2e/support/server';
import { addPractice, backdate } from './practice';
import {
  CLIENT,
  CONVERSATION,
  REQUEST,
  SAMPLE_NOTICE,
  THERAPIST_EMAIL,
  THERAPISTS,
} from './samples';

/** Makes a data folder of sample people, by signing them up on a server that lives only for that. */
export async function seedDemo(dataDir: string) {
  const server = await startServer();
  try {
    const people = peopleOf(server);
    const therapists = await Promise.all(
      THERAPISTS.map((sample, index) =>
        people.therapist({
          licence_region: '',
          ...sample,
          email: index === 0 ? THERAPIST_EMAIL : `therapist${index + 1}@example.org`,
          bio: `${sample.bio}\n\n${SAMPLE_NOTICE}`,
          credentials: 'Sample credentials',
        }),
      ),
    );
    const members = { client: await people.client(CLIENT), therapist: therapists[0]! };
    for (const { id } of therapists.slice(3, 5)) {
      await members.client.api.saveTherapist({ params: { id } });
    }
    const connection = await people.connect(members.client, members.therapist, REQUEST);
    for (const [from, text] of CONVERSATION) await people.say(members[from], connection, text);
    const ages = await addPractice(people, members.therapist);

    // Mail that is still queued would be printed among the demo's sign-in codes.
    await Promise.all(therapists.map(({ email }) => server.mailbox.next(email, /verified/)));
    await server.stop();
    await backdate(server.dataDir, ages);
    // The folder appears whole or not at all, however this is interrupted.
    const draft = `${dataDir}-draft`;
    await rm(draft, { recursive: true, force: true });
    await cp(server.dataDir, draft, { recursive: true });
    await rename(draft, dataDir);
  } finally {
    await server.dispose();
  }
}
