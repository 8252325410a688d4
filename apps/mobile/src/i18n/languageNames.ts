import ISO6391 from 'iso-639-1';

/** Returns the English name of an ISO 639-1 code. Hermes has no Intl.DisplayNames. */
export function getLanguageName(languageCode: string): string {
  return ISO6391.getName(languageCode) || languageCode.toUpperCase();
}

/** Returns the language's name in that language, or "" for an unknown code. */
export function getNativeLanguageName(languageCode: string): string {
  return ISO6391.getNativeName(languageCode);
}
