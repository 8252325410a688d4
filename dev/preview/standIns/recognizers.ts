import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { TextLine } from '@/api/generated';
import type { BarcodeReader, ImageFile, TextRecognizer } from '@/services/imaging';

import { controls } from '../previewState';
import { readBlob } from './fileStore';

/** Without these local addresses, both libraries download their files from a CDN. */
const FILES_URL = `${location.origin}/generated/recognizers`;
/** The English model drops accented letters. The other two add those of most Western languages. */
const FRAME_LANGUAGES = ['eng', 'spa', 'fra'];
/** The check ignores accents and reads four rotations, so it uses the faster single model. */
const PHOTO_LANGUAGES = ['eng'];

async function startTesseractWorker(languages: string[]): Promise<Worker> {
  const worker = await createWorker(languages, OEM.LSTM_ONLY, {
    workerPath: `${FILES_URL}/worker.min.js`,
    corePath: `${FILES_URL}/tesseract-core-simd-lstm.wasm.js`,
    langPath: FILES_URL,
    cacheMethod: 'none',
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, debug_file: '/dev/null' });
  return worker;
}

/** The worker starts at the first call. */
function createLineRecognizer(languages: string[]): (image: ImageFile) => Promise<TextLine[]> {
  let workerPromise: Promise<Worker> | undefined;
  return async ({ uri, width, height }) => {
    workerPromise ??= startTesseractWorker(languages);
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
  };
}

export function createTextRecognizer(): TextRecognizer {
  const recognizePhotoLines = createLineRecognizer(PHOTO_LANGUAGES);
  return {
    get isAccurate() {
      return controls.getState().sendsTextLines;
    },
    recognizeLines: createLineRecognizer(FRAME_LANGUAGES),
    recognizeAllScripts: async (image) => [
      controls.getState().readsPhotoText ? await recognizePhotoLines(image) : [],
    ],
  };
}

export function createBarcodeReader(): BarcodeReader {
  void prepareZXingModule({
    overrides: { locateFile: (fileName: string) => `${FILES_URL}/${fileName}` },
    fireImmediately: true,
  });
  return {
    async readBarcodes(uri) {
      const barcodes = await readBarcodes(await readBlob(uri), { textMode: 'Plain' });
      return barcodes.map(({ text }) => text);
    },
  };
}
