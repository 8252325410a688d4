import { getNativeModuleMock } from '@dev/testing/nativeModules';
import { keepScreenAwake } from './keepScreenAwake';

test('the screen stays awake until the returned function is called', () => {
  const { activate, deactivate } = getNativeModuleMock('ExpoKeepAwake');

  const releaseScreen = keepScreenAwake();
  expect(activate).toHaveBeenCalledWith('ExpoKeepAwakeDefaultTag');
  expect(deactivate).not.toHaveBeenCalled();

  releaseScreen();
  expect(deactivate).toHaveBeenCalledWith('ExpoKeepAwakeDefaultTag');
});
