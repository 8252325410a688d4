/**
 * `network`: the server was not reached, or the upload stalled. `timeout`: the request arrived,
 * but no reply did. `busy`: 429 or 503. `rejected`: any other error status.
 */
export type ApiErrorKind =
  'network' | 'timeout' | 'cancelled' | 'busy' | 'invalidReply' | 'rejected';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** The `code` of the server's error reply. */
  readonly code: string | undefined;
  readonly retryAfterMs: number | undefined;

  constructor(kind: ApiErrorKind, details: { code?: string; retryAfterMs?: number } = {}) {
    super(`API request failed: kind ${kind}, code ${details.code ?? 'none'}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.code = details.code;
    this.retryAfterMs = details.retryAfterMs;
  }
}
