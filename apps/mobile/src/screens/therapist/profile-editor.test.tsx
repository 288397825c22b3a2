import { screen, within } from '@testing-library/react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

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
