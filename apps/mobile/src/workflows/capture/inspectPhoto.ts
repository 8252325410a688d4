/** Reads a photo on the phone, and decides whether it shows a payment card or an ID. */
import type { TextLine } from '@/api/generated';
import { detectSensitiveContent } from '@/domain/sensitive/detectSensitiveContent';
import { getMaxSensitivity, type Sensitivity } from '@/domain/sensitive/sensitivity';
import { selectReading } from '@/domain/textReading';
import type { AppServices } from '@/services/appServices';
import { reportUnexpectedError } from '@/services/errorPolicy';
import { type NormalizedPhoto, recognizeEditedCopy, recognizeUprightText } from './recognizeText';

export type PhotoInspection = {
  sensitivity: Sensitivity;
  /** The lines of the upright photo. Empty if its text is rotated, which the server can read. */
  textLines: TextLine[];
  barcodes: string[];
};

/** Readable upright text does not rule out a card that lies sideways next to it. */
const ROTATIONS_DEGREES = [90, 270, 180] as const;

/** Never rejects: a step that fails is reported, and makes the result at least `unsure`. */
export async function inspectPhoto(
  services: AppServices,
  photo: NormalizedPhoto,
): Promise<PhotoInspection> {
  const { uri } = photo.image;
  const sensitivities: Sensitivity[] = [];

  function recordFailure(error: unknown): [] {
    reportUnexpectedError(services, error);
    sensitivities.push('unsure');
    return [];
  }

  function checkReadings(readings: TextLine[][]): void {
    sensitivities.push(...readings.map((lines) => detectSensitiveContent({ lines, barcodes: [] })));
  }

  const [barcodes, uprightReadings] = await Promise.all([
    services.barcodeReader.readBarcodes(uri).catch(recordFailure),
    recognizeUprightText(services, photo).catch(recordFailure),
  ]);
  sensitivities.push(detectSensitiveContent({ lines: [], barcodes }));
  checkReadings(uprightReadings);

  const rotatedReadings: TextLine[][] = [];
  for (const rotationDegrees of ROTATIONS_DEGREES) {
    if (sensitivities.includes('certain')) break;
    const readings = await recognizeEditedCopy(services, uri, { rotationDegrees }).catch(
      recordFailure,
    );
    checkReadings(readings);
    rotatedReadings.push(...readings);
  }

  return {
    sensitivity: getMaxSensitivity(sensitivities),
    textLines: selectReading(uprightReadings, rotatedReadings),
    barcodes,
  };
}
