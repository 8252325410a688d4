import { speak, stop } from 'expo-speech';

import { speech } from './speech';

jest.mock('expo-speech', () => ({ maxSpeechInputLength: 4000, speak: jest.fn(), stop: jest.fn() }));

test('earlier speech is stopped before the text is spoken', async () => {
  await speech.speakText('Due piatti', 'it');

  expect(speak).toHaveBeenLastCalledWith('Due piatti', { language: 'it' });
  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]);
});

test("a text is cut to the engine's length limit", async () => {
  await speech.speakText('a'.repeat(5000), 'en');

  expect(speak).toHaveBeenLastCalledWith('a'.repeat(4000), { language: 'en' });
});
