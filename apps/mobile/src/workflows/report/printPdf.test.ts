import { PHOTOS } from '@dev/fakes/photos';
import { storeExpenses } from '@dev/testing/expenses';
import { loadJanuaryReport } from '@dev/testing/report';
import { flushPromises, startRuntime } from '@dev/testing/runtime';
import { addPage } from '../capture/addPage';
import { countPages, createReportDocument } from './markup/reportDocument';
import { printPdf } from './printPdf';

/** Stores `expenses`, each with the same receipt if `photo` is given. */
async function prepareReport(expenses, photo?) {
  const context = await startRuntime();
  const capture = photo && (await context.processPhoto(photo));
  await storeExpenses(
    context,
    expenses.map((expense) => ({ captureId: capture?.id ?? null, ...expense })),
  );
  const controller = new AbortController();
  const printToFile = jest.spyOn(context.services.pdfPrinter, 'printToFile');

  async function printReport({ onProgress = jest.fn(), ...options } = {}) {
    const document = createReportDocument(context.services, await loadJanuaryReport(context), {
      includesPhotos: true,
      includesNotes: true,
      ...options,
    });
    const { signal } = controller;
    const uri = await printPdf(context.services, document, { signal, onProgress });
    const markup = printToFile.mock.lastCall?.[0].html ?? '';
    const images = [...markup.matchAll(/base64,([^"]*)/g)].map(([, base64]) => base64);
    const pageTexts = markup
      .split('<section')
      .slice(1)
      .map((page) => `<${page}`.replace(/(<[^>]*>|\s)+/g, ' '));
    return { uri, markup, images, pageTexts, pageCount: countPages(document) };
  }
  return { ...context, capture, controller, printToFile, printReport };
}

test('a row has its number, the page of its receipt, and net, tax and total', async () => {
  const { printReport } = await prepareReport([{ tax: '2.13' }], PHOTOS.receipt);

  const { pageTexts } = await printReport();

  expect(pageTexts[0]).toContain('1 9 Jan 2027 Caffè Lumina Food Page 2 EUR 21.27 2.13 23.40');
});

test('a currency has no net total if one of its taxes is unknown', async () => {
  const { printReport } = await prepareReport([{ tax: '2.13' }, { tax: null }]);

  const { pageTexts } = await printReport();

  expect(pageTexts[0]).toContain('Euro 2 – 2.13 46.80');
});

test("the user's text stays text", async () => {
  const text = '<img src=x>&amp;';
  const { printReport } = await prepareReport([{ merchant: text, note: text, tag: text }]);

  const { markup } = await printReport();

  expect(markup).not.toContain('<img');
  expect(markup).toContain('&#60;img src=x&#62;&#38;amp;');
});

test('notes and photos are left out unless they are included', async () => {
  const { printReport } = await prepareReport([{ note: 'Private' }], PHOTOS.receipt);

  const { markup, images } = await printReport({ includesNotes: false, includesPhotos: false });

  expect(markup).not.toContain('Private');
  expect(images).toEqual([]);
});

test('a long table repeats its header, on pages whose count is known before printing', async () => {
  const { printReport } = await prepareReport(Array(40).fill({}));

  const { pageTexts, pageCount } = await printReport();

  expect(pageCount).toBe(2);
  expect(pageTexts).toEqual([
    expect.stringMatching(/No\. Date Merchant.*Page 1 of 2/),
    expect.stringMatching(/No\. Date Merchant.*Page 2 of 2/),
  ]);
});

test('the signatures are never alone on a page', async () => {
  // With 18 rows, an A4 page has room for the totals, but not for the signatures.
  const { printReport } = await prepareReport(Array(18).fill({}));

  const { pageTexts } = await printReport();

  expect(pageTexts[1]).toMatch(/Totals by category .* Submitted by/);
});

test('a very long receipt is printed in sections of its full-size copy', async () => {
  const longReceipt = { ...PHOTOS.receipt, width: 800, height: 4400 };
  const { printReport, services } = await prepareReport([{}], longReceipt);
  const renderJpeg = jest.spyOn(services.imageEditor, 'renderJpeg');

  await printReport();

  expect(renderJpeg.mock.calls.map(([, { crop }]) => crop)).toEqual(
    [0, 1076, 2152, 3228].map((y) => ({ x: 0, y, width: 800, height: 1172 })),
  );
});

test('a later page is printed, unless it is blocked', async () => {
  const { printReport, runtime, imaging, capture } = await prepareReport([{}], PHOTOS.receipt);
  for (const photo of [PHOTOS.receipt, PHOTOS.paymentCard]) {
    await addPage(runtime, capture.id, { uri: imaging.createPhoto(photo) });
  }
  await flushPromises();

  const { pageTexts } = await printReport();

  expect(pageTexts[1]).toMatch(/Part 1 of 2.*Part 2 of 2/);
});

test('a receipt whose file is missing counts as none', async () => {
  const { printReport, services, capture } = await prepareReport([{}], PHOTOS.receipt);
  await services.fileStore.deleteFile(capture.imagePath);

  const { pageTexts } = await printReport();

  expect(pageTexts).toEqual([expect.stringContaining('1, of which 0 with a receipt')]);
});

test('the photos of 200 receipts have at most 18 MB', async () => {
  const { printReport } = await prepareReport(Array(200).fill({}), PHOTOS.receipt);

  const { images } = await printReport();

  expect(images).toHaveLength(200);
  expect(Buffer.byteLength(images.join(''), 'base64')).toBeLessThan(18_001_000);
});

test('the PDF is the only temporary file that is left', async () => {
  const { printReport, imaging } = await prepareReport([{}, {}], PHOTOS.receipt);

  const { uri } = await printReport();

  expect(imaging.listTemporaryFiles()).toEqual([uri]);
});

test('cancelling stops after the current photo', async () => {
  const { printReport, controller, printToFile } = await prepareReport([{}, {}], PHOTOS.receipt);
  const onProgress = jest.fn(() => controller.abort());

  const { uri } = await printReport({ onProgress });

  expect(uri).toBeNull();
  expect(onProgress.mock.calls).toEqual([[{ completedPhotoCount: 0, photoCount: 2 }]]);
  expect(printToFile).not.toHaveBeenCalled();
});

test('a PDF that is finished after cancelling is deleted', async () => {
  const { printReport, controller, imaging } = await prepareReport([{}]);

  const { uri } = await printReport({ onProgress: () => controller.abort() });

  expect(uri).toBeNull();
  expect(imaging.listTemporaryFiles()).toEqual([]);
});
