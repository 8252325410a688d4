/** Finds the machine-readable zone (ICAO 9303) of a passport, visa or identity card. */

export type ZoneMatch = 'complete' | 'partial' | 'none';

/** A whole line has 30, 36 or 44 characters; recognizers drop part of a run of fillers. */
const MIN_LINE_LENGTH = 18;
const CHECK_DIGIT_WEIGHTS = [7, 3, 1, 7, 3, 1];

const FILLER_LOOKALIKES = /[«‹〈く]/g;
const ZONE_CHARACTERS = new RegExp(`[a-z\\d<]{${MIN_LINE_LENGTH},}`, 'g');
/** The document code, a filler and the issuing state, then a name or a document number. */
const DOCUMENT_HEADER = /^[pvia]<(?:[a-z0]{3}|d<<)[a-z\d]{2}/;
/** Names that one or two fillers separate, or a padded number. Arrows on a sign have neither. */
const DELIMITED_FIELD = /[a-z\d]{2}<{1,2}[a-z\d]|\d{6}<{6}/;
/** Recognizers read some fillers as K or C. */
const FILLER_RUN = /<<<|[<kc]{6}/;
/** YYMMDD and a check digit. */
const DATE_FIELD = '(\\d\\d[01]\\d[0-3]\\d\\d)';
const BIRTH_DATE_AND_SEX = new RegExp(`${DATE_FIELD}[mf]\\d`);
/** The birth date, the sex and the expiry date. */
const DATE_FIELDS = new RegExp(`${DATE_FIELD}[mfx<]${DATE_FIELD}`);

export function matchMachineReadableZone(normalizedLines: string[]): ZoneMatch {
  const matches = normalizedLines
    .map((line) => line.replaceAll(' ', '').replace(FILLER_LOOKALIKES, '<'))
    .flatMap((line) => line.match(ZONE_CHARACTERS) ?? [])
    .map(matchZoneLine)
    .filter((match) => match !== 'none');

  if (matches.length > 1) return 'complete';
  return matches[0] ?? 'none';
}

function matchZoneLine(line: string): ZoneMatch {
  const numericLine = line.replaceAll('o', '0').replace(/[il]/g, '1');
  if (DATE_FIELDS.exec(numericLine)?.slice(1).every(hasValidCheckDigit)) return 'complete';
  if (DOCUMENT_HEADER.test(line) && line.includes('<<')) return 'complete';

  const isDataLine = line.includes('<') && BIRTH_DATE_AND_SEX.test(numericLine);
  const isPaddedLine = FILLER_RUN.test(line) && DELIMITED_FIELD.test(line);
  return isDataLine || isPaddedLine ? 'partial' : 'none';
}

function hasValidCheckDigit(dateField: string): boolean {
  const sum = CHECK_DIGIT_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(dateField[index]),
    0,
  );
  return dateField.endsWith(String(sum % 10));
}
