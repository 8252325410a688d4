import Big from 'big.js';

import { zAmount } from '@/api/generated/zod.gen';
import type { ParseResult } from './parseResult';

const CURRENCY_MARK = String.raw`(?:[a-z]{0,2}[$€£¥₹₩₺₽₪฿₫₱円元]|[a-zčł]{2,3}\.?)`;
const CURRENCY_AFFIX_PATTERN = new RegExp(`^${CURRENCY_MARK}|${CURRENCY_MARK}$`, 'gi');
/** Plain digits, or groups of three (two in the Indian system) with one kind of separator. */
const NUMBER_PATTERN = /^(\d*|[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d{0,2}))?$/;
/** "1.204" and "1,204" are each 1204 in one locale, and have too many decimals in another. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** With these currencies, a comma always separates thousands. */
const COMMA_GROUPED_AMOUNT_PATTERN = /^[$£¥₹₩]\s*\d+,|,\d+\s*[円元]$/;

/** Parses an amount as people type it ("23,40", "€ 1.204,50") into a decimal string. */
export function parseAmount(text: string): ParseResult {
  const normalizedText = text.normalize('NFKC').trim();
  const number = normalizedText.replace(CURRENCY_AFFIX_PATTERN, '').trim();
  if (/^[-−]/.test(number)) return { error: 'amountNotPositive' };
  if (AMBIGUOUS_NUMBER_PATTERN.test(number) && !COMMA_GROUPED_AMOUNT_PATTERN.test(normalizedText)) {
    return { error: 'ambiguousAmount' };
  }

  const match = /\d/.test(number) ? NUMBER_PATTERN.exec(number) : null;
  if (!match) {
    return { error: /^\d*[.,]\d{3,}$/.test(number) ? 'tooManyDecimals' : 'invalidAmount' };
  }
  const [, integerPart = '', groupSeparator, decimalSeparator, fractionPart = ''] = match;
  if (groupSeparator && groupSeparator === decimalSeparator) return { error: 'invalidAmount' };

  const amount = new Big(`0${integerPart.replace(/\D/g, '')}.${fractionPart}0`);
  if (amount.eq(0)) return { error: 'amountNotPositive' };
  const value = amount.toFixed(2);
  return zAmount.safeParse(value).success ? { value } : { error: 'invalidAmount' };
}

export function sumAmounts(amounts: string[]): string {
  return amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed(2);
}
