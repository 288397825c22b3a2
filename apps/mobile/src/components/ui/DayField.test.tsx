import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { localDay } from '@/lib/dates';

import { DayField } from './DayField';

const DAYS = { value: '2030-01-15', min: '2030-01-10', max: '2030-07-20' };

/** Its icon's font loads after the first render. */
async function renderField() {
  render(<DayField label="Day" {...DAYS} onChange={() => {}} />);
  await act(async () => {});
}

afterEach(() => jest.restoreAllMocks());

// As on Hermes, only Intl learns of the new zone.
test.each([
  ['Pacific/Kiritimati', 1],
  ['Pacific/Auckland', 2],
  ['Pacific/Pago_Pago', 3],
])('after a flight to %s, the calendar is given the same days', async (timeZone, hoursLater) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ timeZone });
  const now = Date.now();
  jest.spyOn(Date, 'now').mockReturnValue(now + hoursLater * 3_600_000);
  const dialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  await renderField();
  if (Platform.OS === 'android') fireEvent.press(screen.getByRole('button', { name: /^Day/ }));

  const picker = dialog.mock.lastCall?.[0] ?? screen.UNSAFE_getByType(DateTimePicker).props;
  const shown = [picker.value, picker.minimumDate, picker.maximumDate].map(localDay);
  expect(shown).toEqual(Object.values(DAYS));
});

test('Android’s dialog closes with the field', async () => {
  const dismiss = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  await renderField();
  screen.unmount();
  expect(dismiss.mock.calls).toEqual(Platform.OS === 'android' ? [['date']] : []);
});
