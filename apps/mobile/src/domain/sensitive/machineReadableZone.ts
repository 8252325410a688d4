/**
 * Finds the machine-readable zone of a passport, visa or identity card (ICAO 9303), or the
 * one-line zone of a driving licence (ISO 18013).
 */

export type ZoneMatch = 'complete' | 'partial' | 'none';

/** A whole line has 30, 36 or 44 characters; recognizers drop part of a run of fillers. */
const MIN_LINE_LENGTH = 18;
const CHECK_DIGIT_WEIGHTS = [7, 3, 1];

const FILLER_HOMOGLYPHS = /[«‹〈く]/g;
const ZONE_CHARACTERS = new RegExp(`[a-z\\d<]{${MIN_LINE_LENGTH},}`, 'g');
/** The document code, a filler and the issuing state, then a name or a document number. */
const DOCUMENT_HEADER = /^[pvia]<(?:[a-z0]{3}|d<<)[a-z\d]{2}/;
/** Names that one or two fillers separate, or a padded number. Arrows on a sign have neither. */
const DELIMITED_FIELD = /[a-z\d]{2}<{1,2}[a-z\d]|\d{6}<{6}/;
/** Recognizers read some fillers as K, C or L. */
const FILLER_RUN = /<<<|[<kcl]{6}/;
/** P, a filler that is misread or lost, the state and the surname, then the given names. */
const PASSPORT_NAMES = /^p.?[a-z0]{5,}(?:<[a-z]+)*(?:<<|<[kc]|[kc]<)[a-z]{2}/m;
/** A passport's first line in which only the padding is read as fillers. */
const PADDED_PASSPORT_LINE = /^p[a-z0]{10,}<[<kcl]{12,}$/;
/** D, the version, the issuing state, 24 characters of the state's choice and a check digit. */
const LICENCE_LINE = /^d[1ilt][a-z]{3}(?=.*\d{4})[a-z\d<]{22,26}\d$/;
/** YYMMDD and a check digit. */
const DATE_FIELD = '(\\d\\d[01]\\d[0-3]\\d\\d)';
const BIRTH_DATE_AND_SEX = new RegExp(`${DATE_FIELD}[mf]\\d`);
/** The birth date, the sex and the expiry date. */
const DATE_FIELDS = new RegExp(`${DATE_FIELD}[mfx<]${DATE_FIELD}`);

export function matchMachineReadableZone(normalizedText: string): ZoneMatch {
  const text = normalizedText.replace(FILLER_HOMOGLYPHS, '<');
  const matches = (text.replaceAll(' ', '').match(ZONE_CHARACTERS) ?? [])
    .map(matchZoneLine)
    .filter((match) => match !== 'none');
  // Tested with the spaces, which a sign has around its arrows.
  if (PASSPORT_NAMES.test(text)) matches.push('partial');

  if (matches.length > 1) return 'complete';
  return matches[0] ?? 'none';
}

function matchZoneLine(line: string): ZoneMatch {
  const numericLine = line.replaceAll('o', '0').replace(/[il]/g, '1');
  if (DATE_FIELDS.exec(numericLine)?.slice(1).every(hasValidCheckDigit)) return 'complete';
  if (DOCUMENT_HEADER.test(line)) return line.includes('<<') ? 'complete' : 'partial';
  if (LICENCE_LINE.test(line))
    return hasValidCheckDigit(`d1${line.slice(2)}`) ? 'complete' : 'partial';

  const isDataLine = line.includes('<') && BIRTH_DATE_AND_SEX.test(numericLine);
  const isPaddedLine = FILLER_RUN.test(line) && DELIMITED_FIELD.test(line);
  return isDataLine || isPaddedLine || PADDED_PASSPORT_LINE.test(line) ? 'partial' : 'none';
}

/** A letter has its value in base 36, and a filler is 0. */
function hasValidCheckDigit(field: string): boolean {
  const values = [...field.slice(0, -1).replaceAll('<', '0')].map((character) =>
    parseInt(character, 36),
  );
  const sum = values.reduce(
    (total, value, index) =>
      total + value * (CHECK_DIGIT_WEIGHTS[index % CHECK_DIGIT_WEIGHTS.length] ?? 0),
    0,
  );
  return field.endsWith(String(sum % 10));
}
