/** A missing part is the empty string. */
export type PersonName = { prefix: string; givenName: string; familyName: string; suffix: string };

const TITLE_PATTERN =
  /^(mr|mrs|ms|mx|miss|dr|dra|prof|professor|sir|dame|rev|herr|frau|mme|mlle|sr|sra|srta|dott|dott\.ssa|drs)\.?$/i;
/** These are titles only with a full stop, because "Med", "Mag" and "Ing" are given names. */
const ABBREVIATED_TITLE_PATTERN =
  /^((adv|arch|avv|capt|dent|dipl|dr|eng|fr|habil|hon|ing|ir|jur|lic|mag|med|nat|phil|rer|sig|univ|vet)\.-?)+$/i;
/** Case-sensitive, because "Ma" and "Do" are family names. */
const SUFFIX_PATTERN =
  /^([JS][Rr]|II|III|IV|Esq|P[Hh]\.?D|Pharm\.?D|Psy\.?D|Ed\.?D|M\.?D|D\.?D\.?S|DMD|DVM|MBA|[BM]\.?(Sc|Eng)|CPA|CFA|PMP|RN)\.?$/;
/** A short abbreviation with two or more capitals, such as "JD", "P.E.", "CEng" or "FNP-BC". */
const CREDENTIAL_PATTERN = /^(?=[A-Z].*[A-Z])[A-Za-z.®-]{2,8}$/;
const FAMILY_NAME_PARTICLE_PATTERN =
  /^(van|von|vom|zu|zur|de|den|der|del|della|des|di|da|das|do|dos|du|la|le|ten|ter|te|bin|binti|al|el|st\.?)$/i;
/** Kanji, hiragana and Hangul names put the family name first. */
const FAMILY_NAME_FIRST_PATTERN = /^[\u3005\u3040-\u309f\u3400-\u9fff\uac00-\ud7af]+$/;

function isTitle(token: string): boolean {
  return TITLE_PATTERN.test(token) || ABBREVIATED_TITLE_PATTERN.test(token);
}

function isSuffix(token: string): boolean {
  return SUFFIX_PATTERN.test(token);
}

function splitTokens(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/** Separates the leading titles and trailing suffixes. At least one token remains as the name. */
function splitAffixes(text: string): { prefix: string; nameTokens: string[]; suffix: string } {
  const tokens = splitTokens(text);
  const startIndex = tokens.findIndex(
    (token, index) => !isTitle(token) || index === tokens.length - 1,
  );
  const endIndex =
    tokens.findLastIndex((token, index) => !isSuffix(token) || index === startIndex) + 1;
  return {
    prefix: tokens.slice(0, startIndex).join(' '),
    nameTokens: tokens.slice(startIndex, endIndex),
    suffix: tokens.slice(endIndex).join(' '),
  };
}

function splitNameTokens(tokens: string[]): Pick<PersonName, 'givenName' | 'familyName'> {
  if (FAMILY_NAME_FIRST_PATTERN.test(tokens.join(''))) {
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

/** Whether `part`, which follows `nameTokens` and a comma, is a given name as in "Okafor, Nia". */
function isGivenNamePart(part: string, nameTokens: string[]): boolean {
  const tokens = splitTokens(part);
  if (tokens.every(isSuffix)) return false;
  const followsFullName =
    nameTokens.length > 1 && !FAMILY_NAME_PARTICLE_PATTERN.test(nameTokens[0] ?? '');
  return !(followsFullName && tokens.every((token) => CREDENTIAL_PATTERN.test(token)));
}

function joinParts(parts: string[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Every token of `fullName` is in one part of the result. */
export function splitPersonName(fullName: string): PersonName {
  const [firstPart = '', secondPart = '', ...otherParts] = fullName.trim().split(/\s*,\s*/);
  const { prefix, nameTokens, suffix } = splitAffixes(firstPart);
  if (!isGivenNamePart(secondPart, nameTokens)) {
    return {
      prefix,
      ...splitNameTokens(nameTokens),
      suffix: joinParts([suffix, secondPart, ...otherParts], ', '),
    };
  }
  const givenPart = splitAffixes(secondPart);
  return {
    prefix: joinParts([prefix, givenPart.prefix], ' '),
    givenName: givenPart.nameTokens.join(' '),
    familyName: nameTokens.join(' '),
    suffix: joinParts([suffix, givenPart.suffix, ...otherParts], ', '),
  };
}

export function formatPersonName({ prefix, givenName, familyName, suffix }: PersonName): string {
  const names = FAMILY_NAME_FIRST_PATTERN.test(familyName + givenName)
    ? [familyName, givenName]
    : [givenName, familyName];
  return joinParts([joinParts([prefix, ...names], ' '), suffix], ', ');
}
