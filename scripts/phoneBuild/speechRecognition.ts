import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE_DIRECTORY = path.resolve(__dirname, '../../node_modules/expo-speech-recognition');

/** The native statements that keep audio on the phone. The Swift one comes from `patches/`. */
const REQUIRED_CODE_BY_PATH = {
  'ios/ExpoSpeechRecognizer.swift':
    /if options\.requiresOnDeviceRecognition && !recognizer\.supportsOnDeviceRecognition \{/,
  'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt':
    /requiresOnDeviceRecognition == true -> \{\s+SpeechRecognizer\.createOnDeviceSpeechRecognizer/,
};

export function checkOnDeviceSpeechRecognition(): void {
  for (const [filePath, pattern] of Object.entries(REQUIRED_CODE_BY_PATH)) {
    assert(
      pattern.test(readFileSync(path.join(PACKAGE_DIRECTORY, filePath), 'utf8')),
      `expo-speech-recognition/${filePath} does not enforce requiresOnDeviceRecognition`,
    );
  }
}
