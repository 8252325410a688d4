import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText } from './AppText';

export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === undefined) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="meta" color="errorText">
      {message}
    </AppText>
  );
}
