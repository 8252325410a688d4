import type { TextLine } from '@/api/generated';
import { isIdentityBarcode } from './identityBarcode';
import { scoreIdentityDocument } from './identityDocument';
import { scorePaymentCard } from './paymentCard';
import { analyzeText } from './textAnalysis';

export type Sensitivity = 'clear' | 'unsure' | 'certain';

const MIN_UNSURE_SCORE = 0.5;
const MAX_UNSURE_SCORE = 0.85;

/** Classifies a photo by whether it shows a payment card or an identity document. */
export function detectSensitiveContent({
  lines,
  barcodes,
}: {
  lines: TextLine[];
  barcodes: string[];
}): Sensitivity {
  if (barcodes.some(isIdentityBarcode)) return 'certain';

  const analysis = analyzeText(lines);
  const score = Math.max(scorePaymentCard(analysis), scoreIdentityDocument(analysis));
  if (score > MAX_UNSURE_SCORE) return 'certain';
  return score >= MIN_UNSURE_SCORE ? 'unsure' : 'clear';
}

export function getMaxSensitivity(sensitivities: Sensitivity[]): Sensitivity {
  if (sensitivities.includes('certain')) return 'certain';
  return sensitivities.includes('unsure') ? 'unsure' : 'clear';
}
