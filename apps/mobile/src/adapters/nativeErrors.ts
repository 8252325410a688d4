export function getErrorCode(error: unknown): unknown {
  return error instanceof Object && 'code' in error ? error.code : undefined;
}

/** Resolves to null if `lookup` rejects with `notFoundCode`. Any other failure still rejects. */
export async function catchNotFound<T>(
  lookup: Promise<T>,
  notFoundCode: string,
): Promise<T | null> {
  try {
    return await lookup;
  } catch (error) {
    if (getErrorCode(error) === notFoundCode) return null;
    throw error;
  }
}
