/** On-device text recognition of a stored capture. */
import type { TextLine } from '@/api/generated';
import type { Capture } from '@/domain/capture';
import { mapTileLines, splitIntoTiles } from '@/domain/tiling';
import type { AppServices } from '@/services/appServices';
import type { RenderOptions } from '@/services/imaging';

const MIN_READABLE_CHARACTER_COUNT = 20;
const MIN_READABLE_LINE_LENGTH = 4;
const MIN_READABLE_CONFIDENCE = 0.8;

/** A recognizer returns nothing, or a few low-confidence fragments, for rotated text. */
export function isReadable(lines: TextLine[]): boolean {
  const readableLines = lines.filter(
    ({ text, confidence }) =>
      text.length >= MIN_READABLE_LINE_LENGTH && (confidence ?? 1) >= MIN_READABLE_CONFIDENCE,
  );
  return readableLines.map(({ text }) => text).join('').length >= MIN_READABLE_CHARACTER_COUNT;
}

async function recognizeEditedCopy(
  { imageEditor, textRecognizer, fileStore }: AppServices,
  uri: string,
  options: RenderOptions,
): Promise<TextLine[]> {
  const image = await imageEditor.renderJpeg(uri, options);
  try {
    return await textRecognizer.recognizeLines(image);
  } finally {
    await fileStore.deleteTemporaryFile(image.uri);
  }
}

async function recognizeTiles(services: AppServices, uri: string): Promise<TextLine[]> {
  const size = await services.imageEditor.measureImage(uri);
  const lines: TextLine[] = [];
  for (const tile of splitIntoTiles(size)) {
    const tileLines = await recognizeEditedCopy(services, uri, { crop: tile });
    lines.push(...mapTileLines(tileLines, tile, size.height));
  }
  return lines;
}

export function recognizeUprightText(services: AppServices, capture: Capture): Promise<TextLine[]> {
  const { fileStore, textRecognizer } = services;
  if (capture.tileSourcePath) {
    return recognizeTiles(services, fileStore.getUri(capture.tileSourcePath));
  }
  const uri = fileStore.getUri(capture.imagePath);
  return textRecognizer.recognizeLines({
    uri,
    width: capture.imageWidth,
    height: capture.imageHeight,
  });
}

export function recognizeRotatedText(
  services: AppServices,
  capture: Capture,
  rotationDegrees: RenderOptions['rotationDegrees'],
): Promise<TextLine[]> {
  return recognizeEditedCopy(services, services.fileStore.getUri(capture.imagePath), {
    rotationDegrees,
  });
}
