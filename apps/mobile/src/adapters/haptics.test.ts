import { getNativeModuleMock } from '@dev/testing/nativeModules';
import { haptics } from './haptics';

test.each([
  ['light', 'impactAsync'],
  ['success', 'notificationAsync'],
  ['warning', 'notificationAsync'],
])('%s feedback calls %s', (type, functionName) => {
  haptics.playFeedback(type);

  expect(getNativeModuleMock('ExpoHaptics')[functionName]).toHaveBeenLastCalledWith(type);
});
