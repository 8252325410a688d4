export type PersonName = { givenName: string; familyName: string };

const HONORIFICS_PATTERN =
  /^((mr|mrs|ms|mx|miss|dr|dra|prof|sir|rev|herr|frau|mme|mlle|sr|sra|sig|dott|dott\.ssa|ing|ir|drs|med)\.?\s+)+/i;
/** Case-sensitive, because "Ma" and "Do" are family names. */
const SUFFIXES_PATTERN =
  /([,\s]+(Jr|Sr|II|III|IV|Ph\.?D|M\.?D|D\.?D\.?S|DMD|DVM|MBA|[BM]\.?Sc|CPA|CFA|PMP|RN|Esq)\.?)+$/;
/** Any abbreviations in capitals that follow a full name and a comma, such as ", JD, P.E.". */
const CREDENTIALS_PATTERN = /^([^,]+ [^,]+)(,\s*([A-Z]\.?){2,5})+$/;
const FAMILY_NAME_PARTICLE_PATTERN =
  /^(van|von|vom|zu|zur|de|den|der|del|della|des|di|da|das|do|dos|du|la|le|ten|ter|te|bin|binti|al|el|st\.?)$/i;
/** Kanji, hiragana and Hangul names put the family name first. */
const FAMILY_NAME_FIRST_PATTERN = /^[\u3005\u3040-\u309f\u3400-\u9fff\uac00-\ud7af\s]+$/;

export function splitPersonName(fullName: string): PersonName {
  const name = fullName
    .trim()
    .replace(HONORIFICS_PATTERN, '')
    .replace(SUFFIXES_PATTERN, '')
    .replace(CREDENTIALS_PATTERN, '$1');

  const [beforeComma = '', ...afterComma] = name.split(/\s*,\s*/);
  if (afterComma.length > 0) return { givenName: afterComma.join(' '), familyName: beforeComma };

  const tokens = name.split(/\s+/);
  if (FAMILY_NAME_FIRST_PATTERN.test(name)) {
    const [familyName = '', ...givenNames] = tokens;
    return { givenName: givenNames.join(' '), familyName };
  }

  const particleIndex = tokens.findIndex(
    (token, index) => index > 0 && FAMILY_NAME_PARTICLE_PATTERN.test(token),
  );
  const familyNameIndex = particleIndex > 0 ? particleIndex : Math.max(1, tokens.length - 1);
  return {
    givenName: tokens.slice(0, familyNameIndex).join(' '),
    familyName: tokens.slice(familyNameIndex).join(' '),
  };
}
