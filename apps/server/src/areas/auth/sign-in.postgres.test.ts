import { afterAll, expect, test } from 'vitest';

import { createTestData } from '../../../test/databases';
import { newEmail, startTestServer } from '../../../test/test-server';

const data = await createTestData();
const start = () => startTestServer({ RATE_LIMIT_SCALE: '1' }, data);
const [one, two] = [await start(), await start()];
afterAll(() => Promise.all([one.close(), two.close()]).then(data.remove));

test('codes asked for at once through two processes count against one limit', async () => {
  const body = { email: newEmail() };
  const replies = await Promise.all(
    [one, two, one, two, one, two, one, two].map(({ stranger }) =>
      stranger.attempt('requestCode', { body }),
    ),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(5);
});

test('a code from one process works on another, and only once', async () => {
  const email = newEmail();
  const body = { email, code: await one.requestCode(email), role: 'client', display_name: 'A' };
  expect((await two.stranger.attempt('signIn', { body })).status).toBe(200);
  expect((await one.stranger.attempt('signIn', { body })).status).toBe(422);
});
