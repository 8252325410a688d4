export function getErrorCode(error: unknown): unknown {
  return error instanceof Object && 'code' in error ? error.code : undefined;
}

/** Resolves to null if `operation` rejects with `expectedCode`. Any other failure still rejects. */
export async function catchErrorCode<Result>(
  operation: Promise<Result>,
  expectedCode: string,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (getErrorCode(error) === expectedCode) return null;
    throw error;
  }
}
