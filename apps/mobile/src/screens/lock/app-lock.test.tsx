import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Biometrics from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { AccessibilityInfo, AppState, BackHandler, Linking, Modal, Platform } from 'react-native';

import { changeLock, setPin, type AppLock } from '@/stores/app-lock';
import { signOut } from '@/stores/session-lifecycle';

import { notifications } from '../../../test/jest/fake-notifications';
import { emit, moveThrough } from '../../../test/jest/native-events';
import { openTab, press, renderApp, server, type } from '../../../test/jest/render-app';
import { phone } from '../../../test/support/fake-expo-audio';
import { sampleContent } from '../../../test/support/sample-content';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  isEnrolledAsync: async () => true,
  supportedAuthenticationTypesAsync: async () => [2],
  authenticateAsync: jest.fn(),
}));

const PIN = '2255';
const SECRET = 'A private thought';
const isIos = Platform.OS === 'ios';

const leaveAndReturn = () => moveThrough('inactive', 'background', 'active');
const expectLocked = () => screen.findByRole('heading', { name: 'Locked' });
const lockTitle = () => screen.queryByRole('heading', { name: 'Locked' });

async function enter(pin: string) {
  for (const digit of pin) await press(digit);
}

async function openWithLock(person, settings: Partial<AppLock> = {}) {
  await renderApp(person);
  await act(() => setPin(PIN).then(() => changeLock({ afterMs: 0, ...settings })));
}

function pair() {
  const [client, therapist] = [server.addClient(), server.addTherapist()];
  const connection = server.addConnection(client, therapist);
  const say = () => act(async () => server.seedMessage(connection, therapist, SECRET));
  const unread = async () =>
    (await client.api.getConnection({ params: { id: connection.id } })).unread_count;
  return { client, connection, say, unread };
}

beforeEach(() => {
  AppState.currentState = 'active';
  phone.reset({ os: Platform.OS });
  for (const mock of [...Object.values(ScreenCapture), Biometrics.authenticateAsync]) {
    mock.mockClear?.();
  }
});
afterEach(() => jest.restoreAllMocks());

test('the app is hidden in the app switcher for as long as it has a lock', async () => {
  const [hide, show] = isIos
    ? [
        ScreenCapture.enableAppSwitcherProtectionAsync,
        ScreenCapture.disableAppSwitcherProtectionAsync,
      ]
    : [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync];
  await renderApp(server.addClient());
  await press('Settings');
  await press(/^App lock/);
  expect(hide).not.toHaveBeenCalled();
  await enter(PIN + PIN);
  await screen.findByText('App lock is on');
  expect(hide).toHaveBeenCalledTimes(1);
  expect(show).not.toHaveBeenCalled();

  await press('Turn off the lock');
  await waitFor(() => expect(show).toHaveBeenCalledTimes(1));
});

test('under the lock a message is not shown, spoken or read, even from its alert', async () => {
  notifications.permission = 'granted';
  const { client, connection, say, unread } = pair();
  await openWithLock(client);
  await openTab('Chat');
  await screen.findByText(/start of your conversation/);
  await leaveAndReturn();
  await expectLocked();

  const spoken = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  await say();
  await waitFor(() => expect(notifications.requests.size).toBe(1));
  await act(async () => notifications.tap(`chat:${connection.id}`));
  const bubble = await screen.findByText(SECRET, { includeHiddenElements: true });
  expect(bubble).not.toBeVisible();
  expect(screen.queryByText(SECRET)).toBeNull();
  expect(spoken).not.toHaveBeenCalled();
  expect(await unread()).toBe(1);

  await enter(PIN);
  expect(await screen.findByText(SECRET)).toBeVisible();
  await waitFor(async () => expect(await unread()).toBe(0));
});

test('an alert that starts the app opens its thread only after the PIN', async () => {
  const { client, connection, say, unread } = pair();
  await openWithLock(client);
  await say();
  screen.unmount();
  const identifier = `chat:${connection.id}`;
  notifications.lastResponse = { notification: { request: { identifier } } };

  await renderApp();
  await expectLocked();
  expect(screen.queryByText(SECRET, { includeHiddenElements: true })).toBeNull();
  expect(await unread()).toBe(1);
  await enter(PIN);
  await screen.findByText(/start of your conversation/);
});

test.each([
  ['at start', () => renderApp()],
  ['after time away', leaveAndReturn],
])('a link waits for the PIN when locked %s', async (_when, lock) => {
  await openWithLock(server.addClient());
  await lock();
  await expectLocked();
  await emit(Linking, 'url', { url: 'therapist-finder://app/privacy' });
  expect(screen.queryByText('What is kept', { includeHiddenElements: true })).toBeNull();

  await enter(PIN);
  await screen.findByText('What is kept');
});

test('a sheet leaves with the lock, and Back does nothing to what is under it', async () => {
  await openWithLock(server.addClient());
  await press('Settings');
  await press(/^Edit profile/);
  await type('Your name', 'Half a na');
  await moveThrough('background');
  expect(screen.getByLabelText('Your name')).not.toBeVisible();

  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  await moveThrough('active');
  await expectLocked();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  // Android asks the newest listener first, and stops at one that returns true.
  const handled = listen.mock.lastCall?.[1]();
  expect([handled, exit.mock.calls.length]).toEqual(isIos ? [undefined, 0] : [true, 1]);

  await enter(PIN);
  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Half a na');
});

test('a system prompt or a short absence does not lock it, and a clock set back does', async () => {
  await openWithLock(server.addClient());
  await moveThrough('inactive', 'active');
  expect(lockTitle()).toBeNull();

  await act(() => changeLock({ afterMs: 15 * 60_000 }));
  await leaveAndReturn();
  expect(lockTitle()).toBeNull();

  await moveThrough('background');
  const now = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => now() - 3_600_000);
  await moveThrough('active');
  await expectLocked();
});

test('biometrics are a shortcut only once chosen, and never fall back to the passcode', async () => {
  const ask = jest.mocked(Biometrics.authenticateAsync).mockResolvedValue({ success: false });
  const name = isIos ? 'Face ID' : 'fingerprint or face';
  await openWithLock(server.addClient());
  await leaveAndReturn();
  await enter(PIN);
  await press('Settings');
  await press(/^App lock/);
  await enter(PIN);
  await press(new RegExp(`^Unlock with ${name}`), 'switch');
  await screen.findByRole('switch', { name: /^Unlock with/, checked: true });
  expect(ask).not.toHaveBeenCalled();

  await leaveAndReturn();
  await waitFor(() => expect(ask).toHaveBeenCalledTimes(1));
  expect(ask).toHaveBeenCalledWith(expect.objectContaining({ disableDeviceFallback: true }));
  await expectLocked();

  // Android's prompt can answer while the app is still behind it.
  await moveThrough(isIos ? 'inactive' : 'background');
  ask.mockResolvedValue({ success: true });
  await press(`Use ${name}`);
  await waitFor(() => expect(lockTitle()).toBeNull());
  await moveThrough('active');
  expect(lockTitle()).toBeNull();
  expect(screen.getByText('Signed-in devices')).toBeVisible();
  expect(screen.queryByText('Turn off the lock')).toBeNull();
});

test('ten wrong guesses outlast a restart, and only an emailed code ends them', async () => {
  const client = server.addClient();
  await openWithLock(client, { wrongGuesses: { count: 9, lastAt: 0 } });
  await renderApp();
  await enter('0000');
  await screen.findByText(/^Too many wrong PINs\. Choose/);
  await renderApp();
  expect(await screen.findByRole('button', { name: '2' })).toBeDisabled();

  const confirm = jest.fn();
  server.stub('confirmCode', confirm);
  await press('Forgot your PIN?');
  await press('Email me a code');
  await screen.findByLabelText('Code');
  await type('Code', server.lastCode(client.email));
  await enter('13791379');
  await screen.findByLabelText('Search by name or topic');
  expect(confirm.mock.lastCall[0].body.code).toBe(server.lastCode(client.email));
});

test('audio goes on under the lock, unnamed, and can be paused', async () => {
  await openWithLock(server.addClient());
  await openTab('Wellbeing');
  await press(new RegExp(`^${sampleContent.story.title}`));
  await waitFor(() => expect(phone.audible()).toHaveLength(1));
  await leaveAndReturn();
  await expectLocked();
  expect(phone.audible()).toHaveLength(1);
  expect(screen.queryByText(sampleContent.story.title)).toBeNull();

  await press('Pause audio');
  expect(phone.audible()).toHaveLength(0);
});

test('signing out takes the lock with it', async () => {
  await openWithLock(server.addClient());
  await act(signOut);
  await renderApp(server.addClient());
  await renderApp();
  await screen.findByLabelText('Search by name or topic');
});

test('Android’s time dialog does not stay above the lock', async () => {
  const dismiss = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  const client = server.addClient();
  await client.api.updateMe({ body: { reminder_time: '20:00' } });
  notifications.permission = 'granted';
  await openWithLock(client);
  await press('Settings');
  await screen.findByRole('button', { name: /^Time/ });
  dismiss.mockClear();
  await leaveAndReturn();
  await expectLocked();
  expect(dismiss.mock.calls).toEqual(isIos ? [] : [['time']]);
});
