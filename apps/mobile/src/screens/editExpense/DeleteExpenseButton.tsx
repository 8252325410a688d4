import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { showToast } from '@/components/toast/toastStore';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import { useRuntime } from '@/state/RuntimeContext';
import { deleteExpense } from '@/workflows/deleteEntry';

export function DeleteExpenseButton({ expenseId }: { expenseId: string }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const handleSaveError = useSaveErrorHandler();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    deleteExpense(runtime, expenseId)
      .then(() => showToast({ type: 'success', message: t('expenses.deletion.deleted') }))
      .catch(handleSaveError);
  }

  return (
    <>
      <Button
        icon="trash"
        label={t('expenses.deletion.action')}
        variant="plainDestructive"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="trash"
          title={t('expenses.deletion.title')}
          message={t('expenses.deletion.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
