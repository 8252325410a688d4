/** The loop of live translation: read a frame, request its new texts, publish the overlay. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/api/apiError';
import { isTextStable, listTranslatableTexts } from '@/domain/liveTranslate/frame';
import {
  buildOverlay,
  EMPTY_OVERLAY,
  type LoopState,
  type Overlay,
} from '@/domain/liveTranslate/overlay';
import { cacheTranslation, type TranslationCache } from '@/domain/liveTranslate/translationCache';
import type { CameraHandle } from '@/services/imaging';
import type { LanguagePair } from '@/services/translator';
import { translateOnServer } from '../translation';
import type { WorkflowContext } from '../workflowContext';
import { createFrameReader } from './readFrame';

const FRAME_INTERVAL_MS = 1000;
const RETRY_DELAY_MS = 3000;

/** The state for one pair of languages. Its cache outlasts a restart of the loop. */
export type LiveTranslator = {
  context: WorkflowContext;
  languages: LanguagePair;
  cache: TranslationCache;
  overlay: StoreApi<Overlay>;
};

export function createLiveTranslator(
  context: WorkflowContext,
  languages: LanguagePair,
): LiveTranslator {
  return { context, languages, cache: new Map(), overlay: createStore(() => EMPTY_OVERLAY) };
}

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Also caches the texts that the server cannot translate, so that they are not sent again. */
async function fetchTranslations(
  { context, languages, cache }: LiveTranslator,
  blocks: string[],
  signal: AbortSignal,
): Promise<void> {
  try {
    const reply = await translateOnServer(context.api, { ...languages, blocks }, { signal });
    const { sourceLang, isApproximate } = reply;
    for (const { source, target, isDeclined } of reply.blocks) {
      const translation = { type: 'translated', target, sourceLang, isApproximate } as const;
      const type = isDeclined ? 'declined' : 'unchanged';
      cacheTranslation(cache, source, target === source ? { type } : translation);
    }
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'unsupported_language')) throw error;
    for (const source of blocks) cacheTranslation(cache, source, { type: 'unsupportedLanguage' });
  }
}

/** Returns a function that stops the loop, aborts its request and clears the overlay. */
export function startTranslationLoop(
  translator: LiveTranslator,
  takePhoto: CameraHandle['takePhoto'],
): () => void {
  const { context, languages, cache, overlay } = translator;
  const readFrame = createFrameReader(context, takePhoto, languages.sourceLang);
  const controller = new AbortController();
  const { signal } = controller;
  let state: LoopState = { frame: { type: 'empty' }, isStable: false, failure: null };
  let canSendRequest = true;

  // The overlay always derives from the latest frame, so a late reply cannot label older text.
  function updateState(changes: Partial<LoopState>): void {
    state = { ...state, ...changes };
    if (!signal.aborted) overlay.setState(buildOverlay(state, cache));
  }

  async function translateTexts(texts: string[]): Promise<void> {
    canSendRequest = false;
    try {
      await fetchTranslations(translator, texts, signal);
      updateState({ failure: null });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      updateState({ failure: context.services.connectivity.isOnline() ? 'failed' : 'offline' });
      await waitForDelay(error.retryAfterMs ?? RETRY_DELAY_MS);
    } finally {
      canSendRequest = true;
    }
  }

  async function processFrame(): Promise<void> {
    const frame = await readFrame();
    if (signal.aborted) return;
    updateState({ frame, isStable: isTextStable(state.frame, frame) });

    const newTexts = listTranslatableTexts(frame).filter((text) => !cache.has(text));
    if (state.isStable && canSendRequest && newTexts.length > 0) {
      // Not awaited, so that the labels keep following the camera during a slow request.
      translateTexts(newTexts).catch(context.reportError);
    }
  }

  async function processFrames(): Promise<void> {
    while (!signal.aborted) await Promise.all([processFrame(), waitForDelay(FRAME_INTERVAL_MS)]);
  }

  processFrames().catch(context.reportError);
  return () => {
    controller.abort();
    overlay.setState(EMPTY_OVERLAY);
  };
}
