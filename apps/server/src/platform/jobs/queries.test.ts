import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server';
import { claimJob, enqueueJob } from './queries';

const server = await startTestServer();
afterAll(server.close);

test('a job goes to one worker, and to another only once the first has gone silent', async () => {
  const { db, background } = server.services;
  await background.stop('emails');
  await enqueueJob(db.owner, 'mail_report', randomUUID());
  const claims = async () => {
    const workers = Array.from({ length: 4 }, () => claimJob(db.owner, ['mail_report']));
    return (await Promise.all(workers)).filter(Boolean).length;
  };

  expect([await claims(), await claims()]).toEqual([1, 0]);
  await server.query(`update jobs set run_at = run_at - interval '121 seconds'`);
  expect(await claims()).toBe(1);
});
