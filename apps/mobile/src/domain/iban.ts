import { countrySpecs, isValidIBAN } from 'ibantools';

const IBAN_PATTERN = /^([A-Z]{2})\d\d[A-Z\d]+$/;
/** An account whose length is further than this from its country's IBAN is another type of number. */
const MAX_LENGTH_DIFFERENCE = 4;

/** Whether `account` has the form of an IBAN, and a wrong length or checksum. */
export function isInvalidIban(account: string): boolean {
  const iban = account
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^\s*IBAN|[\s.:-]/g, '');
  const countryCode = IBAN_PATTERN.exec(iban)?.[1];
  const expectedLength = countryCode && countrySpecs[countryCode]?.chars;
  if (!expectedLength) return false;
  return Math.abs(iban.length - expectedLength) <= MAX_LENGTH_DIFFERENCE && !isValidIBAN(iban);
}
