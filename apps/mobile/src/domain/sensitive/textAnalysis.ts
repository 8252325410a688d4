import type { TextLine } from '@/api/generated';
import { normalizeSearchText } from '../searchText';
import { createKeywordMatcher } from './keywordMatcher';
import identityKeywords from './keywords/identityDocument.json';
import otherSubjectKeywords from './keywords/otherSubjects.json';
import paymentCardKeywords from './keywords/paymentCard.json';

const KEYWORDS = { ...identityKeywords, ...otherSubjectKeywords, ...paymentCardKeywords };

export type KeywordGroup = keyof typeof KEYWORDS;

export type TextAnalysis = {
  /** In lower case, without accents, with single spaces. */
  text: string;
  /** The lines of `text`. */
  lines: TextLine[];
  /** The groups with a keyword anywhere in the text. */
  keywordGroups: Set<KeywordGroup>;
  /** The groups with a keyword in a heading or a field label, as opposed to a sentence. */
  labelGroups: Set<KeywordGroup>;
  /** True if the text has a website or a phone number. */
  hasContactDetails: boolean;
  /** True if the length or vocabulary suggests a page, a business card, a ticket or the like. */
  hasOtherSubject: boolean;
  /** These print a customer's personal details, long numbers and ways to pay. */
  isBillOrBooking: boolean;
};

const MAX_CARD_TEXT_LENGTH = 1500;
/** A longer line does not fit on a card, even in small print, so its keywords are irrelevant. */
const MAX_CARD_LINE_LENGTH = 160;
const MAX_LABEL_LENGTH = 50;
const MAX_LABEL_WORD_COUNT = 6;
const LABEL_SEPARATOR = /[/|:]|\d{2,}/;
const EMAIL_ADDRESS = /\w@[\w-]+\.[a-z]/;
const CONTACT_PATTERNS = Object.values({
  website: /\bwww\.|https?:/,
  phoneLabel: /\b(?:tel|phone|fax|call)\b/,
  internationalPhone: /\+\d[\d ()-]{7}/,
  northAmericanPhone: /\b\d{3}[ .-]\d{4}$/m,
  phoneWithTrunkPrefix: /^0[1-9](?=.* )(?: ?\d){7,10}$/m,
});
const OTHER_SUBJECT_GROUPS = Object.keys(otherSubjectKeywords) as KeywordGroup[];

export const findKeywordGroups = createKeywordMatcher(KEYWORDS);

export function normalizeLine(line: TextLine): TextLine {
  return {
    ...line,
    text: normalizeSearchText(line.text)
      .trim()
      .replace(/\s{2,}/g, ' '),
  };
}

/** Each of `lines` must have passed through `normalizeLine`. */
export function analyzeText(lines: TextLine[]): TextAnalysis {
  const lineTexts = lines.map((line) => line.text);
  const text = lineTexts.join('\n');
  const shortLines = lineTexts.filter((line) => line.length <= MAX_CARD_LINE_LENGTH);
  const labels = shortLines.flatMap((line) => line.split(LABEL_SEPARATOR)).filter(hasLabelLength);
  const keywordGroups = findKeywordGroups(shortLines.join('\n'));

  return {
    text,
    lines,
    keywordGroups,
    labelGroups: findKeywordGroups(labels.join('\n')),
    hasContactDetails: CONTACT_PATTERNS.some((pattern) => pattern.test(text)),
    hasOtherSubject:
      text.length > MAX_CARD_TEXT_LENGTH ||
      EMAIL_ADDRESS.test(text) ||
      countGroups(keywordGroups, OTHER_SUBJECT_GROUPS) > 0,
    isBillOrBooking: countGroups(keywordGroups, ['bill', 'booking']) > 0,
  };
}

/** Counts the members of `groups` that are in `foundGroups`. */
export function countGroups(foundGroups: Set<KeywordGroup>, groups: KeywordGroup[]): number {
  return groups.filter((group) => foundGroups.has(group)).length;
}

export function hasLabelLength(text: string): boolean {
  return text.length <= MAX_LABEL_LENGTH && text.trim().split(' ').length <= MAX_LABEL_WORD_COUNT;
}
