import type { PdfPrinter, PrintJob } from '@/services/pdfPrinter';

import { addSharedItem, type FakeDevice } from './device';
import type { FakeImaging } from './imaging';

/** Prints nothing: the content of a shared PDF is its job's markup. */
export function createFakePdfPrinter(device: FakeDevice, imaging: FakeImaging): PdfPrinter {
  const jobsByUri = new Map<string, PrintJob>();
  return {
    async printToFile(job) {
      const uri = imaging.createPhoto({});
      jobsByUri.set(uri, job);
      return uri;
    },
    async sharePdf(uri) {
      const job = jobsByUri.get(uri);
      if (!job) throw new Error(`${uri} is not a printed file`);
      addSharedItem(device, { name: job.name, content: job.html });
    },
    previewPdf: async (uri) => device.setState({ openedTarget: { id: uri } }),
  };
}
