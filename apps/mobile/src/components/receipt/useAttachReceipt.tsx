import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SourcePhoto } from '@/services/imaging';
import { useRuntime } from '@/state/RuntimeContext';
import {
  attachReceipt,
  type CheckedReceipt,
  checkReceipt,
  discardReceipt,
} from '@/workflows/attachReceipt';
import { PhotoSourceSheet } from '../sheets/PhotoSourceSheet';
import { PromptIcon, PromptSheet, SheetButton } from '../sheets/PromptSheet';
import { hideToast } from '../toast/toastStore';
import { useHapticToast } from '../toast/useHapticToast';

type PhotoRequest = { expenseId: string; photo: SourcePhoto };
type ReceiptRequest = { expenseId: string; receipt: CheckedReceipt };

type ReceiptAttachment = {
  /** Asks for a photo, checks it and attaches it to the expense. */
  attachReceipt: (expenseId: string) => void;
  isAttaching: boolean;
  /** The expense whose photo is being checked or stored. */
  busyExpenseId: string | null;
  /** The open sheet, for the caller to render. */
  sheet: ReactNode;
};

type UnsureSheetProps = { onAttach: () => void; onCancel: () => void };

function UnsureSheet({ onAttach, onCancel }: UnsureSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PromptSheet
      artwork={<PromptIcon name="shieldAlert" />}
      title={t('expenses.receipt.unsure.title')}
      message={t('expenses.receipt.unsure.message')}
      onClose={onCancel}
    >
      <SheetButton label={t('expenses.receipt.unsure.confirm')} onPress={onAttach} />
      <SheetButton label={t('common.cancel')} onPress={onCancel} />
    </PromptSheet>
  );
}

export function useAttachReceipt(): ReceiptAttachment {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showHapticToast = useHapticToast();
  const [selectedExpenseId, setSelectedExpenseId] = useState<string | null>(null);
  const [unsureRequest, setUnsureRequest] = useState<ReceiptRequest | null>(null);

  function showFailure(reason: 'blocked' | 'failed'): void {
    showHapticToast({ type: 'error', message: t(`expenses.receipt.${reason}`) });
  }

  const attachment = useMutation({
    mutationFn: ({ expenseId, receipt }: ReceiptRequest) =>
      attachReceipt(runtime, expenseId, receipt),
    onSuccess(isAttached) {
      if (!isAttached) return;
      showHapticToast({ type: 'success', message: t('expenses.receipt.attached') });
    },
    onError: () => showFailure('failed'),
  });

  const check = useMutation({
    onMutate: hideToast,
    mutationFn: ({ photo }: PhotoRequest) => checkReceipt(runtime, photo),
    onSuccess(receipt, { expenseId }) {
      if (!receipt) showFailure('blocked');
      else if (receipt.sensitivity === 'unsure') setUnsureRequest({ expenseId, receipt });
      else attachment.mutate({ expenseId, receipt });
    },
    onError: () => showFailure('failed'),
  });

  function renderSheet(): ReactNode {
    if (selectedExpenseId !== null) {
      return (
        <PhotoSourceSheet
          title={t('expenses.receipt.add')}
          message={t('expenses.receipt.hint')}
          onPhoto={(photo) => check.mutate({ expenseId: selectedExpenseId, photo })}
          onClose={() => setSelectedExpenseId(null)}
        />
      );
    }
    if (!unsureRequest) return null;
    return (
      <UnsureSheet
        onAttach={() => {
          setUnsureRequest(null);
          attachment.mutate(unsureRequest);
        }}
        onCancel={() => {
          setUnsureRequest(null);
          discardReceipt(runtime, unsureRequest.receipt).catch(runtime.reportError);
        }}
      />
    );
  }

  const busyRequest = [check, attachment].find(({ isPending }) => isPending)?.variables;
  return {
    attachReceipt: setSelectedExpenseId,
    isAttaching: busyRequest !== undefined,
    busyExpenseId: busyRequest?.expenseId ?? null,
    sheet: renderSheet(),
  };
}
