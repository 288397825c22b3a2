import { screen, waitFor } from '@testing-library/react-native';

import { press, renderApp, server, type } from '../../../test/jest/render-app';

test('a client filters, searches, opens a profile and asks to connect', async () => {
  const alex = server.addTherapist({ display_name: 'Álex Example', specialties: ['Grief'] });
  server.addTherapist({ display_name: 'Robin Sample' });
  await renderApp(server.addClient());
  await screen.findByText('2 verified therapists');

  await press('Specialty');
  await press('Grief', 'checkbox');
  await press('Done');
  await waitFor(() => expect(screen.queryByText('Robin Sample')).toBeNull());
  await type('Search by name', 'robin');
  await screen.findByText('No therapists match these filters');
  await press('Clear filters');

  await press(/Álex Example/);
  await press('Connect');
  await type('Message (optional)', 'Hello');
  await press('Send request');
  expect(await screen.findByRole('button', { name: 'Request pending' })).toBeDisabled();
  expect((await alex.api.listConnections({ query: {} })).items).toMatchObject([
    { request_message: 'Hello' },
  ]);
});

test('a directory that fails to load offers a retry', async () => {
  server.addTherapist();
  server.network.drop('listTherapists', { times: 1 });
  await renderApp(server.addClient());
  await press('Try again');
  expect(await screen.findByText('Sample Therapist')).toBeOnTheScreen();
});
