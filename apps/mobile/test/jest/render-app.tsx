import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { deviceConditions } from '@/lib/conditions/device-conditions';
import { serverReads } from '@/stores/server-reads';
import { useSession } from '@/stores/session';
import { signIn, signOut, startApp } from '@/stores/session-lifecycle';

import { resetBackend } from '../fakes/backend';
import { notifications } from './fake-notifications';
import { phone, removeApp } from './phone';

/** This test's empty server: seed it, and work its switches. */
export let server: ReturnType<typeof resetBackend>;

// The cache's own clean-up timers would outlive the tests.
for (const kind of ['queries', 'mutations'])
  serverReads.getDefaultOptions()[kind].gcTime = Infinity;

beforeEach(() => {
  server = resetBackend();
  removeApp();
  phone.keychain.clear();
  notifications.reset();
  deviceConditions.setState({ online: true, foreground: true });
});

afterEach(async () => {
  server.network.mend();
  if (useSession.getState().status === 'signed-in') await act(signOut);
});

/** Launches the whole app, signed in as `person` if given. Call it again to play a restart. */
export async function renderApp(person?) {
  if (!screen.isDetached) screen.unmount();
  void startApp();
  render(<App />);
  await waitFor(() => expect(useSession.getState().status).not.toBe('starting'));
  if (person) await act(() => signIn(structuredClone(person.session)));
}

/** Presses a control once it is there. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function openTab(name: string) {
  const tab = await screen.findByLabelText(new RegExp(`^${name}(, \\d+ new)?$`));
  await act(async () => fireEvent.press(tab));
}

export async function setOnline(online: boolean) {
  await act(async () => {
    server.network.setOnline(online);
    deviceConditions.setState({ online });
  });
}
