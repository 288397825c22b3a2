import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '@therapist-finder/contract';
import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { openTab, press, renderApp, server, setOnline, type } from '../../../test/jest/render-app';
import { phone as audio } from '../../../test/support/fake-expo-audio';
import { sampleContent } from '../../../test/support/sample-content';

const mockFiles = new Map();
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {
    create() {}
  },
  File: class {
    constructor(_folder, name) {
      this.uri = name;
    }
    write = async (text) => mockFiles.set(this.uri, text);
  },
}));

const linkTo = ({ id }) => `https://clinic.example/app/try/${id}`;

async function openChat(fromTherapist: string[], profile?) {
  const client = server.addClient({ display_name: 'Sam' });
  const therapist = server.addTherapist({ display_name: 'Alex', ...profile });
  const connection = server.addConnection(client, therapist);
  for (const body of fromTherapist) server.seedMessage(connection, therapist, body);
  server.markRead(connection, client);
  await renderApp(client);
  await openTab('Chat');
  return { therapist, connection };
}

it('shares an item with a note, and its card plays without telling the server', async () => {
  const { connection } = await openChat([]);
  await press('Share something to try');
  await press('Sleep sounds', 'radio');
  await press(/Sample Rain/);
  await type('Note (optional)', 'This helped');
  await press('Send');
  await screen.findByLabelText('Sent');
  expect(connection.messages).toMatchObject([
    { body: `This helped\n${linkTo(sampleContent.rain)}` },
  ]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  await waitFor(() => expect(connection.client_read_seq).toBe(1));
  const calls = server.network.calls.length;
  await press(/Sample Rain/);
  await waitFor(() => expect(audio.audible()).toHaveLength(1));
  expect(server.network.calls).toHaveLength(calls);
});

it('says that an item was withdrawn, but first looks whether it is new', async () => {
  server.state.content = [];
  const { connection, therapist } = await openChat([linkTo(sampleContent.story)]);
  await screen.findByText('This is no longer available');
  server.state.content = [sampleContent.surf];
  await act(async () => void server.seedMessage(connection, therapist, linkTo(sampleContent.surf)));
  await screen.findByText('Sample Surf');
});

it('follows each kind of link, opens its own in the app, and copies on a long press', async () => {
  const body = 'example.org/help, help@example.org, +1 202 555 0143, clinic.example.org';
  await openChat([body, 'https://clinic.example/app/settings']);
  jest.mocked(Linking.openURL).mockClear().mockResolvedValue(undefined);
  for (const text of body.split(', ')) await press(text, 'link');
  await act(async () => fireEvent(screen.getByText(body), 'longPress'));
  expect(setStringAsync).toHaveBeenCalledWith(body, {
    ios: { localOnly: true },
    android: { isSensitive: true },
  });
  await screen.findByText('Copied');

  await press('https://clinic.example/app/settings', 'link');
  await screen.findByText('Sign out');
  expect(jest.mocked(Linking.openURL).mock.calls.flat()).toEqual([
    'https://example.org/help',
    'mailto:help@example.org',
    'tel:+12025550143',
    'https://clinic.example.org',
  ]);
});

it('searches what the device has while offline, and everything once back online', async () => {
  await openChat(['Try the café walk', ...Array(60).fill('Filler'), 'Which CAFE?']);
  await screen.findByText('Which CAFE?');
  await setOnline(false);
  await press('More options');
  await press('Search this conversation');
  await type('Search messages', 'cafe');
  await screen.findByText('1 message found');
  await screen.findByText(/older messages aren’t on this device yet/);

  await setOnline(true);
  await screen.findByText('2 messages found');
  await press(/Try the café walk/);
  await screen.findByText(/start of your conversation/);
  expect(screen.queryByText('Which CAFE?')).toBeNull();
});

it('saves the whole conversation through the share sheet', async () => {
  await openChat(['The first', ...Array(60).fill('Filler')]);
  await press('More options');
  await press('Save this conversation');
  await press('Save as a text file');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [name, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  expect(`${name} ${mimeType}`).toMatch(/^conversation-\d{4}-\d\d-\d\d\.txt text\/plain$/);
  expect(mockFiles.get(name)).toMatch(
    /^Conversation between Sam and Alex[^]*, Alex\n {4}The first/,
  );
});

it('shows one notice under the safety line, and being offline comes first', async () => {
  await openChat([], { away_note: 'Back on Monday' });
  await type('Message', 'Hello');
  await press('Send');
  await screen.findByLabelText('Sent');
  const shown = () =>
    [/not for emergencies/, /^Offline/, /Back on Monday/, /Get an alert/].map(
      (text) => screen.queryByText(text) !== null,
    );
  expect(shown()).toEqual([true, false, true, false]);
  await setOnline(false);
  expect(shown()).toEqual([true, true, false, false]);
});

it('marks a message that the server lost in a restore, and still finds it', async () => {
  const { connection } = await openChat(['In the backup', 'After the backup']);
  await screen.findByText('After the backup');
  await setOnline(false);
  connection.messages.length = connection.client_read_seq = 1;
  server.state.epoch = 'restored';
  await setOnline(true);
  await screen.findByText(/The server was restored from a backup/);
  expect(screen.getAllByText(/Only on this device/)).toHaveLength(1);
  expect(screen.getByText('After the backup')).toBeOnTheScreen();

  await press('More options');
  await press('Search this conversation');
  await type('Search messages', 'backup');
  await screen.findByText('2 messages found');
});

it('says that the daily quota refused a message, and sends it on a later try', async () => {
  await openChat([]);
  const refusal = new Refusal('rate_limited', 'Too many messages today.', { retry_after: 3600 });
  server.network.refuse('message:send', { refusal, times: 1 });
  await type('Message', 'One more');
  await press('Send');
  await screen.findByText('Not sent. Too many messages today.');
  await press('Try again');
  await screen.findByLabelText('Sent');
});
