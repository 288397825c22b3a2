import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '@therapist-finder/contract';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo, Linking } from 'react-native';

import { deviceConditions } from '@/lib/conditions/device-conditions';
import { hasUnsentWork } from '@/stores/session-lifecycle';
import { playback } from '@/stores/playback';

import { notifications } from '../../../test/jest/fake-notifications';
import { openTab, press, renderApp, server, setOnline, type } from '../../../test/jest/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function pair(options?) {
  const client = server.addClient({ display_name: 'Sam' });
  const therapist = server.addTherapist({ display_name: 'Alex', reply_time: 'day' });
  const connection = server.addConnection(client, therapist, options);
  const say = (sender, body) => act(async () => void server.seedMessage(connection, sender, body));
  return { client, therapist, connection, say, alert: `chat:${connection.id}` };
}

async function openChat(options?) {
  const scene = pair(options);
  await renderApp(scene.client);
  await openTab('Chat');
  return scene;
}

async function send(text: string) {
  await type('Message', text);
  await press('Send');
}

const setForeground = (foreground) => act(async () => deviceConditions.setState({ foreground }));

describe('the thread', () => {
  it('queues offline through a restart, then shows sent and read ticks', async () => {
    const { connection, therapist } = await openChat();
    await screen.findByText('Usually replies within a day');
    await setOnline(false);
    await send('Hello');
    await screen.findByText('Sending…');
    expect(await hasUnsentWork()).toBe(true);

    await renderApp();
    await openTab('Chat');
    await screen.findByText('Sending…');
    await setOnline(true);
    await screen.findByLabelText('Sent');
    await act(async () => void server.markRead(connection, therapist));
    await screen.findByLabelText('Read');
    expect(connection.messages.map(({ body }) => body)).toEqual(['Hello']);
  });

  it('announces a message, follows its link, and reads it only in the foreground', async () => {
    const { connection, therapist, say } = await openChat();
    await screen.findByText(/start of your conversation/);
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await say(therapist, 'Try https://example.org/sleep');
    fireEvent.press(await screen.findByRole('link'));
    expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/sleep');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'New message: Try https://example.org/sleep',
      { queue: true },
    );
    await waitFor(() => expect(connection.client_read_seq).toBe(1));

    await setForeground(false);
    await say(therapist, 'Sleep well');
    await screen.findByLabelText('Chat, 1 new');
    expect(connection.client_read_seq).toBe(1);
    await setForeground(true);
    await screen.findByText('New messages');
    await waitFor(() => expect(connection.client_read_seq).toBe(2));
  });

  it('offers a retry after three failures', async () => {
    await openChat();
    server.network.refuse('message:send', { times: 3 });
    await send('Unlucky');
    await press(/Not sent – tap to retry/);
    await screen.findByLabelText('Sent');
  });

  it('says why a message was refused, and lets it be copied and discarded', async () => {
    await openChat();
    server.network.refuse('message:send', { refusal: new Refusal('not_active', 'It has ended.') });
    await send('Too late');
    await screen.findByText('Not sent. It has ended.');
    await press('Copy');
    expect(setStringAsync).toHaveBeenCalledWith('Too late', expect.anything());
    await press('Discard');
    await press('Discard message');
    await waitFor(() => expect(screen.queryByText('Too late')).toBeNull());
  });

  it('counts near the limit, and keeps text that is past it', async () => {
    await openChat();
    await type('Message', 'a'.repeat(4001));
    await screen.findByText('4,001 / 4,000');
    await screen.findByText('Use 4,000 characters or fewer.');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('returns to Welcome when the socket is refused with a 401', async () => {
    const { client } = await openChat();
    await screen.findByText(/start of your conversation/);
    await act(async () => server.expireTokens(client));
    await screen.findByText(/You were signed out/);
  });
});

describe('a therapist', () => {
  it('accepts a request after a failure, keeps its message in view, and ends the connection', async () => {
    const { therapist, connection } = pair({ status: 'pending', request_message: 'I can’t sleep' });
    await renderApp(therapist);
    await screen.findByLabelText('Requests, 1 new');
    server.network.refuse('changeConnection', { times: 1 });
    await press('Accept');
    await press('Try again');
    await press('Open chat');
    await screen.findByText('Their request');

    await press('More options');
    await press('End connection');
    await press('End connection');
    await screen.findByText(/You ended your connection with Sam/);
    expect(screen.getByLabelText('Message')).toBeDisabled();
    expect(connection.status).toBe('ended');
  });

  it('is not told that there are no requests when they failed to load', async () => {
    const mend = server.network.refuse('listConnections');
    await renderApp(server.addTherapist());
    await screen.findByText('That didn’t load');
    expect(screen.queryByText('No requests waiting')).toBeNull();
    mend();
    await screen.findByText('No requests waiting');
  });
});

describe('alerts', () => {
  it('are asked for once they matter, hold nothing private, and open their thread', async () => {
    const { client, therapist, say, alert } = pair();
    await renderApp(therapist);
    await screen.findByText('Get an alert when someone writes?');
    expect(notifications.timesAsked).toBe(0);
    await press('Turn on');

    await say(client, 'A private thought');
    await waitFor(() => expect(notifications.requests.get(alert)?.content.sound).toBe(true));
    expect(JSON.stringify(notifications.requests.get(alert))).not.toMatch(/Sam|private/);
    await act(async () => notifications.tap(alert));
    await screen.findByText('A private thought');
    await waitFor(() => expect(notifications.requests.size).toBe(0));

    await say(client, 'On screen');
    await screen.findByText('On screen');
    expect(notifications.requests.size).toBe(0);
  });

  it('are silent while sleep audio plays', async () => {
    notifications.permission = 'granted';
    const { therapist, say, alert } = await openChat();
    await screen.findByText(/start of your conversation/);
    await openTab('Find');
    await act(async () => playback.state.setState({ playing: true }));
    await say(therapist, 'Good night');
    await waitFor(() =>
      expect(notifications.requests.get(alert)).toMatchObject({
        content: { sound: false, interruptionLevel: 'passive' },
        trigger: { channelId: 'messages-silent' },
      }),
    );
  });

  it('are skipped when permission is denied, and Settings says how to allow them', async () => {
    notifications.permission = 'denied';
    const { client, therapist, say } = await openChat();
    await screen.findByText(/start of your conversation/);
    await openTab('Find');
    await say(therapist, 'Hello');
    await screen.findByLabelText('Chat, 1 new');
    expect(notifications.requests.size).toBe(0);

    await press('Settings');
    await press(/Message alerts/, 'switch');
    await screen.findByText(/system settings/);
    expect(screen.getByRole('switch', { name: /Message alerts/ })).not.toBeChecked();
    await press(/Email me/, 'switch');
    await waitFor(() => expect(server.state.profiles.get(client.id).email_alerts).toBe(false));
  });
});
