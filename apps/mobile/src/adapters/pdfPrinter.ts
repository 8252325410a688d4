import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfPrinter } from '@/services/pdfPrinter';
import { EXPORT_DIRECTORY } from './fileStore';
import { getErrorCode } from './nativeErrors';

/** Without it, Android scales the text by the system's font size and the rows overflow. */
const TEXT_ZOOM_PERCENT = 100;

export const pdfPrinter: PdfPrinter = {
  async printToFile({ name, html, paperSize }) {
    const { uri } = await printToFileAsync({ html, ...paperSize, textZoom: TEXT_ZOOM_PERCENT });
    const file = new File(uri);
    // Each job has its own directory, so that a cancelled one cannot replace a later one's file.
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY, file.name.replace('.pdf', ''));
    directory.create({ idempotent: true, intermediates: true });
    const destination = new File(directory, name);
    await file.move(destination, { overwrite: true });
    return destination.uri;
  },

  sharePdf: (uri) => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),

  async previewPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects when the user closes the dialog without printing.
      if (getErrorCode(error) !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
