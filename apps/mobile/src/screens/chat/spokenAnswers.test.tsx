import { screen } from '@testing-library/react-native';

import { openChat, speakQuestion, SPOKEN_ANSWER } from '@dev/testing/chat';
import { settleApp } from '@dev/testing/renderApp';

test('the answer to a spoken question is read aloud', async () => {
  const { speakText } = await openChat();

  await speakQuestion();

  expect(speakText.mock.calls).toEqual([[SPOKEN_ANSWER, 'en']]);
});

test('the toggle keeps answers silent, also after a restart', async () => {
  const { captureCard, pressButton, pressElement, restartApp, speakText } = await openChat();
  await pressElement('switch', 'Read answers aloud');
  await restartApp();
  await captureCard('receipt');
  await pressButton('Ask');

  await speakQuestion();

  expect(screen.getByText(SPOKEN_ANSWER)).toBeOnTheScreen();
  expect(speakText).not.toHaveBeenCalled();
});

test('leaving the screen stops the speech', async () => {
  const { pressButton, services } = await openChat();
  await speakQuestion();
  const stopSpeaking = jest.spyOn(services.speech, 'stopSpeaking');

  await pressButton('Back');

  expect(stopSpeaking).toHaveBeenCalledTimes(1);
});

test('an answer that arrives after leaving the screen is stored but not read aloud', async () => {
  const { apiStub, pressButton, speakText } = await openChat();
  apiStub.setState({ mode: 'noReply' });
  await speakQuestion();
  await pressButton('Back');

  apiStub.setState({ mode: 'normal' });
  await settleApp();
  await pressButton('Ask');

  expect(screen.getByText(SPOKEN_ANSWER)).toBeOnTheScreen();
  expect(speakText).not.toHaveBeenCalled();
});
