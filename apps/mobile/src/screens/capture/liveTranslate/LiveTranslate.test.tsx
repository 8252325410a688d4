import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';

import { advanceTime, renderApp, settleApp } from '@dev/testing/renderApp';

const SIGN = { texts: ['Uscita di sicurezza'] };
const PHOTO_DURATION_MS = 200;

/** Like the iOS camera, it takes time for a photo and rejects an overlapping call. */
function createCamera(imaging) {
  const camera = { mountCount: 0, photoCount: 0, isBusy: false, photo: SIGN };

  async function takePhoto() {
    if (camera.isBusy) throw new Error('takePhoto calls overlap');
    camera.isBusy = true;
    camera.photoCount += 1;
    await new Promise((resolve) => setTimeout(resolve, PHOTO_DURATION_MS));
    camera.isBusy = false;
    return { uri: imaging.createPhoto(camera.photo) };
  }

  function countMount() {
    camera.mountCount += 1;
  }

  function CameraView({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(countMount, []);
    useEffect(onReady, [onReady]);
    return null;
  }

  return { camera, CameraView };
}

/** Returns with the sign translated, while the third frame is being taken. */
async function openLiveTranslate(prepareFakes) {
  let camera;
  const app = await renderApp({
    prepareFakes(fakes) {
      ({ camera, CameraView: fakes.services.CameraView } = createCamera(fakes.imaging));
      prepareFakes?.(fakes);
    },
  });
  await app.pressButton('Translate live');
  const layout = { width: 390, height: 844 };
  fireEvent(screen.getByTestId('live-labels'), 'layout', { nativeEvent: { layout } });
  await advanceTime(2000);
  return { ...app, camera };
}

async function pressFreeze({ pressButton }) {
  await pressButton(/^Freeze/);
  await advanceTime(2 * PHOTO_DURATION_MS);
  await settleApp();
}

test('a label keeps its font size, which iOS could shrink to 4 pt', async () => {
  await openLiveTranslate();

  expect(screen.getByText('[en] Uscita di sicurezza')).not.toHaveProp('adjustsFontSizeToFit');
});

describe('the full-screen mode', () => {
  test('hides the tab bar until it is closed', async () => {
    const { pressButton } = await openLiveTranslate();
    expect(screen.queryByRole('tab', { name: 'History' })).toBeNull();

    await pressButton('Close');

    expect(screen.getByRole('tab', { name: 'History' })).toBeOnTheScreen();
  });

  test('keeps the camera view mounted', async () => {
    const { camera, pressButton } = await openLiveTranslate();

    await pressButton('Close');

    expect(camera.mountCount).toBe(1);
  });

  test("closes on Android's back button", async () => {
    const { setDeviceState } = await openLiveTranslate();

    await setDeviceState({ backPressCount: 1 });

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  test('keeps the screen awake until it is closed', async () => {
    let isAwake = false;
    const { pressButton } = await openLiveTranslate(({ services }) => {
      services.keepScreenAwake = () => {
        isAwake = true;
        return () => (isAwake = false);
      };
    });
    expect(isAwake).toBe(true);

    await pressButton('Close');

    expect(isAwake).toBe(false);
  });
});

test.each([
  { state: 'offline', enterState: (app) => app.setDeviceState({ isOnline: false }) },
  { state: 'in the background', enterState: (app) => app.setDeviceState({ isForeground: false }) },
  { state: 'under another screen', enterState: pressFreeze },
])('no frames are taken while $state', async ({ enterState }) => {
  const app = await openLiveTranslate();
  await enterState(app);
  app.camera.photoCount = 0;

  await advanceTime(3000);

  expect(app.camera.photoCount).toBe(0);
});

test('live translation works without any free captures left', async () => {
  await openLiveTranslate(({ storedItems }) => {
    const countedCaptureIds = Array.from({ length: 15 }, (_, index) => `capture-${index}`);
    storedItems.set('quota', JSON.stringify({ monthKey: '2027-01', countedCaptureIds }));
  });

  expect(screen.getByText('No captures left')).toBeOnTheScreen();
  expect(screen.getByText('[en] Uscita di sicurezza')).toBeOnTheScreen();
});

test("Freeze waits for a frame's photo, then translates its own photo, not the last frame", async () => {
  const app = await openLiveTranslate();
  expect(app.camera.isBusy).toBe(true);
  app.camera.photo = { texts: ['Avviso'] };
  app.apiStub.setState({
    kind: 'document',
    overrides: { sourceLang: 'it', fields: { title: 'Avviso', body: null } },
  });

  await pressFreeze(app);

  expect(await screen.findByText('In English')).toBeOnTheScreen();
  expect(screen.getByText('[en] Avviso')).toBeOnTheScreen();
  expect(screen.queryByText('[en] Uscita di sicurezza')).toBeNull();
});

describe('the language picker', () => {
  test('shows the detected source language', async () => {
    await openLiveTranslate();

    expect(screen.getByRole('button', { name: 'Translate from: Italian' })).toBeOnTheScreen();
  });

  test('translates the text again in a new target language', async () => {
    const { pressButton, pressElement } = await openLiveTranslate();
    await pressButton('Translate to: English');

    await pressElement('radio', /^German/);
    await advanceTime(2000);

    expect(screen.getByText('[de] Uscita di sicurezza')).toBeOnTheScreen();
  });

  test('leaves the default in Settings unchanged', async () => {
    const { pressButton, pressElement } = await openLiveTranslate();
    await pressButton('Translate to: English');
    await pressElement('radio', /^German/);

    await pressButton('Close');
    await pressButton('Translate live');

    expect(screen.getByRole('button', { name: 'Translate to: English' })).toBeOnTheScreen();
  });

  test('starts with English if the server lacks the stored language', async () => {
    await openLiveTranslate(({ storedItems }) => {
      storedItems.set('settings', JSON.stringify({ targetLang: 'sv' }));
    });

    expect(screen.getByRole('button', { name: 'Translate to: English' })).toBeOnTheScreen();
  });

  test('finds a language by its native name', async () => {
    const { pressButton, typeText } = await openLiveTranslate();
    await pressButton('Translate to: English');

    await typeText('Search languages', 'espanol');

    expect(screen.getByRole('radio')).toHaveTextContent(/^Spanish/);
  });

  test('offers Retry when the languages fail to load', async () => {
    const { apiStub, pressButton } = await openLiveTranslate();
    apiStub.setState({ mode: 'serverError' });
    await pressButton('Translate to: English');
    apiStub.setState({ mode: 'normal' });

    await pressButton('Retry');

    expect(screen.getByRole('radio', { name: /^English/ })).toBeChecked();
  });
});
