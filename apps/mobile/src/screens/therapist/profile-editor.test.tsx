import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { Platform } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { localDay } from '@/lib/dates';
import { profileDraft } from '@/stores/form-drafts';

import { press, renderApp, server, type } from '../../../test/jest/render-app';

test('a new therapist lands in the editor, and a refused or failed save loses nothing', async () => {
  const therapist = server.addTherapist({ verification: 'pending', title: '' });
  await renderApp(therapist);
  await screen.findByText('To be reviewed, add and save your title.');

  await type('Title', 'x'.repeat(201));
  // Save rides on the keyboard, which first covers the tab bar.
  const [saveBar] = screen
    .UNSAFE_getAllByType(KeyboardStickyView)
    .filter((view) => view.props.offset);
  expect(within(saveBar).getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(saveBar.props.offset).toEqual({ opened: 58 });
  await press('Save');
  expect(await screen.findByText('Use 200 characters or fewer.')).toBeOnTheScreen();

  server.network.drop('updateMe', { times: 1 });
  await type('Title', 'Counsellor');
  await press('Save');
  await press('Try again');
  await screen.findByText(/waiting for review/);
  expect(therapist.profile.therapist.title).toBe('Counsellor');
});

test('unsaved edits stay on the device throughout a change to the saved profile', async () => {
  const therapist = server.addTherapist({ verification: 'pending', accepting: true });
  await renderApp(therapist);
  await type('Bio', 'Not saved yet');

  // The app is closed before its next write reaches the device.
  const write = jest.spyOn(profileDraft, 'write').mockResolvedValue();
  await press(/Accepting new clients/, 'switch');
  await waitFor(() => expect(write).toHaveBeenCalled());
  write.mockRestore();

  await renderApp();
  await screen.findByDisplayValue('Not saved yet');
});

test('choosing a language keeps one that only a newer server knows', async () => {
  const therapist = server.addTherapist({ verification: 'pending', languages: ['Newspeak'] });
  await renderApp(therapist);
  await press(/^Languages/);
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Spanish' })));
  await press('Done');
  expect(screen.getByText('Newspeak, Spanish')).toBeOnTheScreen();
});

test('a therapist picks their first day back with the phone’s calendar, and returns early', async () => {
  const therapist = server.addTherapist({ verification: 'pending' });
  const dialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const day = addDays(new Date(), 12);
  await renderApp(therapist);
  await press(/^Time away/);
  if (Platform.OS === 'android') {
    await press(/^First day back/);
    await act(async () => dialog.mock.lastCall[0].onValueChange({}, day));
  } else fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, day);
  await press('Set date');
  await screen.findByText(/Clients see “Away until/);
  expect(therapist.profile.therapist.away_until).toBe(localDay(day));

  await press('I’m back');
  await screen.findByText('Tell clients when you’ll be back');
  expect(therapist.profile.therapist.away_until).toBeNull();
});
