import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the %s state gives isForeground %s', (state, expectedIsForeground) => {
  AppState.currentState = state;

  expect(appLifecycle.isForeground()).toBe(expectedIsForeground);
});

test('unsubscribing removes the change listener', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appLifecycle.subscribe(listener);

  unsubscribe();

  expect(AppState.addEventListener).toHaveBeenLastCalledWith('change', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
