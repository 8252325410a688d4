/** Files, image editing and recognition for tests, in which an image is a description of it. */
import type { TextLine } from '@/api/generated';
import { fitSize, type Rectangle, type Size } from '@/domain/imageGeometry';
import type { AppServices } from '@/services/appServices';
import type { FileStore } from '@/services/persistence';

const STORE_PREFIX = 'file:///store/';
const TEMPORARY_PREFIX = 'file:///temporary/';
const SHARED_PREFIX = 'file:///shared/';
const LINE_HEIGHT_PX = 40;
const JPEG_BYTES_PER_PIXEL = 0.15;

export type PhotoDescription = {
  width?: number;
  height?: number;
  /** Lines of text, spread evenly from top to bottom. */
  texts?: string[];
  /** Further lines, which are readable only after a clockwise rotation by 90 degrees. */
  sidewaysTexts?: string[];
  barcodes?: string[];
  /** `texts` are readable only after a clockwise rotation by this angle. */
  readableAtDegrees?: number;
  isCorrupt?: boolean;
};

type FakeLine = { text: string; y: number; readableAtDegrees: number };
type FakeImage = Size & { lines: FakeLine[]; barcodes: string[]; isCorrupt: boolean };

export type FakeImaging = {
  services: Pick<AppServices, 'fileStore' | 'imageEditor' | 'textRecognizer' | 'barcodeReader'>;
  /** Returns the URI of a new temporary file. */
  createPhoto: (description: PhotoDescription) => string;
  /** Returns the URI of a new file that the sweep of temporary files leaves. */
  createSharedPhoto: (description: PhotoDescription) => string;
  hasUri: (uri: string) => boolean;
  listTemporaryFiles: () => string[];
};

function cropImage(image: FakeImage, { y: top, width, height }: Rectangle): FakeImage {
  const lines = image.lines
    .map((line) => ({ ...line, y: line.y - top }))
    .filter(({ y }) => y >= 0 && y + LINE_HEIGHT_PX <= height);
  return { ...image, width, height, lines };
}

function layOutLines(texts: string[], height: number, readableAtDegrees: number): FakeLine[] {
  return texts.map((text, index) => ({
    text,
    y: (index * height) / texts.length,
    readableAtDegrees,
  }));
}

function createImage({
  texts = [],
  sidewaysTexts = [],
  readableAtDegrees = 0,
  height = 1600,
  ...description
}: PhotoDescription): FakeImage {
  const lines = [
    ...layOutLines(texts, height, readableAtDegrees),
    ...layOutLines(sidewaysTexts, height, 90),
  ];
  return { width: 1200, barcodes: [], isCorrupt: false, ...description, height, lines };
}

function readTextLines({ lines, height }: FakeImage): TextLine[] {
  const uprightLines = lines.filter(({ readableAtDegrees }) => readableAtDegrees === 0);
  return uprightLines.map(({ text, y }) => ({
    text,
    boundingBox: { x: 0.1, y: y / height, width: 0.8, height: LINE_HEIGHT_PX / height },
  }));
}

export function createFakeImaging(): FakeImaging {
  const files = new Map<string, FakeImage>();
  let temporaryFileCount = 0;

  const listUris = (prefix: string): string[] =>
    [...files.keys()].filter((uri) => uri.startsWith(prefix));

  function readImage(uri: string): FakeImage {
    const image = files.get(uri);
    if (!image || image.isCorrupt) throw new Error(`${uri} is missing or corrupt`);
    return image;
  }

  function writeTemporaryFile(image: FakeImage, prefix = TEMPORARY_PREFIX): string {
    temporaryFileCount += 1;
    const uri = `${prefix}${temporaryFileCount}`;
    files.set(uri, image);
    return uri;
  }

  async function moveIntoStore(uri: string, path: string): Promise<void> {
    files.set(STORE_PREFIX + path, readImage(uri));
    files.delete(uri);
  }

  const fileStore: FileStore = {
    storeTemporaryFile: moveIntoStore,
    moveFile: (sourcePath, destinationPath) =>
      moveIntoStore(STORE_PREFIX + sourcePath, destinationPath),
    hasFile: async (path) => files.has(STORE_PREFIX + path),
    deleteFile: async (path) => void files.delete(STORE_PREFIX + path),
    listFiles: async () => listUris(STORE_PREFIX).map((uri) => uri.slice(STORE_PREFIX.length)),
    getUri: (path) => STORE_PREFIX + path,
    async readBase64(uri) {
      const { width, height } = readImage(uri);
      return Buffer.alloc(Math.round(width * height * JPEG_BYTES_PER_PIXEL)).toString('base64');
    },
    deleteTemporaryFile: async (uri) => void files.delete(uri),
    deleteAllTemporaryFiles: async () =>
      listUris(TEMPORARY_PREFIX).forEach((uri) => files.delete(uri)),
    createUploadPart: async (file) => file,
  };

  return {
    services: {
      fileStore,
      imageEditor: {
        measureImage: async (uri) => readImage(uri),
        async renderJpeg(uri, { crop, rotationDegrees = 0, maxLongEdge = Infinity }) {
          const source = crop ? cropImage(readImage(uri), crop) : readImage(uri);
          const longEdge = Math.min(maxLongEdge, Math.max(source.width, source.height));
          const size = fitSize(source, { width: longEdge, height: longEdge });
          const renderedUri = writeTemporaryFile({
            ...source,
            ...size,
            lines: source.lines.map(({ text, y, readableAtDegrees }) => ({
              text,
              y: (y * size.height) / source.height,
              readableAtDegrees: readableAtDegrees - rotationDegrees,
            })),
          });
          return { ...size, uri: renderedUri, sourceSize: source };
        },
      },
      textRecognizer: {
        isAccurate: true,
        recognizeLines: async ({ uri }) => readTextLines(readImage(uri)),
        async recognizeAllScripts(image) {
          return [await this.recognizeLines(image)];
        },
      },
      barcodeReader: { readBarcodes: async (uri) => readImage(uri).barcodes },
    },
    createPhoto: (description) => writeTemporaryFile(createImage(description)),
    createSharedPhoto: (description) => writeTemporaryFile(createImage(description), SHARED_PREFIX),
    hasUri: (uri) => files.has(uri),
    listTemporaryFiles: () => listUris(TEMPORARY_PREFIX),
  };
}
