import { Platform } from 'react-native';

import { appWindow } from '../../../test/jest/fake-screen-capture';
import { hideInAppSwitcher } from './app-switcher';

test('on Android, a new window stays hidden when the old one goes after it has opened', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const stopOld = hideInAppSwitcher();
  appWindow.rebuild();
  const stopNew = hideInAppSwitcher();
  stopOld();
  expect(appWindow.isHidden).toBe(true);
  stopNew();
  expect(appWindow.isHidden).toBe(false);
});
