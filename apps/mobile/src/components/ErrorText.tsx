import type { ReactNode } from 'react';

import { AppText } from './AppText';

export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  if (message === undefined) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="meta" color="errorText">
      {message}
    </AppText>
  );
}
