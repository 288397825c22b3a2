import { act, screen, waitFor } from '@testing-library/react-native';

import { localDay } from '@/lib/dates';
import { currentAccount } from '@/stores/session';

import { openTab, press, renderApp, server, setOnline, type } from '../../../test/jest/render-app';

const daysAgo = (days: number) => localDay(new Date(Date.now() - days * 86_400_000));
const onServer = async ({ api }) => (await api.listMoods({ query: {} })).items;

async function openMood(client = server.addClient()) {
  await renderApp(client);
  await openTab('Mood');
  return client;
}

test('Acceptance check 8: logging twice in a day leaves one entry and one point', async () => {
  const client = await openMood();
  await screen.findByText('Log your first mood to see patterns.');
  await press('Good, 4 of 5', 'radio');
  await screen.findByText('Average 4.0');
  await press('Low, 2 of 5', 'radio');

  await screen.findByRole('img', { name: /1 day logged, average 2.0 out of 5/ });
  await waitFor(async () => expect(await onServer(client)).toMatchObject([{ score: 2 }]));
});

test('tags and a note wait for a face, are kept offline, and are sent later', async () => {
  const client = await openMood();
  await setOnline(false);
  await press('More');
  await press('Lonely', 'checkbox');
  await type('Note', 'A quiet day ');
  await screen.findByText('Choose a face to save this.');
  await press('Okay, 3 of 5', 'radio');
  await screen.findByText('Saved');

  await setOnline(true);
  await waitFor(async () =>
    expect(await onServer(client)).toMatchObject([{ tags: ['Lonely'], note: 'A quiet day' }]),
  );
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('A quiet day ', { trim: false });
});

test('a note past the limit is refused beside its field, and not cut', async () => {
  await openMood();
  await press('Okay, 3 of 5', 'radio');
  await type('Note', 'x'.repeat(281));
  await screen.findByText(/^Use 280 characters or fewer/);
  await screen.findByText(/^Only on this device/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(281));
});

test('the period sets the average, and a past entry can be deleted', async () => {
  const client = server.addClient();
  await client.api.putMood({ params: { day: daysAgo(20) }, body: { score: 1 } });
  await client.api.putMood({ params: { day: daysAgo(3) }, body: { score: 4, tags: ['Proud'] } });
  await openMood(client);
  await screen.findByText('Average 4.0');
  await press('30 days', 'radio');
  await screen.findByText('Average 2.5');

  await press(/Proud/);
  await press('Delete entry');
  await press('Delete');
  await screen.findByText('Average 1.0');
  await waitFor(async () => expect(await onServer(client)).toMatchObject([{ score: 1 }]));
});

test('a save that the device fails is shown, and can be tried again', async () => {
  await openMood();
  await screen.findByText('Log your first mood to see patterns.');
  await act(async () => {});
  jest.spyOn(currentAccount().db, 'transact').mockRejectedValueOnce(new Error('disk full'));
  await press('Good, 4 of 5', 'radio');
  await press('Try again');
  await screen.findByText('Average 4.0');
});
