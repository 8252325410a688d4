/** Uploads through React Native's own FormData and XMLHttpRequest, which no browser test runs. */
import { waitFor } from '@testing-library/react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import Networking from 'react-native/Libraries/Network/RCTNetworking';
import NativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

// axios inspects these globals as it loads, so the modules that import it are loaded afterwards.
Object.assign(globalThis, {
  FormData: NativeFormData,
  XMLHttpRequest: NativeXMLHttpRequest,
  navigator: { product: 'ReactNative' },
});
const { createHttpClient } = jest.requireActual('./httpClient');
const { createApiClient } = jest.requireActual('@/api/apiClient');

const INSTALL_ID = '5b1f7c1e-8d0a-4c55-9a53-0f4f6f1b2c3d';
const apiClient = createApiClient(createHttpClient('https://api.example.com'), INSTALL_ID);

/** Starts a request, cancels it, and returns what was handed to the native networking module. */
async function interceptRequest(callRoute, request) {
  const sendRequest = jest.spyOn(Networking, 'sendRequest').mockClear().mockImplementation();
  const controller = new AbortController();
  const reply = callRoute(request, { signal: controller.signal });
  await waitFor(() => expect(sendRequest).toHaveBeenCalled());
  controller.abort();
  await Promise.allSettled([reply]);

  const [method, , url, headers, body] = sendRequest.mock.lastCall;
  return { method, url, headers, parts: body.getParts() };
}

const IMAGE = { uri: 'file:///captures/a.jpg', name: 'photo.jpg', type: 'image/jpeg' };

test('an upload leaves the multipart boundary to the native module', async () => {
  const { method, url, headers } = await interceptRequest(apiClient.extractFields, {
    image: IMAGE,
  });

  expect([method, url]).toEqual(['POST', 'https://api.example.com/extract']);
  expect(headers).toEqual({
    accept: 'application/json, text/plain, */*',
    'x-install-id': INSTALL_ID,
  });
});

test('a photo is a file part, and the other values are text parts', async () => {
  const textLines = [{ text: 'Caffè', boundingBox: { x: 0, y: 0, width: 1, height: 1 } }];

  const { parts } = await interceptRequest(apiClient.extractFields, {
    image: IMAGE,
    locale: 'it-IT',
    textLines,
  });

  expect(parts).toMatchObject([
    {
      uri: 'file:///captures/a.jpg',
      headers: {
        'content-disposition': 'form-data; name="image"; filename="photo.jpg"',
        'content-type': 'image/jpeg',
      },
    },
    { fieldName: 'locale', string: 'it-IT' },
    { fieldName: 'textLines', string: JSON.stringify(textLines) },
  ]);
});

test('a recording is a file part', async () => {
  const audio = { uri: 'file:///Audio/a.m4a', name: 'question.m4a', type: 'audio/mp4' };

  const { parts } = await interceptRequest(apiClient.transcribeAudio, { audio, locale: 'en-US' });

  expect(parts[0]).toMatchObject({
    uri: 'file:///Audio/a.m4a',
    headers: {
      'content-disposition': 'form-data; name="audio"; filename="question.m4a"',
      'content-type': 'audio/mp4',
    },
  });
});
