import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTab, press, renderApp, server, type } from '../../../test/jest/render-app';

it('takes a therapist from the longest wait to the next, by waving off and answering', async () => {
  const therapist = server.addTherapist();
  for (const display_name of ['Sam', 'Jo']) {
    const client = server.addClient({ display_name });
    server.seedMessage(server.addConnection(client, therapist), client, `From ${display_name}`);
    await new Promise((nextMillisecond) => setTimeout(nextMillisecond, 2));
  }
  await renderApp(therapist);
  await openTab('Clients');
  await screen.findByText('Needs reply · 2');

  await press(/^Sam, 1 unread, Waiting/);
  await press('No reply needed');
  await press('Next client');
  await screen.findByRole('heading', { name: 'Jo' });
  await type('Message', 'Hello');
  await press('Send');
  await waitFor(() => expect(screen.queryByText('No reply needed')).toBeNull());
  await press('Back');
  await screen.findByText('Up to date · 2');
});

it('sends a decline’s reason, and shows it to the client with another therapist', async () => {
  const [client, therapist] = [server.addClient(), server.addTherapist()];
  server.addTherapist({ display_name: 'Robin' });
  const connection = server.addConnection(client, therapist, { status: 'pending' });
  await renderApp(therapist);
  await press('Decline');
  await press('No room', 'checkbox');
  await type('Referral (optional)', 'The clinic next door');
  await press('Decline request');
  await waitFor(() => expect(connection.status).toBe('declined'));
  await press('Closed requests');
  await screen.findByText('Your referral');

  await renderApp(client);
  await openTab('Chat');
  await screen.findByText(/I don’t have room for a new client/);
  await screen.findByText('The clinic next door');
  await screen.findByText('Robin');
});

it('says that a request was accepted, when the cancel comes too late', async () => {
  const [client, therapist] = [server.addClient(), server.addTherapist()];
  const connection = server.addConnection(client, therapist, { status: 'pending' });
  await renderApp(client);
  await openTab('Chat');
  await press('Cancel request');
  connection.status = 'active';
  const inSheet = screen.getAllByRole('button', { name: 'Cancel request' }).at(-1);
  await act(async () => fireEvent.press(inSheet));
  await screen.findByText('Your request was accepted');
  expect(connection.status).toBe('active');
});
