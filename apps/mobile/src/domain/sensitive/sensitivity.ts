export type Sensitivity = 'clear' | 'unsure' | 'certain';

const MIN_UNSURE_SCORE = 0.5;
const MAX_UNSURE_SCORE = 0.85;

/** Sums `weights` over `evidence`, where a number counts its weight that many times. */
export function classifyEvidence<Name extends string>(
  weights: Record<Name, number>,
  evidence: Record<NoInfer<Name>, boolean | number>,
): Sensitivity {
  const names = Object.keys(weights) as Name[];
  const sum = names.reduce((total, name) => total + weights[name] * Number(evidence[name]), 0);
  // Rounded, so that floating-point error cannot move the sum across a threshold.
  const score = Math.round(sum * 100) / 100;
  if (score > MAX_UNSURE_SCORE) return 'certain';
  return score >= MIN_UNSURE_SCORE ? 'unsure' : 'clear';
}

export function getMaxSensitivity(sensitivities: Sensitivity[]): Sensitivity {
  if (sensitivities.includes('certain')) return 'certain';
  return sensitivities.includes('unsure') ? 'unsure' : 'clear';
}
