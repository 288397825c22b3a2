import NetInfo from '@react-native-community/netinfo';

import { watchNetwork } from './network';

test('watching the network polls no other host', () => {
  watchNetwork(() => {});
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});
