/** Returns a stored quota record with `usedCount` captures counted in the month `monthKey`. */
export function createUsedQuota(usedCount: number, monthKey = '2027-01') {
  return {
    monthKey,
    countedCaptureIds: Array.from({ length: usedCount }, (_, index) => `earlier-${index}`),
  };
}
