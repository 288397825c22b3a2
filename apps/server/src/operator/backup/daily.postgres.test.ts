import { readdir } from 'node:fs/promises';

import { expect, onTestFinished, test } from 'vitest';

import { createTestData } from '../../../test/databases';
import { startTestServer } from '../../../test/test-server';

test('several processes make one daily backup between them', async () => {
  const data = await createTestData();
  onTestFinished(data.remove);
  const servers = [];
  for (let count = 0; count < 3; count++) {
    const server = await startTestServer({}, data);
    onTestFinished(server.close);
    servers.push(server);
  }
  const checkAll = () =>
    Promise.all(servers.map(({ services }) => services.background.runNow('backups')));

  await checkAll();
  await checkAll();
  expect(await readdir(servers[0].settings.backupDir)).toHaveLength(1);
  expect(servers.flatMap(({ logLines }) => logLines)).toEqual([]);
});
