import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hideToast, showToast } from '@/components/toast/toastStore';
import { getMerchantName } from '@/i18n/expenseText';
import { useRuntime } from '@/state/RuntimeContext';
import type { ReportDocument } from '@/workflows/report/markup/reportDocument';
import { type PdfProgress, printPdf, UnreadableReceiptError } from '@/workflows/report/printPdf';

type PdfExport = {
  /** Null while no PDF is being made. */
  progress: PdfProgress | null;
  exportPdf: (document: ReportDocument, handler: 'sharePdf' | 'previewPdf') => Promise<void>;
  cancelExport: () => void;
};

/** Leaving the screen cancels a running export. */
export function usePdfExport(): PdfExport {
  const { t } = useTranslation();
  const { services, reportError } = useRuntime();
  const [progress, setProgress] = useState<PdfProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function endExport(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setProgress(null);
  }

  function getFailureMessage(error: unknown): string {
    if (!(error instanceof UnreadableReceiptError)) return t('report.pdfFailed');
    return t('report.unreadableReceipt', { merchant: getMerchantName(error.entry) });
  }

  const exportPdf: PdfExport['exportPdf'] = async (document, handler) => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const allowScreenLock = services.keepScreenAwake();
    hideToast();
    try {
      const uri = await printPdf(services, document, { signal, onProgress: setProgress });
      if (uri === null) return;
      endExport();
      await services.pdfPrinter[handler](uri);
    } catch (error) {
      reportError(error);
      if (!signal.aborted) endExport();
      showToast({ type: 'error', message: getFailureMessage(error) });
    } finally {
      allowScreenLock();
    }
  };

  return { progress, exportPdf, cancelExport: endExport };
}
