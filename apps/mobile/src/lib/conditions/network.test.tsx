import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { watchNetwork } from './network';

test('watching the network polls no other host', () => {
  watchNetwork(() => {});
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test('the network is looked at again on returning, and its type is reported', () => {
  const report = jest.fn();
  watchNetwork(report);
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  onAppState('background');
  expect(NetInfo.refresh).not.toHaveBeenCalled();
  onAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, type: 'cellular' });
  expect(report).toHaveBeenLastCalledWith({ online: true, networkType: 'cellular' });
});
