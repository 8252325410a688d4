import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';
import type { CaptureKind } from '@/api/generated';
import { ConsentSheet } from '@/components/sheets/SensitiveSheets';
import { showToast } from '@/components/toast/toastStore';
import { getErrorMessage } from '@/i18n/apiErrorText';
import { useOpenUpgrade } from '@/screens/upgrade/useOpenUpgrade';
import { useRuntime } from '@/state/RuntimeContext';
import { changeKind } from '@/workflows/capture/changeKind';
import { allowUpload } from '@/workflows/capture/userDecisions';
import { useCaptureId, useCard } from './CardContext';

export type KindChange = {
  /** The kind as which the photo is being read again, if it is. */
  pendingKind: CaptureKind | null;
  requestKind: (kind: CaptureKind) => void;
  /** The sheet that asks for consent to upload the photo, while a change needs it. */
  prompt: ReactNode;
};

export function useKindChange(): KindChange {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openUpgrade = useOpenUpgrade();
  const captureId = useCaptureId();
  const imagePath = useCard((capture) => capture.imagePath);

  const change = useMutation({
    async mutationFn({ newKind, hasConsent }: { newKind: CaptureKind; hasConsent?: boolean }) {
      if (hasConsent) await allowUpload(runtime, captureId);
      return changeKind(runtime, captureId, newKind);
    },
    onSuccess(refusal) {
      if (refusal === 'needsQuota') openUpgrade();
      if (refusal === 'sensitiveReply') {
        showToast({ type: 'error', message: t('capture.sensitive.blockedKindChange') });
      }
    },
    onError(error) {
      if (error instanceof ApiError && error.kind === 'cancelled') return;
      showToast({ type: 'error', message: getErrorMessage(error, t('pending.failure.title')) });
    },
  });

  return {
    pendingKind: change.isPending ? change.variables.newKind : null,
    requestKind(newKind) {
      if (!change.isPending) change.mutate({ newKind });
    },
    prompt: imagePath && (change.data === 'needsConsent' || change.data === 'unsureReply') && (
      <ConsentSheet
        imagePath={imagePath}
        wasUploaded={change.data === 'unsureReply'}
        onDismiss={change.reset}
        onUpload={() => change.mutate({ ...change.variables, hasConsent: true })}
        onCancel={change.reset}
      />
    ),
  };
}
