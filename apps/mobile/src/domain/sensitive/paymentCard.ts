import { matchCardNumber } from './cardNumber';
import { sumEvidence } from './evidence';
import type { KeywordGroup, TextAnalysis } from './textAnalysis';

/** A shop sign or a banker's business card names a network, a product and a bank: under 0.5. */
const WEIGHTS = {
  validGroupedNumber: 0.9,
  validUngroupedNumber: 0.55,
  unverifiedNumber: 0.4,
  partialNumber: 0.3,
  expiryDate: 0.2,
  validityLabel: 0.25,
  cardNetwork: 0.2,
  cardProduct: 0.15,
  bank: 0.1,
  cardholderLabel: 0.15,
  securityCodeLabel: 0.25,
  cardBackNotice: 0.25,
  maskedNumber: -0.3,
  otherSubject: -0.35,
  severalAmounts: -0.4,
};

const CARD_BACK_NOTICES: KeywordGroup[] = [
  'signaturePanelNotice',
  'unsignedCardNotice',
  'cardIssuerNotice',
  'cardAgreementNotice',
  'lostCardNotice',
];
/** MM/YY or MM/YYYY that is not part of a full date. */
const EXPIRY_DATE = /(?:^|[^\d/])(?:[0o][1-9]|1[0-2]) ?\/ ?(?:20)?\d\d(?![\d/])/m;
const MASKED_NUMBER = /[*x•#]{4}[ -]?\d{4}\b/;
const AMOUNT = /(?:^|[^\d.,])\d{1,4}[.,]\d\d(?![.,]?\d)/gm;
const MIN_RECEIPT_AMOUNT_COUNT = 3;

export function scorePaymentCard({ lines, keywordGroups, hasOtherSubject }: TextAnalysis): number {
  const text = lines.join('\n');
  const numberMatch = matchCardNumber(lines);
  const hasValidGroupedNumber = numberMatch === 'validGrouped';
  const hasValidityLabel = keywordGroups.has('cardValidity');
  const noticeCount = CARD_BACK_NOTICES.filter((group) => keywordGroups.has(group)).length;
  const amountCount = text.match(AMOUNT)?.length ?? 0;
  // A receipt explains stray card words and digits, but not a card that lies on top of it.
  const hasCardLayout = hasValidGroupedNumber || (numberMatch !== 'none' && hasValidityLabel);

  return sumEvidence(WEIGHTS, {
    validGroupedNumber: hasValidGroupedNumber,
    validUngroupedNumber: numberMatch === 'validUngrouped',
    unverifiedNumber: numberMatch === 'unverified',
    partialNumber: numberMatch === 'partial',
    // By itself, 08/29 is as likely a day in August.
    expiryDate: (numberMatch !== 'none' || hasValidityLabel) && EXPIRY_DATE.test(text),
    validityLabel: hasValidityLabel,
    cardNetwork: keywordGroups.has('cardNetwork'),
    cardProduct: keywordGroups.has('cardProduct'),
    bank: keywordGroups.has('bank'),
    cardholderLabel: keywordGroups.has('cardholder'),
    securityCodeLabel: keywordGroups.has('securityCode'),
    cardBackNotice: noticeCount,
    maskedNumber: !hasCardLayout && MASKED_NUMBER.test(text),
    // The small print on the back of a card has words of every other subject.
    otherSubject: hasOtherSubject && noticeCount < 2,
    severalAmounts: !hasCardLayout && amountCount >= MIN_RECEIPT_AMOUNT_COUNT,
  });
}
