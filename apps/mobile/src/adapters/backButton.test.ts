import { BackHandler } from 'react-native';

import { backButton } from './backButton';

test('a press reaches the listener and is reported as handled', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  backButton.subscribe(listener);
  const [, handlePress] = addEventListener.mock.lastCall;

  expect(handlePress()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});
