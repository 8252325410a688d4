import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { BarcodeReader, TextRecognizer } from '@/services/imaging';

/** Without these local addresses, both libraries download their files from a CDN. */
const FILES_URL = `${location.origin}/generated/recognizers`;
/** The English model drops accented letters. The other two add those of most Western languages. */
const LANGUAGES = ['eng', 'spa', 'fra'];

async function startTesseractWorker(): Promise<Worker> {
  const worker = await createWorker(LANGUAGES, OEM.LSTM_ONLY, {
    workerPath: `${FILES_URL}/worker.min.js`,
    corePath: `${FILES_URL}/tesseract-core-simd-lstm.wasm.js`,
    langPath: FILES_URL,
    cacheMethod: 'none',
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, debug_file: '/dev/null' });
  return worker;
}

export function createTextRecognizer(): TextRecognizer {
  const workerPromise = startTesseractWorker();
  return {
    isAccurate: false,
    async recognizeLines({ uri, width, height }) {
      const { data } = await (await workerPromise).recognize(uri, {}, { blocks: true });
      const lines = (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines);
      return lines.map(({ text, confidence, bbox }) => ({
        text: text.trim(),
        confidence: confidence / 100,
        boundingBox: {
          x: bbox.x0 / width,
          y: bbox.y0 / height,
          width: (bbox.x1 - bbox.x0) / width,
          height: (bbox.y1 - bbox.y0) / height,
        },
      }));
    },
  };
}

export function createBarcodeReader(): BarcodeReader {
  void prepareZXingModule({
    overrides: { locateFile: (fileName: string) => `${FILES_URL}/${fileName}` },
    fireImmediately: true,
  });
  return {
    async readBarcodes(uri) {
      const barcodes = await readBarcodes(await (await fetch(uri)).blob(), { textMode: 'Plain' });
      return barcodes.map(({ text }) => text);
    },
  };
}
