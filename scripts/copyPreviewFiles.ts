import { cpSync } from 'node:fs';
import { basename } from 'node:path';

const OUTPUT_DIRECTORY = 'dev/preview/public/generated';

const RECOGNIZER_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  '@tesseract.js-data/fra/4.0.0_best_int/fra.traineddata.gz',
  '@tesseract.js-data/spa/4.0.0_best_int/spa.traineddata.gz',
  'zxing-wasm/reader/zxing_reader.wasm',
];

/** Copies the files that the browser preview loads by URL into its public directory. */
export function copyPreviewFiles(): void {
  cpSync('dev/samples', `${OUTPUT_DIRECTORY}/samples`, { recursive: true });
  for (const file of RECOGNIZER_FILES) {
    cpSync(require.resolve(file), `${OUTPUT_DIRECTORY}/recognizers/${basename(file)}`);
  }
}
