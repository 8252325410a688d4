export type CachedTranslation =
  | { type: 'translated'; target: string; sourceLang: string | null; isApproximate: boolean }
  | { type: 'unchanged' | 'declined' | 'unsupportedLanguage' };

/** The server's result for each source text, in one pair of languages. */
export type TranslationCache = Map<string, CachedTranslation>;

const MAX_ENTRY_COUNT = 1000;

/** A full cache evicts its oldest entry. */
export function cacheTranslation(
  cache: TranslationCache,
  source: string,
  translation: CachedTranslation,
): void {
  cache.set(source, translation);
  const [oldestSource] = cache.keys();
  if (cache.size > MAX_ENTRY_COUNT && oldestSource !== undefined) cache.delete(oldestSource);
}
