/**
 * Sums `weights` over `evidence`, where a number counts its weight that many times. The sum is
 * rounded to hundredths, so that floating-point error cannot move it across a threshold.
 */
export function sumEvidence<Name extends string>(
  weights: Record<Name, number>,
  evidence: Record<NoInfer<Name>, boolean | number>,
): number {
  const names = Object.keys(weights) as Name[];
  const sum = names.reduce((total, name) => total + weights[name] * Number(evidence[name]), 0);
  return Math.round(sum * 100) / 100;
}
