import type { PdfPrinter } from '@/services/pdfPrinter';

import { addSharedItem } from '@dev/fakes/device';
import { device } from '../previewState';

/** A page cannot write a PDF, so the file is the job's markup, which the browser's dialog prints. */
export function createBrowserPdfPrinter(): PdfPrinter {
  let lastName = '';
  return {
    async printToFile({ name, html, paperSize: { width, height } }) {
      lastName = name;
      const paperRule = `<style>@page { size: ${width}pt ${height}pt }</style>`;
      return URL.createObjectURL(new Blob([html, paperRule], { type: 'text/html' }));
    },
    async sharePdf(uri) {
      addSharedItem(device, { name: lastName, content: uri });
    },
    previewPdf: async (uri) => void window.open(uri),
  };
}
