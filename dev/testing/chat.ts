import { fireEvent, screen } from '@testing-library/react-native';

import { INITIAL_DEVICE_STATE } from '@dev/fakes/device';
import { renderApp, settleApp } from './renderApp';

export const SPOKEN_QUESTION = 'Which dishes are vegetarian?';
export const SPOKEN_ANSWER = 'Stub answer to: Which dishes are vegetarian?';

export async function openChat(microphone = 'granted', uncertainFields: string[] = []) {
  const permissions = { ...INITIAL_DEVICE_STATE.permissions, microphone };
  const app = await renderApp({ device: { permissions } });
  await app.captureCard('receipt', { uncertainFields });
  await app.pressButton('Ask');
  return {
    ...app,
    speakText: jest.spyOn(app.services.speech, 'speakText'),
    listChatPaths: () => app.apiStub.requests.slice(1).map(({ path }) => path),
    async reopenChat() {
      await app.pressButton('Back');
      await app.pressButton('Ask');
    },
  };
}

/** Returns a function that releases the button `slideDistance` points further left. */
export async function holdMicrophone() {
  const button = screen.getByRole('button', { name: 'Hold to talk' });
  fireEvent(button, 'responderGrant', { nativeEvent: { pageX: 340 } });
  await settleApp();
  return async function releaseMicrophone(slideDistance = 0) {
    fireEvent(button, 'responderRelease', { nativeEvent: { pageX: 340 - slideDistance } });
    await settleApp();
  };
}

export async function speakQuestion() {
  const releaseMicrophone = await holdMicrophone();
  await releaseMicrophone();
}
