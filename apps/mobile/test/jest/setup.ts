// The native side of each library, replaced. Everything above it is the app's real code.
import '@shopify/flash-list/jestSetup';

import { configure } from '@testing-library/react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

process.env.EXPO_PUBLIC_API_URL = 'https://clinic.example';
configure({ asyncUtilTimeout: 20_000 });
// NativeWind names a deprecated component as it loads, which would warn in every file.
const warn = jest.spyOn(console, 'warn').mockImplementation();
require('react-native-css-interop/dist/runtime/components');
warn.mockRestore();
injectData(require('../../.cache/native-styles.json'));

jest.mock('@/lib/backend', () => require('../fakes/backend'));
jest.mock('@/lib/database/sql-driver', () => ({
  openSqlDriver: () => require('./phone').phone.sql,
}));
jest.mock('@/lib/downloads/media-files', () => require('../support/memory-media-files'));
jest.mock('expo-audio', () => require('../support/fake-expo-audio').expoAudio);
jest.mock('expo-sqlite/kv-store', () => require('./phone').keyValueStore);
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('expo-notifications', () => require('./fake-notifications'));
jest.mock('expo-screen-capture', () => require('./fake-screen-capture'));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'US' }] }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// On Android the picker looks up its four dialogs as it loads.
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({
    dismiss: async () => false,
  }));
}
