import { screen, waitFor } from '@testing-library/react-native';

import { openTab, press, renderApp, server, type } from '../test/jest/render-app';

const NEW_VALUES = {
  specialties: ['Anxiety', 'Climate worry'],
  format: ['online', 'by_phone'],
  reply_time: 'fortnight',
  pronouns: 'they/them',
};

function changeItems(route: string, change) {
  server.network.rewrite(route, (page) => ({ ...page, extra: 1, items: page.items.map(change) }));
}

test('a client’s app takes a newer server’s fields, values and kinds', async () => {
  const client = server.addClient();
  const therapist = server.addTherapist({ display_name: 'Alex' });
  server.seedMessage(server.addConnection(client, therapist), therapist, 'Hello');
  changeItems('listTherapists', (item) => ({ ...item, ...NEW_VALUES }));
  changeItems('listMessages', (item) => ({ ...item, reactions: [] }));
  changeItems('listContent', (item) => (item.loop ? item : { ...item, kind: 'video' }));
  changeItems('listConnections', (item) => ({ ...item, peer: { ...item.peer, ...NEW_VALUES } }));
  await renderApp(client);

  await screen.findByText('Climate worry');
  await screen.findByText(/Online, by phone/);
  await openTab('Chat');
  await screen.findByText('Hello');
  expect(screen.queryByText(/undefined/)).toBeNull();
  await openTab('Wellbeing');
  await screen.findByText('Sample Rain');
  expect(screen.queryByText('Sample Story')).toBeNull();
});

test('a therapist can save a profile that holds values which the app doesn’t know', async () => {
  const therapist = server.addTherapist();
  for (const route of ['getMe', 'updateMe']) {
    server.network.rewrite(route, (me) => ({
      ...me,
      therapist: { ...me.therapist, ...NEW_VALUES },
    }));
  }
  await renderApp(therapist);
  await openTab('Profile');
  await screen.findByText(/Climate worry/);
  await type('Approach', 'Gentle');
  await press(/^Save/);
  await waitFor(() =>
    expect(server.state.profiles.get(therapist.id).therapist.approach).toBe('Gentle'),
  );
});
