import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { phone } from '../../../test/jest/phone';
import { openTab, press, renderApp, server, setOnline } from '../../../test/jest/render-app';

const mockFiles = new Map();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {
    exists = mockFiles.size > 0;
    create() {}
    delete = () => mockFiles.clear();
  },
  File: class {
    constructor(_folder, name) {
      this.uri = name;
    }
    write = async (text) => mockFiles.set(this.uri, text);
  },
}));

test('the export holds the latest mood, and deleting the account wipes the phone', async () => {
  const client = server.addClient();
  server.stub('exportMe', async ({ caller }) => ({
    ...{ format: 1, exported_at: caller.created_at, profile: caller, photo: null },
    ...{ reports: [], devices: [], blocks: [], connections: [], messages: [], journal: [] },
    shortlist: [],
    review: null,
    mood: (await client.api.listMoods({ query: {} })).items,
  }));
  await renderApp(client);
  await openTab('Mood');
  await press('Good, 4 of 5', 'radio');
  await press('Settings');
  await press(/^Export my data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = JSON.parse(mockFiles.get(shareAsync.mock.lastCall[0]));
  expect(file).toMatchObject({ profile: { email: client.email }, mood: [{ score: 4 }] });

  await press('Delete account');
  await screen.findByText(/stay with the people you wrote to, under “Deleted user”/);
  await press('Delete my account');
  await screen.findByText(/^Your account was deleted/);
  expect(await (await phone.sql)('select * from mood_days', [])).toEqual([]);
  expect([phone.keychain.size, mockFiles.size, server.state.profiles.size]).toEqual([0, 0, 0]);
});

test('a therapist can read the privacy page, and a deletion that fails says so', async () => {
  await renderApp(server.addTherapist());
  await press('Settings');
  await press('Privacy');
  await screen.findByText(/^Your moods, your journal and your shortlist are shown only to you/);
  await press('Back');
  expect(screen.queryByText('Daily mood reminder')).toBeNull();

  await setOnline(false);
  await press('Delete account');
  await press('Delete my account');
  await screen.findByText(/^We couldn’t reach the server/);
  expect(server.state.profiles.size).toBe(1);
});
