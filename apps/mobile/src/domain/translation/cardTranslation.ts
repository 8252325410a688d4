/** What a card translates, and when. */
import type { Capture, Translation, TranslationBlock } from '../capture';
import { getCardFields } from '../fields/cardValues';
import { getKindDefinition, hasField } from '../kinds/kindDefinitions';
import { listPlainLines } from '../markdown';
import { analyzePage } from './textBlocks';
import { listWords } from './textMetrics';

const SENTENCE_BREAK_PATTERN = /(?<=[.!?。！？])\n/;
const PARAGRAPH_BREAK_PATTERN = /\n(?!\p{Ll})/u;

/** Returns null if the stored lines are not those that the card's text was read from. */
function listPrintedBlocks(capture: Capture): string[] | null {
  const { textLines, imageWidth: width, imageHeight: height } = capture;
  const { recognizedText } = capture.firstPageReading ?? capture;
  const hasLines =
    textLines.length > 0 && textLines.every(({ text }) => recognizedText.includes(text));
  if (!hasLines) return null;
  const laterPagesText = capture.recognizedText.slice(recognizedText.length);
  return [
    ...analyzePage(textLines, { width, height }).blocks.map(({ text }) => text),
    ...laterPagesText.split(PARAGRAPH_BREAK_PATTERN),
  ];
}

function listSourceTexts(capture: Capture): (string | null | undefined)[] {
  const { kind, edits, recognizedText } = capture;
  const { title, body, items = [] } = getCardFields(capture);
  // The recognized text of a Wi-Fi capture holds the password.
  if (hasField(kind, 'password')) return [];
  if (hasField(kind, 'dishes') && items.length > 0) {
    return items.flatMap(({ name, description }) => [name, description]);
  }
  if (!hasField(kind, 'body')) {
    return listPrintedBlocks(capture) ?? recognizedText.split(PARAGRAPH_BREAK_PATTERN);
  }

  const bodyText = listPlainLines(body ?? '').join('\n');
  if (!getKindDefinition(kind).isTranslatedAsPrinted) {
    return [title, ...bodyText.split(PARAGRAPH_BREAK_PATTERN)];
  }

  const printedBlocks = 'title' in edits || 'body' in edits ? null : listPrintedBlocks(capture);
  return printedBlocks ?? `${title ?? ''}\n${bodyText}`.split(SENTENCE_BREAK_PATTERN);
}

/** Uses the edited fields where they hold the capture's text, and the recognized text elsewhere. */
export function listCardBlocks(capture: Capture): string[] {
  return [...new Set(listSourceTexts(capture).flatMap((text) => text?.trim() || []))];
}

/** Freeze stores this, and the card fills it from the text of the frozen photo. */
export function createPendingTranslation(targetLang: string): Translation {
  return { blocks: [], targetLang, isApproximate: false };
}

export function getPendingTargetLang({ translation }: Capture): string | null {
  return translation?.blocks.length === 0 ? translation.targetLang : null;
}

function hasUntranslatedPage(capture: Capture, targetLang: string): boolean {
  const { firstPageReading, translation } = capture;
  if (!firstPageReading || translation?.targetLang !== targetLang) return false;
  const sources = translation.blocks.map(({ source }) => source);
  return listCardBlocks(capture).some((text) => !sources.includes(text));
}

/** Whether the card translates itself: after Freeze, as a foreign menu or sign, or for a new page. */
export function needsAutomaticTranslation(capture: Capture, defaultTargetLang: string): boolean {
  const { kind, sourceLang, translation } = capture;
  const pendingTargetLang = getPendingTargetLang(capture);
  if (sourceLang === (pendingTargetLang ?? defaultTargetLang)) return false;
  if (hasUntranslatedPage(capture, defaultTargetLang)) return true;
  const { isTranslatedAutomatically = false } = getKindDefinition(kind);
  const isRequested = translation
    ? pendingTargetLang !== null
    : isTranslatedAutomatically && sourceLang !== null;
  return isRequested && listCardBlocks(capture).length > 0;
}

/** Release 1.0.0 stored no `isDeclined`, so its unchanged blocks count if they have a word. */
export function isUntranslated({ source, target, isDeclined }: TranslationBlock): boolean {
  return (isDeclined ?? source === target) && listWords(source).length > 0;
}

export function hasTranslatedBlock(blocks: TranslationBlock[] = []): boolean {
  return blocks.some(({ source, target }) => source !== target);
}
