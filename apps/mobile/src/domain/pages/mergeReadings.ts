/** How the values of a later page combine with those of the pages before it. */
import type { CaptureKind, PhoneDetails } from '@/api/generated';
import type { FieldRegion, PageReading } from '../capture';
import type { FieldDescriptor } from '../fields/descriptors';
import { getKindDescriptors, hasField } from '../kinds/kindDefinitions';
import { isSamePhoneNumber } from '../phoneNumber';
import { normalizeSearchText } from '../searchText';

export const PARAGRAPH_SEPARATOR = '\n\n';
/** One equal row at a page break can be a second purchase. More are an overlap of the photos. */
const MIN_OVERLAP_ROW_COUNT = 2;

/** The key in a merged card's `alternatives` of the names that its pages state with certainty. */
export const PAGE_NAMES_KEY = 'pageNames';

type ExtractedFields = Record<string, unknown>;

/** A `PageReading` whose values are addressed by their names in the API. */
type Reading = {
  fields: ExtractedFields;
  uncertainKeys: Set<string>;
  alternatives: Record<string, string[]>;
  regions: Record<string, FieldRegion>;
};

function toReading(page: PageReading, pageId?: string): Reading {
  const regions = Object.entries(page.fieldRegions).map(([key, box]) => [key, { ...box, pageId }]);
  return {
    fields: { ...page.fields },
    uncertainKeys: new Set(page.uncertainFields),
    alternatives: { ...page.alternatives },
    regions: Object.fromEntries(regions),
  };
}

function getText({ fields }: Reading, key: string): string {
  return typeof fields[key] === 'string' ? fields[key] : '';
}

function getList<Entry>({ fields }: Reading, key: string): Entry[] {
  return Array.isArray(fields[key]) ? fields[key] : [];
}

export function isExtensibleText(descriptor: FieldDescriptor): boolean {
  return descriptor.type === 'text' && ['markdown', 'paragraph'].includes(descriptor.format);
}

/** Whether only one value can be right. A name, by contrast, has a form in each language. */
function isExactValue(descriptor: FieldDescriptor): boolean {
  if (descriptor.type !== 'text') return true;
  return ['amount', 'code', 'reference'].includes(descriptor.format);
}

export function isSameText(descriptor: FieldDescriptor, first: string, second: string): boolean {
  if (descriptor.type === 'phoneList') return isSamePhoneNumber(first, second);
  return normalizeSearchText(first) === normalizeSearchText(second);
}

function addAlternative(card: Reading, key: string, text: string): void {
  card.alternatives[key] = [...new Set([text, ...(card.alternatives[key] ?? [])])];
}

/** Gives the value at `cardKey` the flag, region and alternatives of the one at `pageKey`. */
function copyMetadata(card: Reading, cardKey: string, page: Reading, pageKey: string): void {
  if (page.uncertainKeys.has(pageKey)) card.uncertainKeys.add(cardKey);
  else card.uncertainKeys.delete(cardKey);
  const region = page.regions[pageKey];
  if (region) card.regions[cardKey] = region;
  else delete card.regions[cardKey];
  page.alternatives[pageKey]?.forEach((text) => addAlternative(card, cardKey, text));
}

function copyValue(card: Reading, page: Reading, key: string): void {
  card.fields[key] = page.fields[key];
  if (key === 'start') card.fields.allDay = page.fields.allDay;
  copyMetadata(card, key, page, key);
}

function mergeValue(card: Reading, page: Reading, descriptor: FieldDescriptor): void {
  const key = descriptor.apiName;
  const [cardText, pageText] = [getText(card, key), getText(page, key)];
  if (pageText === '') return;
  if (cardText === '') return copyValue(card, page, key);

  const isPageCertain = !page.uncertainKeys.has(key);
  if (isSameText(descriptor, cardText, pageText)) {
    if (isPageCertain) card.uncertainKeys.delete(key);
  } else if (!isPageCertain || !isExactValue(descriptor)) {
    // An uncertain value without a region is a default, such as the home currency.
    if (isPageCertain || key in page.regions) addAlternative(card, key, pageText);
  } else if (card.uncertainKeys.has(key)) {
    copyValue(card, page, key);
    addAlternative(card, key, cardText);
  } else {
    card.uncertainKeys.add(key);
    addAlternative(card, key, pageText);
  }
}

function extendText(card: Reading, page: Reading, key: string): void {
  const [cardText, pageText] = [getText(card, key), getText(page, key)];
  if (cardText.includes(pageText)) return;
  if (cardText === '') return copyValue(card, page, key);
  card.fields[key] = cardText + PARAGRAPH_SEPARATOR + pageText;
  if (page.uncertainKeys.has(key)) card.uncertainKeys.add(key);
}

function countOverlappingRows(cardRows: unknown[], pageRows: unknown[]): number {
  for (let count = pageRows.length; count >= MIN_OVERLAP_ROW_COUNT; count -= 1) {
    const [cardEnd, pageStart] = [cardRows.slice(-count), pageRows.slice(0, count)];
    if (JSON.stringify(cardEnd) === JSON.stringify(pageStart)) return count;
  }
  return 0;
}

function appendEntry(card: Reading, page: Reading, key: string, pageIndex: number): void {
  const entries = getList(card, key);
  card.fields[key] = [...entries, getList(page, key)[pageIndex]];
  copyMetadata(card, `${key}.${entries.length}`, page, `${key}.${pageIndex}`);
}

function extendTable(card: Reading, page: Reading, key: string): void {
  const pageRows = getList(page, key);
  const firstIndex = countOverlappingRows(getList(card, key), pageRows);
  for (let index = firstIndex; index < pageRows.length; index += 1) {
    appendEntry(card, page, key, index);
  }
}

function extendList(card: Reading, page: Reading, descriptor: FieldDescriptor): void {
  const key = descriptor.apiName;
  const cardTexts = getList<string>(card, key);
  for (const [index, text] of getList<string>(page, key).entries()) {
    const cardIndex = cardTexts.findIndex((cardText) => isSameText(descriptor, cardText, text));
    if (cardIndex === -1) appendEntry(card, page, key, index);
    else if (cardTexts[cardIndex] !== text) addAlternative(card, `${key}.${cardIndex}`, text);
  }
  if (descriptor.type === 'phoneList') {
    card.fields.phoneDetails = [card, page].flatMap((reading) =>
      getList<PhoneDetails>(reading, 'phoneDetails'),
    );
  }
}

/** What the server takes for the title of a later page is the start of that page's text. */
function moveTitleIntoBody(card: Reading, page: Reading): void {
  const [title, body] = [getText(page, 'title'), getText(page, 'body')];
  if (['', title].includes(getText(card, 'title'))) return;
  page.fields.title = null;
  if (!body.includes(title)) page.fields.body = `${title}${PARAGRAPH_SEPARATOR}${body}`.trim();
}

function mergePage(card: Reading, page: Reading, kind: CaptureKind): void {
  if (hasField(kind, 'body')) moveTitleIntoBody(card, page);
  for (const descriptor of getKindDescriptors(kind)) {
    const { type, apiName } = descriptor;
    if (type === 'list' || type === 'phoneList') extendList(card, page, descriptor);
    else if (type === 'table' || type === 'eventList') extendTable(card, page, apiName);
    else if (type === 'switch' || type === 'choice') card.fields[apiName] ??= page.fields[apiName];
    else if (isExtensibleText(descriptor)) extendText(card, page, apiName);
    else mergeValue(card, page, descriptor);
  }
}

function listCertainNames(pages: PageReading[]): string[] {
  return pages
    .filter(({ uncertainFields }) => !uncertainFields.includes('name'))
    .flatMap((page) => getText(toReading(page), 'name') || []);
}

/** A page that was read as another kind than `kind` contributes only its text. */
export function mergeReadings(
  kind: CaptureKind,
  firstPage: PageReading,
  laterPages: (PageReading & { id: string; kind: CaptureKind })[],
): PageReading {
  const card = toReading(firstPage);
  const sameKindPages = laterPages.filter((page) => page.kind === kind);
  for (const page of sameKindPages) mergePage(card, toReading(page, page.id), kind);
  const pageNames = listCertainNames([firstPage, ...sameKindPages]);
  if (pageNames.length > 0) card.alternatives[PAGE_NAMES_KEY] = pageNames;
  const texts = [firstPage, ...laterPages].map(({ recognizedText }) => recognizedText);
  return {
    fields: card.fields as PageReading['fields'],
    uncertainFields: [...card.uncertainKeys],
    alternatives: card.alternatives,
    fieldRegions: card.regions,
    recognizedText: texts.join('\n'),
  };
}
