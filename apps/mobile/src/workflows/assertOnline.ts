import { ApiError } from '@/api/apiError';
import type { AppServices } from '@/services/appServices';

/** Fails as a request without a connection would, but without waiting for its timeout. */
export function assertOnline({ connectivity }: AppServices): void {
  if (!connectivity.isOnline()) throw new ApiError('network', { code: 'phone_offline' });
}
