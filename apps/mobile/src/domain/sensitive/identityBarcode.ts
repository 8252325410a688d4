/** The file type, then a six-digit issuer number and a two-digit version. */
const AAMVA_HEADER = /^[^a-z\d]{0,8}(?:ANSI ?|AAMVA)\d{8}/i;
const AAMVA_LICENCE_NUMBER = /(?:^|DL|ID)DAQ\w/m;
const AAMVA_BIRTH_DATE = /^DBB\d{8}/m;
const AADHAAR_ROOT_ELEMENT = '<PrintLetterBarcodeData';

/** Recognizes the PDF417 code of North American licences and IDs, and the Aadhaar XML QR code. */
export function isIdentityBarcode(payload: string): boolean {
  return (
    AAMVA_HEADER.test(payload) ||
    (AAMVA_LICENCE_NUMBER.test(payload) && AAMVA_BIRTH_DATE.test(payload)) ||
    payload.includes(AADHAAR_ROOT_ELEMENT)
  );
}
