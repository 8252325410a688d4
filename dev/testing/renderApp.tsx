/** Renders the whole app on the fakes, for tests that act as a user. */
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import type { CaptureKind } from '@/api/generated';
import { createApp } from '@/App';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/DoubleTapGuard';
import { hideToast } from '@/components/toast/toastStore';

import type { ApiStubState } from '../api-stub/apiStub';
import { createFakeServices, type Fakes } from '../fakes/createFakeServices';
import type { FakeDeviceState } from '../fakes/device';

const SETTLE_STEP_COUNT = 4;
const SETTLE_STEP_MS = 10;

jest.useFakeTimers();
// React Native's mock has a fontScale of 2, which selects the layouts for large text.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

/** Advances the timers, and renders what results from them and from pending promises. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs a few rounds of query and render, since each render can start further queries. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTime(SETTLE_STEP_MS);
}

function isIgnoringTouches(element): boolean {
  if (!element) return false;
  return (
    StyleSheet.flatten(element.props.style)?.pointerEvents === 'none' ||
    isIgnoringTouches(element.parent)
  );
}

async function mountApp({ services }: Fakes) {
  hideToast();
  const App = createApp(services);
  render(<App />);
  await settleApp();
}

type RenderOptions = {
  device?: Partial<FakeDeviceState>;
  /** Prepares the fakes before the app launches. */
  prepareFakes?: (fakes: Fakes) => void | Promise<void>;
};

export async function renderApp({ device, prepareFakes }: RenderOptions = {}) {
  const fakes = await createFakeServices(device);
  await prepareFakes?.(fakes);
  await mountApp(fakes);
  const user = userEvent.setup();

  async function pressElement(role: string, name: string | RegExp) {
    const element = await screen.findByRole(role, { name });
    if (isIgnoringTouches(element)) await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await user.press(element);
    await settleApp();
  }

  return {
    ...fakes,
    user,
    pressElement,
    pressButton: (name: string | RegExp) => pressElement('button', name),
    openTab: (name: string) => pressElement('tab', name),
    async setDeviceState(changes: Partial<FakeDeviceState>) {
      act(() => fakes.device.setState(changes));
      await settleApp();
    },
    /** Replaces the text of the input with this label. */
    async typeText(label: string, text: string) {
      await user.clear(screen.getByLabelText(label));
      await user.type(screen.getByLabelText(label), text);
      await settleApp();
    },
    /** Takes a photo for which the API stub returns a card of `kind`. */
    async captureCard(kind: CaptureKind, overrides: ApiStubState['overrides'] = {}) {
      fakes.apiStub.setState({ kind, overrides });
      await pressElement('button', 'Take photo');
      await screen.findByRole('button', { name: 'Ask' });
    },
    async restartApp() {
      screen.unmount();
      await mountApp(fakes);
    },
  };
}

/** Renders the app on the canned card of `kind`, with `overrides` laid over it. */
export async function renderCard(kind: CaptureKind, overrides?: ApiStubState['overrides']) {
  const app = await renderApp();
  await app.captureCard(kind, overrides);
  return app;
}
