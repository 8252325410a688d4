import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { createNativeError, getNativeModuleMock } from '@dev/testing/nativeModules';
import { pdfPrinter } from './pdfPrinter';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const JOB = { name: 'report.pdf', html: '<p>Report</p>', paperSize: { width: 595, height: 842 } };
const PDF_URI = 'file:///mock/cache/Export/5f2c/report.pdf';
const PRINTED_URI = 'file:///mock/cache/Print/5f2c.pdf';

beforeEach(() => {
  printToFileAsync.mockImplementation(async () => {
    const file = new File(Paths.cache, 'Print', '5f2c.pdf');
    file.create({ intermediates: true });
    file.write('%PDF');
    return { uri: file.uri };
  });
});

test("a job is printed on its paper, without the system's font scale", async () => {
  await pdfPrinter.printToFile(JOB);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test("the printed file is moved to the job's name", async () => {
  const uri = await pdfPrinter.printToFile(JOB);

  expect(uri).toBe(PDF_URI);
  expect(await new File(PDF_URI).text()).toBe('%PDF');
  expect(new File(PRINTED_URI).exists).toBe(false);
});

test('a PDF is shared under its type', async () => {
  await pdfPrinter.sharePdf(PDF_URI);

  expect(getNativeModuleMock('ExpoSharing').shareAsync).toHaveBeenLastCalledWith(PDF_URI, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('closing the preview without printing is no failure', async () => {
  printAsync.mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

  await expect(pdfPrinter.previewPdf(PDF_URI)).resolves.toBeUndefined();
});

test('a preview that cannot open rejects', async () => {
  printAsync.mockRejectedValue(createNativeError('ERR_INVALID_URL'));

  await expect(pdfPrinter.previewPdf(PDF_URI)).rejects.toThrow('ERR_INVALID_URL');
});
