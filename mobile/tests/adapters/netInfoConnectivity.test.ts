import NetInfo from '@react-native-community/netinfo';
import { createNetInfoConnectivity } from '../../adapters/netInfoConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('createNetInfoConnectivity turns the reachability probe off', () => {
  createNetInfoConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, { isConnected: true, isInternetReachable: false }],
  [true, { isConnected: null }],
  [false, { isConnected: false }],
])('subscribe reports isOnline %s for %j', (expectedIsOnline, state) => {
  const listener = jest.fn();
  createNetInfoConnectivity().subscribe(listener);

  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
