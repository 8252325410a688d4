import { type AxiosInstance, type AxiosResponse, isAxiosError } from 'axios';
import type { z } from 'zod';

import { ApiError } from './apiError';
import { zErrorReply } from './generated/zod.gen';

export type RequestOptions = { signal?: AbortSignal; onUploaded?: () => void };

export type ApiRequest<Reply> = RequestOptions & {
  path: string;
  /** A request without a body is a GET. */
  body?: object;
  replySchema: z.ZodType<Reply>;
  timeoutMs: number;
};

function classifyErrorResponse({ status, data, headers }: AxiosResponse): ApiError {
  const code = zErrorReply.safeParse(data).data?.code;
  // The server gave up on a stalled upload.
  if (status === 408) return new ApiError('network', { code });
  // A reverse proxy could not reach the server. The server's own 502 has a code.
  if (status === 502 && code === undefined) return new ApiError('network');
  if (status === 429 || status === 503) {
    const retryAfterMs = Number(headers['retry-after']) * 1000 || undefined;
    return new ApiError('busy', { code, retryAfterMs });
  }
  return new ApiError(code === 'invalid_model_reply' ? 'invalidReply' : 'rejected', { code });
}

/** Returns the validated reply, or rejects with an ApiError. */
export async function sendRequest<Reply>(
  httpClient: AxiosInstance,
  installId: string,
  { path, body, replySchema, timeoutMs, signal, onUploaded }: ApiRequest<Reply>,
): Promise<Reply> {
  if (signal?.aborted) throw new ApiError('cancelled');

  // On iOS, XMLHttpRequest's own timeout measures idle time instead of total time.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  let isUploading = body instanceof FormData;

  try {
    const response = await httpClient.request({
      url: path,
      method: body ? 'POST' : 'GET',
      data: body,
      headers: { 'X-Install-Id': installId },
      signal: controller.signal,
      onUploadProgress({ progress }) {
        if (progress !== 1) return;
        isUploading = false;
        onUploaded?.();
      },
    });
    const reply = replySchema.safeParse(response.data);
    if (!reply.success) throw new ApiError('invalidReply');
    return reply.data;
  } catch (error) {
    if (signal?.aborted) throw new ApiError('cancelled');
    if (controller.signal.aborted) throw new ApiError(isUploading ? 'network' : 'timeout');
    if (!isAxiosError(error)) throw error;
    throw error.response ? classifyErrorResponse(error.response) : new ApiError('network');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
