/** An axios adapter that stands in for the API, with canned replies and switches for failures. */
import {
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  CaptureKind,
  ChatReply,
  Extraction,
  TranscribeReply,
  TranslateRequest,
} from '@/api/generated';
import { zCaptureKind } from '@/api/generated/zod.gen';

import { CANNED_AIRPORTS, getCannedExtraction } from './cannedExtractions';

const SLOW_REPLY_DELAY_MS = 8000;
const RETRY_AFTER_SECONDS = 5;

/** `noReply` and `stalledUpload` keep each request open until the mode changes. */
export const API_STUB_MODES = [
  'normal',
  'slow',
  'noReply',
  'stalledUpload',
  'serverError',
  'badGateway',
  'malformedJson',
  'busy',
  'offline',
] as const;

export type ApiStubState = {
  mode: (typeof API_STUB_MODES)[number];
  /** The kind of the reply to an extraction request without `kindHint`. */
  kind: CaptureKind;
  /** Laid over the canned extraction. */
  overrides: Partial<Omit<Extraction, 'kind' | 'fields'>> & { fields?: Record<string, unknown> };
  transcriptFlags: Partial<Omit<TranscribeReply, 'text'>>;
  /** The blocks that `/translate` declines. */
  declinedTexts: string[];
  /** Laid over the reply to a question. */
  chatReply: Partial<ChatReply>;
  /** If set, every request gets this error reply. */
  error: { status: number; code: string } | null;
};

type StubRequest = { path: string; body: Record<string, unknown> };

export type ApiStub = StoreApi<ApiStubState> & {
  /** Every request that the app has attempted, oldest first. */
  requests: StubRequest[];
  handleRequest: (config: InternalAxiosRequestConfig) => Promise<AxiosResponse>;
};

function parseBody(data: unknown): Record<string, unknown> {
  return data instanceof FormData
    ? Object.fromEntries(data.entries())
    : JSON.parse(String(data ?? '{}'));
}

function buildReply(
  { path, body }: StubRequest,
  { kind, overrides, chatReply, transcriptFlags, declinedTexts }: ApiStubState,
): unknown {
  if (path === '/languages') return { languages: ['de', 'en', 'es', 'fr', 'it', 'ja'] };
  if (path === '/transcribe') {
    return { text: 'Which dishes are vegetarian?', ...transcriptFlags };
  }
  if (path === '/airports') return { airports: CANNED_AIRPORTS };
  if (path === '/chat') return { answer: `Stub answer to: ${body.question}`, ...chatReply };
  if (path === '/translate') {
    const { blocks, targetLang } = body as TranslateRequest;
    const pairs = blocks.map((source) => ({
      source,
      target: declinedTexts.includes(source) ? source : `[${targetLang}] ${source}`,
    }));
    const declinedIndexes = blocks.flatMap((text, index) =>
      declinedTexts.includes(text) ? index : [],
    );
    return { blocks: pairs, declinedIndexes, sourceLang: 'it', isApproximate: false };
  }
  const extraction = getCannedExtraction(zCaptureKind.parse(body.kindHint ?? kind));
  return { ...extraction, ...overrides, fields: { ...extraction.fields, ...overrides.fields } };
}

function buildResponse(
  request: StubRequest,
  state: ApiStubState,
): Pick<AxiosResponse, 'status' | 'data' | 'headers'> {
  const headers = { 'retry-after': String(RETRY_AFTER_SECONDS) };
  if (state.error) {
    return { headers, status: state.error.status, data: { code: state.error.code, message: '' } };
  }
  if (state.mode === 'serverError') return { headers, status: 500, data: 'Internal Server Error' };
  if (state.mode === 'badGateway') return { headers, status: 502, data: 'Bad Gateway' };
  if (state.mode === 'busy') {
    return { headers, status: 503, data: { code: 'server_busy', message: '' } };
  }
  if (state.mode === 'malformedJson') return { headers, status: 200, data: '{"kind": "rece' };
  return { headers, status: 200, data: buildReply(request, state) };
}

export function createApiStub(): ApiStub {
  const store = createStore<ApiStubState>(() => ({
    mode: 'normal',
    kind: 'receipt',
    overrides: {},
    transcriptFlags: {},
    chatReply: {},
    declinedTexts: [],
    error: null,
  }));
  const requests: StubRequest[] = [];

  function waitWhileMode(
    mode: ApiStubState['mode'],
    { signal }: InternalAxiosRequestConfig,
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      if (store.getState().mode !== mode) return resolve();
      signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      store.subscribe((state) => state.mode !== mode && resolve());
      if (mode === 'slow') setTimeout(resolve, SLOW_REPLY_DELAY_MS);
    });
  }

  async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request = { path: config.url ?? '', body: parseBody(config.data) };
    requests.push(request);
    if (store.getState().mode === 'offline') {
      throw new AxiosError('offline', AxiosError.ERR_NETWORK);
    }

    await waitWhileMode('stalledUpload', config);
    config.onUploadProgress?.({ progress: 1, loaded: 1, bytes: 1, lengthComputable: true });
    await waitWhileMode('noReply', config);
    await waitWhileMode('slow', config);

    const response = { ...buildResponse(request, store.getState()), statusText: '', config };
    if (response.status === 200) return response;
    throw new AxiosError('error status', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  return { ...store, requests, handleRequest };
}
