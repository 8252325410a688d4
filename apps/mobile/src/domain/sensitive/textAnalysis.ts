import { createKeywordMatcher } from './keywordMatcher';
import identityKeywords from './keywords/identityDocument.json';
import otherSubjectKeywords from './keywords/otherSubjects.json';
import paymentCardKeywords from './keywords/paymentCard.json';
import type { TextLine } from '../../api/generated';
import { normalizeSearchText } from '../searchText';

const KEYWORDS = { ...identityKeywords, ...otherSubjectKeywords, ...paymentCardKeywords };

export type KeywordGroup = keyof typeof KEYWORDS;

export type TextAnalysis = {
  /** In lower case, without accents, with single spaces. */
  lines: string[];
  /** The groups with a keyword anywhere in the text. */
  keywordGroups: Set<KeywordGroup>;
  /** The groups with a keyword in a heading or a field label, as opposed to a sentence. */
  labelGroups: Set<KeywordGroup>;
  /** True if the text has the vocabulary of a receipt, a ticket or the like, or exceeds a card's. */
  hasOtherSubject: boolean;
};

/** A longer line does not fit on a card, even in small print. */
const MAX_LINE_LENGTH = 200;
const MAX_CARD_TEXT_LENGTH = 1500;
const MAX_LABEL_LENGTH = 50;
const MAX_LABEL_WORD_COUNT = 6;
const LABEL_SEPARATOR = /[/|:]|\d{2,}/;
const OTHER_SUBJECT_GROUPS = Object.keys(otherSubjectKeywords) as KeywordGroup[];

const findKeywordGroups = createKeywordMatcher(KEYWORDS);

export function analyzeText(textLines: TextLine[]): TextAnalysis {
  const textLength = textLines.reduce((total, { text }) => total + text.length, 0);
  const lines = textLines
    .filter(({ text }) => text.length <= MAX_LINE_LENGTH)
    .map(({ text }) => normalizeSearchText(text).replace(/\s+/g, ' ').trim());
  const labels = lines.flatMap((line) => line.split(LABEL_SEPARATOR)).filter(hasLabelLength);
  const keywordGroups = findKeywordGroups(lines.join('\n'));

  return {
    lines,
    keywordGroups,
    labelGroups: findKeywordGroups(labels.join('\n')),
    hasOtherSubject:
      textLength > MAX_CARD_TEXT_LENGTH ||
      OTHER_SUBJECT_GROUPS.some((group) => keywordGroups.has(group)),
  };
}

function hasLabelLength(text: string): boolean {
  return text.length <= MAX_LABEL_LENGTH && text.trim().split(' ').length <= MAX_LABEL_WORD_COUNT;
}
