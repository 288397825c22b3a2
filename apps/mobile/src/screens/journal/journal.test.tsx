import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { currentAccount } from '@/stores/session';

import { openTab, press, renderApp, server, setOnline, type } from '../../../test/jest/render-app';

const onServer = async ({ api }) => (await api.listJournalChanges({ query: {} })).items;

async function openJournal(...bodies: string[]) {
  const client = server.addClient();
  const stamp = new Date().toISOString();
  for (const body of bodies) {
    await client.api.putJournalEntry({
      body: { id: randomUUID(), body, created_at: stamp, updated_at: stamp },
    });
  }
  await renderApp(client);
  await openTab('Journal');
  return client;
}

test('Acceptance check 9: an entry written offline outlives a restart, then syncs', async () => {
  const client = await openJournal();
  await screen.findByText('A place for your thoughts');
  await setOnline(false);
  await press('Write your first entry');
  await type('Title', 'On the train');
  await type('Entry', 'No signal here.\nSecond line');
  await screen.findByText('Saved on this device');

  await renderApp();
  await openTab('Journal');
  await screen.findByText('On the train');
  await screen.findByText('No signal here.');
  expect(await onServer(client)).toEqual([]);
  await setOnline(true);
  await waitFor(async () =>
    expect(await onServer(client)).toMatchObject([{ title: 'On the train' }]),
  );
});

test('search ignores case and accents, and deleting takes a confirmation', async () => {
  const client = await openJournal('Crème brûlée with Zoë', 'A long walk');
  await screen.findByText('A long walk');
  await type('Search your journal', 'BRULEE');
  await waitFor(() => expect(screen.queryByText('A long walk')).toBeNull());

  await press(/Crème/);
  await press('Delete entry');
  await press('Delete');
  await screen.findByText('No entries match');
  await waitFor(async () =>
    expect(await onServer(client)).toMatchObject([{ body: 'A long walk' }, { deleted: true }]),
  );
});

test('a failed sync says that nothing is lost, and can be tried again', async () => {
  server.network.refuse('listJournalChanges');
  await openJournal('From another device');
  await screen.findByText('Saved on this device, not synced');
  await screen.findByText('Not synced yet');
  server.network.mend();
  await press('Try again');
  await screen.findByText('From another device');
});

test('text that the device could not save is not left behind without a question', async () => {
  await openJournal();
  await press('Write your first entry');
  const fullDisk = jest.spyOn(currentAccount().db, 'transact').mockRejectedValue(new Error('full'));
  await type('Entry', 'Worth keeping');
  await screen.findByText('Not saved');
  await press('Back');
  await press('Stay');

  fullDisk.mockRestore();
  await press('Try again');
  await screen.findByText(/^Saved/);
  await press('Back');
  await screen.findByText('Worth keeping');
});
