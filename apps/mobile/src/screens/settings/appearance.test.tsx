import { act, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { signOut } from '@/stores/session-lifecycle';

import { moveThrough } from '../../../test/jest/native-events';
import { keyValueStore, phone } from '../../../test/jest/phone';
import { openTab, press, renderApp, server } from '../../../test/jest/render-app';

afterEach(() => jest.restoreAllMocks());

test('a chosen theme reaches the app and the system’s own parts, and outlasts signing out', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp(server.addClient());
  await press('Settings');
  await press('Dark', 'radio');
  expect(screen.UNSAFE_getByType(ThemeScope).props.scheme).toBe('dark');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');

  // Android may have rebuilt the window meanwhile, with the phone's theme.
  setColorScheme.mockClear();
  await moveThrough('background', 'active');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');

  await act(signOut);
  expect([...phone.preferences]).toEqual([['theme', 'dark']]);
});

test('the app opens, and takes a theme, when its settings can’t be read or saved', async () => {
  for (const method of Object.keys(keyValueStore)) {
    jest.spyOn(keyValueStore, method).mockImplementation(() => {
      throw new Error('database or disk is full');
    });
  }
  await renderApp(server.addClient());
  await press('Settings');
  await press('Light', 'radio');
  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('the app reopens on the tab that it was left on', async () => {
  await renderApp(server.addClient());
  await openTab('Journal');
  await renderApp();
  expect(await screen.findByRole('heading', { name: 'Journal' })).toBeVisible();
  expect(screen.queryByRole('heading', { name: /^Find/ })).toBeNull();
});
