import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast/toastStore';
import { useHapticToast } from '@/components/toast/useHapticToast';
import { useRuntime } from '@/state/RuntimeContext';
import { purchaseProduct, restorePurchases } from '@/workflows/plan';

export function usePurchaseProduct(): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showHapticToast = useHapticToast();

  return useMutation({
    mutationFn: (productId) => purchaseProduct(runtime, productId),
    onSuccess(result) {
      if (result === 'cancelled') return;
      const message = t(result === 'active' ? 'plan.purchased' : 'plan.purchasePending');
      showHapticToast({ type: 'success', message });
    },
    onError() {
      showHapticToast({ type: 'error', message: t('plan.purchaseFailed') });
    },
  });
}

export function useRestorePurchases(): UseMutationResult<boolean, Error, void> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return useMutation({
    mutationFn: () => restorePurchases(runtime),
    onSuccess: (isActive) =>
      showToast(
        isActive
          ? { type: 'success', message: t('plan.restored') }
          : { type: 'error', message: t('plan.nothingToRestore') },
      ),
    onError: () => showToast({ type: 'error', message: t('plan.restoreFailed') }),
  });
}
