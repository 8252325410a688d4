import type { TextLine } from '@/api/generated';
import { isIdentityBarcode } from './identityBarcode';
import { detectIdentityDocument } from './identityDocument';
import { detectPaymentCard } from './paymentCard';
import { getMaxSensitivity, type Sensitivity } from './sensitivity';
import { analyzeText, normalizeLine } from './textAnalysis';

/** Classifies a photo by whether it shows a payment card or an identity document. */
export function detectSensitiveContent({
  lines,
  barcodes,
}: {
  lines: TextLine[];
  barcodes: string[];
}): Sensitivity {
  if (barcodes.some(isIdentityBarcode)) return 'certain';

  const analysis = analyzeText(lines.map(normalizeLine));
  return getMaxSensitivity([detectPaymentCard(analysis), detectIdentityDocument(analysis)]);
}
