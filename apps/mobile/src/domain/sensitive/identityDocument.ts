import { listCardRegions } from './cardRegions';
import { matchMachineReadableZone } from './machineReadableZone';
import { classifyEvidence, type Sensitivity } from './sensitivity';
import {
  analyzeText,
  countGroups,
  findKeywordGroups,
  hasLabelLength,
  type KeywordGroup,
  type TextAnalysis,
} from './textAnalysis';

const WEIGHTS = {
  partialZone: 0.6,
  documentTitle: 0.4,
  numberedLicenceFields: 0.35,
  nationalNumber: 0.35,
  birthDateLabel: 0.3,
  lifetimeDateSpan: 0.25,
  partialTitle: 0.2,
  issuingState: 0.2,
  identityLabel: 0.15,
  commonLabel: 0.07,
  numberWithTitle: 0.1,
  otherSubject: -0.35,
  contactDetails: -0.2,
  noValues: -0.3,
};

/** Labels that few subjects other than identity documents have. */
const IDENTITY_LABELS: KeywordGroup[] = [
  'documentNumber',
  'nationality',
  'birthPlace',
  'sex',
  'physicalDescription',
  'civilStatus',
  'issuingAuthority',
  'licenceCategory',
];
/** Labels that tickets, forms and packaging have too. */
const COMMON_LABELS: KeywordGroup[] = [
  'name',
  'givenName',
  'address',
  'issueDate',
  'expiryDate',
  'signature',
];

const NATIONAL_NUMBER_PATTERNS = Object.values({
  unitedStatesSsn: /\d{3}-\d\d-\d{4}/,
  britishNationalInsurance: /[a-z]{2} \d\d \d\d \d\d [a-d]/,
  britishDriverNumber: /[a-z][a-z9]{4}\d{6}[a-z][a-z9]\d[a-z]{2}/,
  frenchNir: /[12] \d\d [01]\d \d[\dab] \d{3} \d{3}(?: \d\d)?/,
  italianFiscalCode: /[a-z]{6}\d\d[a-z]\d\d[a-z]\d{3}[a-z]/,
  swissAhv: /756\.\d{4}\.\d{4}\.\d\d/,
  brazilianCpf: /\d{3}\.\d{3}\.\d{3}-\d\d/,
  mexicanCurp: /[a-z]{4}\d{6}[hm][a-z]{5}[a-z\d]\d/,
  indianAadhaar: /\d{4} \d{4} \d{4}/,
  indianPan: /[a-z]{5}\d{4}[a-z]/,
  pakistaniCnic: /\d{5}-\d{7}-\d/,
  emiratesId: /784-\d{4}-\d{7}-\d/,
  chineseResidentId: /\d{6}(?:19|20)\d\d[01]\d[0-3]\d{4}[\dx]/,
  koreanResidentId: /\d\d[01]\d[0-3]\d-[1-8]\d{6}/,
  malaysianMyKad: /\d\d[01]\d[0-3]\d-\d\d-\d{4}/,
  thaiNationalId: /\d \d{4} \d{5} \d\d \d/,
}).map(({ source }) => source);
/** The lookarounds reject a part of a longer number. */
const NATIONAL_NUMBER = new RegExp(
  `\\b(?<!\\d[ -]|\\+)(?:${NATIONAL_NUMBER_PATTERNS.join('|')})\\b(?![ -]\\d)`,
);
/** ISO 18013 numbers a licence's issue date 4a, expiry date 4b, authority 4c and number 4d. */
const LICENCE_FIELD_NUMBER = /(?<![a-z])4[a-d](?=[.) ]|\d\d[./-]|iss|exp|dl)/g;
const YEAR_IN_DATE =
  /\d\d?[./ -]{1,2}(?:\d\d?|[a-z]{3,9})[./ -]{1,2}((?:19|20)\d\d)(?!\d)|\b((?:19|20)\d\d)[./-]\d\d[./-]\d\d/g;
/** The least time between an adult's birth date and the issue or expiry date. */
const MIN_LIFETIME_SPAN_YEARS = 16;
const LONG_NUMBER = /\d{7}|\d{3} \d{3,5} \d/;
const FIELD_CHARACTER = /[\d:]/;
const NUMERIC_VALUE = /\d{3}|\d\d[./-]\d\d/;

export function detectIdentityDocument(analysis: TextAnalysis): Sensitivity {
  const { text, lines, isBillOrBooking } = analysis;
  if (matchMachineReadableZone(text) === 'complete') return 'certain';
  const sensitivity = isBillOrBooking ? 'clear' : classifyDocumentText(analysis);
  if (sensitivity !== 'clear') return sensitivity;

  // A document beside another subject is judged by the text around its heading alone.
  const hasDocumentRegion = listCardRegions(lines, isDocumentAnchor)
    .map((region) => ({ ...analyzeText(region), hasOtherSubject: false, hasContactDetails: false }))
    .some((region) => classifyDocumentText(region) === 'certain');
  return hasDocumentRegion ? 'unsure' : 'clear';
}

/** A line of a machine-readable zone, or a heading, as opposed to a field such as "Passport no". */
function isDocumentAnchor(text: string): boolean {
  if (matchMachineReadableZone(text) !== 'none') return true;
  if (FIELD_CHARACTER.test(text) || !text.split('/').every(hasLabelLength)) return false;
  const groups = findKeywordGroups(text);
  return countGroups(groups, ['documentTitle', 'titleWord']) > 0 && !groups.has('documentNumber');
}

function classifyDocumentText(analysis: TextAnalysis): Sensitivity {
  const { text, labelGroups, hasContactDetails, hasOtherSubject } = analysis;
  const zoneMatch = matchMachineReadableZone(text);
  const years = listYearsInDates(text);
  const hasTitle = labelGroups.has('documentTitle');
  const sensitivity = classifyEvidence(WEIGHTS, {
    partialZone: zoneMatch === 'partial',
    documentTitle: hasTitle,
    partialTitle: !hasTitle && labelGroups.has('titleWord'),
    numberedLicenceFields: new Set(text.match(LICENCE_FIELD_NUMBER)).size > 1,
    nationalNumber: NATIONAL_NUMBER.test(text),
    birthDateLabel: labelGroups.has('birthDate'),
    lifetimeDateSpan: Math.max(...years) - Math.min(...years) >= MIN_LIFETIME_SPAN_YEARS,
    issuingState: labelGroups.has('issuingState'),
    identityLabel: countGroups(labelGroups, IDENTITY_LABELS),
    commonLabel: countGroups(labelGroups, COMMON_LABELS),
    numberWithTitle: hasTitle && LONG_NUMBER.test(text),
    otherSubject: hasOtherSubject,
    contactDetails: hasContactDetails,
    noValues: zoneMatch === 'none' && !NUMERIC_VALUE.test(text),
  });
  // Personal details without a document's title may be a form or a membership card.
  const isUntitled = !hasTitle && zoneMatch === 'none';
  return isUntitled && sensitivity === 'certain' ? 'unsure' : sensitivity;
}

function listYearsInDates(text: string): number[] {
  const years = Array.from(text.matchAll(YEAR_IN_DATE), ([, trailingYear, leadingYear]) =>
    Number(trailingYear ?? leadingYear),
  );
  return [...new Set(years)];
}
