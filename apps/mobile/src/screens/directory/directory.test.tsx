import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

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
  await type('Search by name or topic', 'robin');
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

test('a client says where they are, takes a suggestion, pulls to refresh and saves a therapist', async () => {
  server.addTherapist({ display_name: 'Ada Ontario' });
  server.addTherapist({ display_name: 'Bea Texas', licensed_in: ['US-TX'] });
  const saved = jest.fn();
  server.stub('saveTherapist', saved);
  await renderApp(server.addClient());
  await press('Choose your state');
  await type('Search countries and states', 'tex');
  await press('Texas', 'radio');
  await screen.findByText('1 verified therapist');

  await type('Search by name or topic', 'insomnia');
  await press('Helps with Sleep');
  await screen.findByText('1 verified therapist');
  const cal = server.addTherapist({ display_name: 'Cal Anywhere', licensed_in: ['US'] });
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  await press(/Cal Anywhere/);
  await press('Save to shortlist');
  await screen.findByRole('button', { name: 'Remove from shortlist' });
  await waitFor(() => expect(saved.mock.lastCall[0].params).toEqual({ id: cal.id }));
});
