import { screen } from '@testing-library/react-native';
import { Refusal } from '@therapist-finder/contract';
import { Platform } from 'react-native';

import { MEDICAL_NOTICE } from '@/constants/wording';

import { phone, removeApp } from '../../../test/jest/phone';
import { press, renderApp, server, setOnline, type } from '../../../test/jest/render-app';

const FIND_IS_OPEN = 'Search by name or topic';

async function enterCodeFor(email: string) {
  await type('Email', email);
  await press('Email me a code');
  await screen.findByText('Check your email');
  await type('Code', ` ${server.lastCode().replace(/^.../, '$& ')} `);
}

async function leaveARequestUnsent() {
  await press(/Sample Therapist/);
  await press('Connect');
  await type('Message (optional)', 'Only on this phone');
  await press('Close');
}

test('a new client signs up with a pasted code, and is still signed in offline after a restart', async () => {
  await renderApp();
  expect(screen.getByText(MEDICAL_NOTICE)).toBeOnTheScreen();
  await enterCodeFor(' Sam@Example.org ');

  await press('Create account');
  expect(await screen.findByText('Choose one of the two.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  await press(/looking for support/, 'radio');
  await type('Your name', 'Sam');
  await press('Create account');
  await screen.findByLabelText(FIND_IS_OPEN);

  await setOnline(false);
  await renderApp();
  await press('Settings');
  expect(await screen.findByText('sam@example.org')).toBeOnTheScreen();
});

test('a bad address, a failed call and a wrong code each say so, and keep what was typed', async () => {
  await renderApp();
  await type('Email', 'sam.example.org');
  await press('Email me a code');
  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();

  server.network.drop('requestCode', { times: 1 });
  await type('Email', 'sam@example.org');
  await press('Email me a code');
  await press('Try again');
  await screen.findByText('Check your email');

  const wrong = server.lastCode() === '000000' ? '111111' : '000000';
  await type('Code', wrong);
  expect(await screen.findByRole('alert')).toHaveTextContent(/code/i);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue(wrong);
});

test('the code screen outlives a restart for as long as its code does', async () => {
  await renderApp();
  await type('Email', 'sam@example.org');
  await press('Email me a code');
  await screen.findByText('Check your email');
  await renderApp();
  await screen.findByText('sam@example.org');

  const now = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() + 10 * 60_000);
  await renderApp();
  clock.mockRestore();
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('');
});

test('a phone names itself, and erases its data once another device has signed it out', async () => {
  server.addTherapist();
  const client = server.addClient();
  const signIn = jest.fn(() => client.session);
  server.stub('signIn', signIn);
  await renderApp();
  await enterCodeFor(client.email);
  await leaveARequestUnsent();
  expect(signIn.mock.lastCall[0].body.device_label).toMatch(
    Platform.OS === 'ios' ? /^iPhone$/ : /^Android /,
  );

  server.stub('getMe', () => {
    throw new Refusal('unauthorized', 'Signed out.', { erase: true });
  });
  await renderApp();
  await screen.findByText(/^This device was signed out from another one/);
  expect(await (await phone.sql)('select * from stored_values', [])).toEqual([]);
});

test('a 401 returns to Welcome, and unsent writing waits for the same account', async () => {
  server.addTherapist();
  const client = server.addClient();
  await renderApp(client);
  await leaveARequestUnsent();

  server.expireTokens(client);
  await renderApp();
  await screen.findByText(/^You were signed out/);
  expect(phone.keychain.size).toBe(0);

  await enterCodeFor(client.email);
  await press(/Sample Therapist/);
  await press('Connect');
  expect(await screen.findByDisplayValue('Only on this phone')).toBeOnTheScreen();
});

test('another account is asked before that writing is erased, and never sees it', async () => {
  server.addTherapist();
  const [first, second] = [server.addClient(), server.addClient()];
  await renderApp(first);
  await leaveARequestUnsent();
  server.expireTokens(first);
  await renderApp();

  await enterCodeFor(second.email);
  await press('Erase it and sign in');
  await press(/Sample Therapist/);
  await press('Connect');
  expect(await screen.findByLabelText('Message (optional)')).toHaveDisplayValue('');
});

test('a new account at the same address takes over that writing, but only after a restore', async () => {
  server.addTherapist();
  const { email, ...first } = server.addClient();
  await renderApp(first);
  await leaveARequestUnsent();
  server.expireTokens(first);
  server.state.profiles.delete(first.id);
  server.addClient({ email });

  await renderApp();
  await enterCodeFor(email);
  await screen.findByText('Erase it and sign in');

  server.state.epoch = 'restored';
  await renderApp();
  await enterCodeFor(email);
  await press(/Sample Therapist/);
  await press('Connect');
  expect(await screen.findByDisplayValue('Only on this phone')).toBeOnTheScreen();
});

test('signing out warns of unsent writing, revokes the token and empties the device', async () => {
  server.addTherapist();
  const client = server.addClient();
  await renderApp(client);
  await leaveARequestUnsent();
  await press('Back');
  await press('Settings');
  await press('Sign out');
  await press('Erase it and sign out');

  await screen.findByText('Email me a code');
  await expect(client.api.getMe()).rejects.toMatchObject({ status: 401 });
  expect(await (await phone.sql)('select * from stored_values', [])).toEqual([]);
});

test('a token that the keychain kept from a removed install signs nobody in', async () => {
  await renderApp(server.addClient());
  removeApp();
  await renderApp();

  expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(0);
});
