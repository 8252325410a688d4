import type { Size } from '@/domain/imageGeometry';

export type PrintJob = {
  /** The PDF's file name. */
  name: string;
  /** Sets its own margins, and holds its images as data URIs, since no local file is loaded. */
  html: string;
  /** In points. */
  paperSize: Size;
};

export type PdfPrinter = {
  /** Returns the URI of a temporary file. */
  printToFile: (job: PrintJob) => Promise<string>;
  sharePdf: (uri: string) => Promise<void>;
  /** Shows the pages in the system's print dialog. */
  previewPdf: (uri: string) => Promise<void>;
};
