/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Drops case, accents and typographic quotes, so that "caffe" finds "Caffè". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđı]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

function toSearchTokens(text: string): string {
  return normalizeSearchText(text)
    .replace(/[\s/_,·()-]+/g, ' ')
    .trim();
}

/** Returns the items that contain `query`. Whole words come first, so "EST" finds New York before Budapest. */
export function searchItems<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const term = toSearchTokens(query);
  const getTokens = (item: Item): string => ` ${toSearchTokens(getText(item))} `;
  const matches = items.filter((item) => getTokens(item).includes(term));
  const wholeWordMatches = matches.filter((item) => getTokens(item).includes(` ${term} `));
  return [...new Set([...wholeWordMatches, ...matches])];
}

export function listSearchTerms(text: string): string[] {
  return normalizeSearchText(text).match(/\S+/g) ?? [];
}

/** Adds the stored spelling of a number that is typed like "312-555-0142" or "1204,50". */
export function listTermSpellings(term: string): string[] {
  if (/^\d+,\d{1,2}$/.test(term)) return [term, term.replace(',', '.')];
  if (/^[(+]*\d[\d()/-]*$/.test(term)) return [...new Set([term, term.replace(/[()/-]/g, '')])];
  return [term];
}

/** A search matches each of its terms by itself, so every word needs to be stored only once. */
export function buildSearchText(values: string[]): string {
  return [...new Set(listSearchTerms(values.join(' ')))].join(' ');
}
