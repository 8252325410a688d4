import type { AxiosInstance } from 'axios';

import type { UploadPart } from '@/services/persistence';
import { extractionReplySchema } from './extractionReply';
import type {
  AirportsReply,
  AirportsRequest,
  BodyExtractFields,
  ChatReply,
  ChatRequest,
  Extraction,
  LanguagesReply,
  TextLine,
  TranscribeReply,
  TranslateReply,
  TranslateRequest,
} from './generated';
import {
  zAirportsReply,
  zChatReply,
  zLanguagesReply,
  zTranscribeReply,
  zTranslateReply,
} from './generated/zod.gen';
import { type ApiRequest, type RequestOptions, sendRequest } from './sendRequest';

const EXTRACT_ROUTE = { path: '/extract', replySchema: extractionReplySchema, timeoutMs: 30_000 };
const AIRPORTS_ROUTE = { path: '/airports', replySchema: zAirportsReply, timeoutMs: 10_000 };
const CHAT_ROUTE = { path: '/chat', replySchema: zChatReply, timeoutMs: 20_000 };
const TRANSCRIBE_ROUTE = { path: '/transcribe', replySchema: zTranscribeReply, timeoutMs: 15_000 };
const TRANSLATE_ROUTE = { path: '/translate', replySchema: zTranslateReply, timeoutMs: 20_000 };
const LANGUAGES_ROUTE = { path: '/languages', replySchema: zLanguagesReply, timeoutMs: 10_000 };

export type ExtractRequest = Omit<BodyExtractFields, 'image' | 'textLines'> & {
  image: UploadPart;
  textLines?: TextLine[];
};
type TranscribeRequest = { audio: UploadPart; locale: string };

export type ApiClient = {
  extractFields: (request: ExtractRequest, options?: RequestOptions) => Promise<Extraction>;
  findAirports: (request: AirportsRequest, options?: RequestOptions) => Promise<AirportsReply>;
  askQuestion: (request: ChatRequest, options?: RequestOptions) => Promise<ChatReply>;
  transcribeAudio: (
    request: TranscribeRequest,
    options?: RequestOptions,
  ) => Promise<TranscribeReply>;
  translateBlocks: (request: TranslateRequest, options?: RequestOptions) => Promise<TranslateReply>;
  listLanguages: (options?: RequestOptions) => Promise<LanguagesReply>;
};

function buildFormData(parts: Record<string, UploadPart | string | null | undefined>): FormData {
  const formData = new FormData();
  for (const [name, part] of Object.entries(parts)) {
    // React Native's FormData accepts a {uri, name, type} part, which the DOM types do not list.
    if (part) formData.append(name, part as Blob);
  }
  return formData;
}

export function createApiClient(httpClient: AxiosInstance, installId: string): ApiClient {
  const callRoute = <Reply>(request: ApiRequest<Reply>): Promise<Reply> =>
    sendRequest(httpClient, installId, request);

  return {
    extractFields({ textLines, ...parts }, options) {
      const body = buildFormData({ ...parts, textLines: textLines && JSON.stringify(textLines) });
      return callRoute({ ...EXTRACT_ROUTE, ...options, body });
    },
    findAirports: (body, options) => callRoute({ ...AIRPORTS_ROUTE, ...options, body }),
    askQuestion: (body, options) => callRoute({ ...CHAT_ROUTE, ...options, body }),
    transcribeAudio: (request, options) =>
      callRoute({ ...TRANSCRIBE_ROUTE, ...options, body: buildFormData(request) }),
    translateBlocks: (body, options) => callRoute({ ...TRANSLATE_ROUTE, ...options, body }),
    listLanguages: (options) => callRoute({ ...LANGUAGES_ROUTE, ...options }),
  };
}
