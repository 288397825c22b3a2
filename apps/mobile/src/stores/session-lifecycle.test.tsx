import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { revokeToken } from '@/lib/account/revoke-token';

import { phone, removeApp } from '../../test/jest/phone';
import { renderApp, server, setOnline } from '../../test/jest/render-app';
import { forgetDeletedAccount, signOut } from './session-lifecycle';

const isLive = (person) => server.state.tokens.has(person.session.token);
const expectFinished = (person) =>
  waitFor(() => {
    expect(isLive(person)).toBe(false);
    expect(phone.preferences.has('unfinished-sign-outs')).toBe(false);
  });

async function signedIn() {
  const client = server.addClient();
  await renderApp(client);
  return client;
}

test('an offline sign-out keeps no token, and ends it when the network returns', async () => {
  const client = await signedIn();
  await setOnline(false);
  await act(signOut);
  expect(isLive(client)).toBe(true);
  expect(JSON.stringify([...phone.keychain, ...phone.preferences])).not.toContain(
    client.session.token,
  );

  await renderApp();
  await screen.findByText('Email me a code');
  await setOnline(true);
  await expectFinished(client);
});

test('it is finished at the next start, and spares whoever has signed in since', async () => {
  const first = await signedIn();
  await setOnline(false);
  await act(signOut);
  const second = await signedIn();

  server.network.mend();
  await renderApp();
  await expectFinished(first);
  expect(isLive(second)).toBe(true);
});

test.each(['drop', 'dropReply', 'refuse'])('a sign-out is repeated after a %s', async (fault) => {
  const client = await signedIn();
  server.network[fault]('finishSignOut', { times: 1 });
  await act(signOut);
  await expectFinished(client);
});

test('a sign-out that was cut short before the erasing does not reopen the account', async () => {
  const client = await signedIn();
  await new Promise((killed) => revokeToken(client.session.token, () => new Promise(killed)));

  await renderApp();
  await screen.findByText('Email me a code');
  expect(await (await phone.sql)('select * from stored_values', [])).toEqual([]);
  await expectFinished(client);
});

test('an erasing that failed is done at the next start, though the server has been told', async () => {
  const client = await signedIn();
  const sql = await phone.sql;
  await sql('pragma query_only = on', []);
  await act(signOut);
  await waitFor(() => expect(isLive(client)).toBe(false));
  await sql('pragma query_only = off', []);

  await renderApp();
  await screen.findByText('Email me a code');
  expect(await sql('select * from stored_values', [])).toEqual([]);
  await expectFinished(client);
});

test('the token of a removed install is ended on the server', async () => {
  const client = await signedIn();
  removeApp();
  await renderApp();
  await expectFinished(client);
});

test.each([
  ['signing out', signOut],
  ['deleting the account', forgetDeletedAccount],
])('%s empties the image cache, as does the next start', async (_name, leave) => {
  await signedIn();
  const clear = jest.spyOn(Image, 'clearDiskCache').mockClear();
  await renderApp();
  expect(clear).not.toHaveBeenCalled();
  await act(leave);
  expect(clear).toHaveBeenCalledTimes(1);
  await renderApp();
  expect(clear).toHaveBeenCalledTimes(2);
});
