import { addEventListener, configure } from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function emitNetworkState(state) {
  const [listener] = addEventListener.mock.lastCall;
  listener(state);
}

test('the reachability request to a third party is turned off', () => {
  createConnectivity();

  const [{ reachabilityShouldRun }] = configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s', (isConnected, expectedIsOnline) => {
  const connectivity = createConnectivity();

  emitNetworkState({ isConnected, isInternetReachable: false });

  expect(connectivity.isOnline()).toBe(expectedIsOnline);
});

test('a subscriber is called once for each change, after isOnline has changed', () => {
  const connectivity = createConnectivity();
  const observedStates = [];
  connectivity.subscribe(() => observedStates.push(connectivity.isOnline()));

  [true, false, false, true].forEach((isConnected) => emitNetworkState({ isConnected }));

  expect(observedStates).toEqual([false, true]);
});
