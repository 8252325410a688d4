import Big from 'big.js';
import { code as findCurrency } from 'currency-codes';

import { zAmount } from '@/api/generated/zod.gen';
import type { ParseResult } from './parseResult';

/** The symbols and abbreviations that people type, in lower case, and the currencies of each. */
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD TWD MXN ARS BRL CLP COP DOP UYU BBD BND BSD BZD FJD JMD NAD TTD XCD',
    a$: 'AUD',
    au$: 'AUD',
    c$: 'CAD NIO',
    ca$: 'CAD',
    hk$: 'HKD',
    mx$: 'MXN',
    nt$: 'TWD',
    nz$: 'NZD',
    r$: 'BRL',
    s$: 'SGD',
    us$: 'USD',
    '€': 'EUR',
    euro: 'EUR',
    euros: 'EUR',
    '£': 'GBP EGP GIP',
    '¥': 'JPY CNY',
    円: 'JPY',
    yen: 'JPY',
    元: 'CNY TWD HKD',
    rmb: 'CNY',
    '₩': 'KRW',
    원: 'KRW',
    '₹': 'INR',
    rs: 'INR LKR MUR NPR PKR',
    '₺': 'TRY',
    tl: 'TRY',
    '₽': 'RUB',
    '₴': 'UAH',
    '₪': 'ILS',
    '฿': 'THB',
    '₫': 'VND',
    '₱': 'PHP',
    fr: 'CHF',
    sfr: 'CHF',
    ft: 'HUF',
    kč: 'CZK',
    kr: 'DKK ISK NOK SEK',
    lei: 'RON MDL',
    r: 'ZAR',
    rm: 'MYR',
    rp: 'IDR',
    zł: 'PLN',
  }).map(([symbol, currencies]) => [symbol, currencies.split(' ')]),
);

/** A symbol or a word, with the full stop of an abbreviation. */
const CURRENCY_MARK = String.raw`[\p{L}\p{Sc}]+(?:(?<=\p{L})\.)?`;
const CURRENCY_AFFIX_PATTERN = new RegExp(`^${CURRENCY_MARK}|${CURRENCY_MARK}$`, 'gu');
/** "12€50": the symbol replaces the decimal separator. */
const INFIX_SYMBOL_PATTERN = /^(\d+) ?(\p{Sc}) ?(\d\d)$/u;
/** "12,-": a dash replaces zero minor units. */
const DASH_FRACTION_PATTERN = /(?<=\d[.,])[-–—]+$/;
/** Plain digits, or groups of three (two in the Indian system) with one kind of separator. */
const NUMBER_PATTERN = /^(\d*|[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d{0,2}))?$/;
/** "1.204" and "1,204" are each 1204 in one locale, and have too many decimals in another. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** With these symbols, a comma always separates thousands. */
const COMMA_GROUPED_AMOUNT_PATTERN = /^[$£¥₹₩]\s*\d+,|,\d+\s*[円元]$/;

export function hasMinorUnits(currency?: string | null): boolean {
  return !currency || findCurrency(currency)?.digits !== 0;
}

/** Returns the signs and the countries by which people search for `currency`. */
export function listCurrencyKeywords(currency: string): string[] {
  const symbols = [...CURRENCIES_BY_SYMBOL]
    .filter(([, currencies]) => currencies.includes(currency))
    .map(([symbol]) => symbol);
  return [...symbols, ...(findCurrency(currency)?.countries ?? [])];
}

/** Returns the currencies that a symbol or an ISO code stands for, and none for any other word. */
function listCurrencies(mark: string): string[] {
  const name = mark.replace('.', '').toLowerCase();
  return CURRENCIES_BY_SYMBOL.get(name) ?? (findCurrency(name) ? [name.toUpperCase()] : []);
}

function parseNumber(number: string): ParseResult {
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

/**
 * Parses an amount as people type it ("23,40", "€ 1.204,50") into a decimal string.
 * `currency` is the ISO code that the amount will be stored with, if one has been chosen.
 */
export function parseAmount(text: string, currency?: string | null): ParseResult {
  const amountText = text.normalize('NFKC').trim().replace(INFIX_SYMBOL_PATTERN, '$1.$3$2');
  const number = amountText
    .replace(CURRENCY_AFFIX_PATTERN, '')
    .trim()
    .replace(DASH_FRACTION_PATTERN, '00');
  if (/^[-−]/.test(number)) return { error: 'amountNotPositive' };

  for (const mark of amountText.match(CURRENCY_AFFIX_PATTERN) ?? []) {
    const currencies = listCurrencies(mark);
    if (currencies.length === 0) return { error: 'invalidAmount' };
    if (currency && !currencies.includes(currency)) return { error: 'currencyMismatch' };
  }

  const isAmbiguous =
    AMBIGUOUS_NUMBER_PATTERN.test(number) &&
    !COMMA_GROUPED_AMOUNT_PATTERN.test(amountText) &&
    hasMinorUnits(currency);
  return isAmbiguous ? { error: 'ambiguousAmount' } : parseNumber(number);
}

export function sumAmounts(amounts: string[]): string {
  return amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed(2);
}
