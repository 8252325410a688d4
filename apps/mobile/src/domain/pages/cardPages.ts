/** The changes to a card when one of its pages is read or removed. */
import { type Capture, type CaptureChanges, hasAcceptedReply, type PageReading } from '../capture';
import { getKindDefinition } from '../kinds/kindDefinitions';
import { listCardBlocks } from '../translation/cardTranslation';
import { mergeReadings, PAGE_NAMES_KEY } from './mergeReadings';
import { rebaseEdits } from './rebaseEdits';

export const MAX_PAGE_COUNT = 5;

export function canAddPage({ kind, state }: Capture, laterPageCount: number): boolean {
  const hasRoom = 1 + laterPageCount < MAX_PAGE_COUNT;
  return state.status === 'ready' && getKindDefinition(kind).addsPages !== undefined && hasRoom;
}

/** False for a page with a Wi-Fi code, which is ready without having been uploaded. */
export function isPageMerged(page: Capture): boolean {
  return page.state.status === 'ready' && hasAcceptedReply(page);
}

function hasLatinLetter(text: string): boolean {
  return /[a-z]/i.test(text);
}

/**
 * Returns `name` as the other side of a bilingual card prints it. A second name in the same script
 * is more often a branch, a slogan or another person.
 */
export function findNameInOtherScript({ alternatives }: Capture, name: string): string | undefined {
  return alternatives[PAGE_NAMES_KEY]?.find(
    (pageName) => hasLatinLetter(pageName) !== hasLatinLetter(name),
  );
}

function getFirstPageReading(card: Capture): PageReading {
  const { fields, uncertainFields, alternatives, fieldRegions, recognizedText } =
    card.firstPageReading ?? card;
  return { fields, uncertainFields, alternatives, fieldRegions, recognizedText };
}

/** Merges from the first page's own values, so the result does not depend on the replies' order. */
export function mergePages(card: Capture, laterPages: Capture[]): CaptureChanges {
  const firstPageReading = getFirstPageReading(card);
  const mergedPages = laterPages.filter(isPageMerged);
  if (mergedPages.length === 0) return { ...firstPageReading, firstPageReading: null };
  return { ...mergeReadings(card.kind, firstPageReading, mergedPages), firstPageReading };
}

function omitRemovedBlocks(card: Capture, newCard: Capture): Capture['translation'] {
  const { translation } = card;
  if (!translation?.blocks.length) return translation;
  const [oldTexts, newTexts] = [listCardBlocks(card), listCardBlocks(newCard)];
  const blocks = translation.blocks.filter(
    ({ source }) => newTexts.includes(source) || !oldTexts.includes(source),
  );
  return blocks.length > 0 ? { ...translation, blocks } : null;
}

/** `mergePages` for a page that was added or removed, which the edits and the translation follow. */
export function mergeChangedPages(card: Capture, laterPages: Capture[]): CaptureChanges {
  const reading = mergePages(card, laterPages);
  const changes = { ...reading, ...rebaseEdits(card, reading.fields ?? null) };
  return { ...changes, translation: omitRemovedBlocks(card, { ...card, ...changes }) };
}
