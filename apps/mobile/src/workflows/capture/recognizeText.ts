/** On-device text recognition of a photo, with one reading for each script's model. */
import type { TextLine } from '@/api/generated';
import { mapTileLines, splitIntoTiles } from '@/domain/tiling';
import type { AppServices } from '@/services/appServices';
import type { ImageFile, RenderOptions } from '@/services/imaging';

export type NormalizedPhoto = {
  image: ImageFile;
  /** The full-size copy of an image that needs tiling. */
  tileSourceUri: string | null;
};

export async function recognizeEditedCopy(
  { imageEditor, textRecognizer, fileStore }: AppServices,
  uri: string,
  options: RenderOptions,
): Promise<TextLine[][]> {
  const image = await imageEditor.renderJpeg(uri, options);
  try {
    return await textRecognizer.recognizeAllScripts(image);
  } finally {
    await fileStore.deleteTemporaryFile(image.uri);
  }
}

async function recognizeTiles(services: AppServices, uri: string): Promise<TextLine[][]> {
  const size = await services.imageEditor.measureImage(uri);
  let readings: TextLine[][] = [];
  for (const tile of splitIntoTiles(size)) {
    const tileReadings = await recognizeEditedCopy(services, uri, { crop: tile });
    readings = tileReadings.map((lines, modelIndex) => [
      ...(readings[modelIndex] ?? []),
      ...mapTileLines(lines, tile, size.height),
    ]);
  }
  return readings;
}

export function recognizeUprightText(
  services: AppServices,
  { image, tileSourceUri }: NormalizedPhoto,
): Promise<TextLine[][]> {
  if (tileSourceUri) return recognizeTiles(services, tileSourceUri);
  return services.textRecognizer.recognizeAllScripts(image);
}
