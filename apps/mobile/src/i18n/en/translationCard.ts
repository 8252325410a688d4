export const translationCard = {
  translating: 'Translating',
  untranslated: 'Not translated',
  noneTranslated: "This text isn't translated",
  untranslatedCount_one: "{{count}} of {{total}} parts isn't translated",
  untranslatedCount_other: "{{count}} of {{total}} parts aren't translated",
  openTranslatorApp: 'Open in a translator app',
  noTranslatorApp: 'No translator app was found on this phone.',
  declined: "Inkhop can't translate this to {{language}}. Try a translator app.",
  partlyCreated_one: 'Translated to {{language}}, except {{count}} part.',
  partlyCreated_other: 'Translated to {{language}}, except {{count}} parts.',
} as const;
