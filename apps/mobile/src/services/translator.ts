/** A null `sourceLang` leaves the detection to the translator. */
export type LanguagePair = { sourceLang: string | null; targetLang: string };

export type Translator = {
  /**
   * Translates on the phone, and returns one text for each of `texts`. Returns null if the phone
   * has no translator for these languages, or the user declines their download.
   */
  translateTexts: (texts: string[], languages: LanguagePair) => Promise<string[] | null>;
  /** Hands `text` to a translator app of the user's choice. Returns false if there is none. */
  openTranslatorApp: (text: string) => Promise<boolean>;
};
