import { ApiError } from '@/api/apiError';
import type { AppServices } from './appServices';
import { BillingError } from './billing';

/**
 * Every handler that does not rethrow passes its error here; the query client does so for all
 * queries and mutations. A failure of the server or the store is expected. Any other error is a
 * defect, and is reported without its message.
 */
export function reportUnexpectedError(
  { crashReporter }: Pick<AppServices, 'crashReporter'>,
  error: unknown,
): void {
  if (error instanceof ApiError || error instanceof BillingError) return;
  crashReporter.reportError(error);
}
