import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceConditions } from '@/lib/conditions/device-conditions';

import { notifications } from '../../../test/jest/fake-notifications';
import { press, renderApp, server, setOnline } from '../../../test/jest/render-app';

const SWITCH = 'Daily mood reminder';
const EXPLANATION = /^Notifications are off for this app, so it can’t remind you/;

const isOn = (checked: boolean) => screen.findByRole('switch', { name: SWITCH, checked });
const savedTime = async ({ api }) => (await api.getMe()).reminder_time;
const scheduled = (triggers: object[]) =>
  waitFor(() =>
    expect([...notifications.requests.values()].map(({ trigger }) => trigger)).toMatchObject(
      triggers,
    ),
  );

async function openSettings(reminder_time?: string) {
  const client = server.addClient();
  if (reminder_time) await client.api.updateMe({ body: { reminder_time } });
  await renderApp(client);
  await press('Settings');
  return client;
}

async function pickTime(date: Date) {
  const dialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  await press(/^Time/);
  if (Platform.OS === 'android')
    return act(async () => dialog.mock.lastCall[0].onValueChange({}, date));
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  await press('Set time');
}

test.each(['denied', 'undetermined'])(
  'Acceptance check 11: with permission refused (%s before), the reminder explains and stays off',
  async (permission) => {
    Object.assign(notifications, { permission, answer: 'denied' });
    const client = await openSettings();
    expect(screen.queryByText(EXPLANATION)).toBeNull();
    await press(SWITCH, 'switch');

    await screen.findByText(EXPLANATION);
    await isOn(false);
    await scheduled([]);
    expect(await savedTime(client)).toBeNull();
  },
);

test('the reminder is scheduled, moved and turned off, and saved with the account', async () => {
  const client = await openSettings();
  await press(SWITCH, 'switch');
  await scheduled([{ type: 'daily', hour: 20, minute: 0 }]);

  await pickTime(new Date('2030-01-15T07:05:00Z'));
  await scheduled([{ hour: 7, minute: 5 }]);
  await waitFor(async () => expect(await savedTime(client)).toBe('07:05'));

  await press(SWITCH, 'switch');
  await scheduled([]);
  await waitFor(async () => expect(await savedTime(client)).toBeNull());
});

test('the reminder is turned off while offline, and the account hears of it later', async () => {
  const client = await openSettings('21:30');
  await scheduled([{ hour: 21, minute: 30 }]);
  await setOnline(false);
  await press(SWITCH, 'switch');
  await isOn(false);
  await scheduled([]);

  await setOnline(true);
  await waitFor(async () => expect(await savedTime(client)).toBeNull());
  await scheduled([]);
});

test('a saved reminder is restored at sign-in, opens Mood, and goes at sign-out', async () => {
  await openSettings('21:30');
  await scheduled([{ hour: 21, minute: 30 }]);
  await isOn(true);

  await act(async () => notifications.tap([...notifications.requests.keys()][0]));
  await screen.findByText('How was today?');

  await press('Settings');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)),
  );
  await scheduled([]);
});

test('permission withdrawn later turns the reminder off, with the explanation', async () => {
  await openSettings('21:30');
  await isOn(true);
  await act(async () => deviceConditions.setState({ foreground: false }));
  notifications.permission = 'denied';
  await act(async () => deviceConditions.setState({ foreground: true }));

  await isOn(false);
  await screen.findByText(EXPLANATION);
  await scheduled([]);
});
