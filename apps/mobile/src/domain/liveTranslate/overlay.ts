/** What live translation shows for a frame, given the translations that have arrived so far. */
import type { Size } from '../imageGeometry';
import type { TextBlock } from '../translation/textBlocks';
import { listWords } from '../translation/textMetrics';
import { type Frame, listTranslatableTexts } from './frame';
import type { CachedTranslation, TranslationCache } from './translationCache';

/** Nearly every menu has a name that is declined, which is not worth a warning. */
const MAX_NAME_WORD_COUNT = 3;

type RequestFailure = 'offline' | 'failed';

export type OverlayStatus =
  | Exclude<Frame['type'], 'text'>
  | CachedTranslation['type']
  | RequestFailure
  | 'partlyTranslated'
  | 'unstable'
  | 'translating';

/** `target` is null for a block that has no translation, such as a price or a name. */
type OverlayBlock = TextBlock & { target: string | null };

export type Overlay = {
  status: OverlayStatus;
  frameSize: Size;
  rotationDegrees: number;
  tiltDegrees: number;
  blocks: OverlayBlock[];
  detectedLang: string | null;
  isApproximate: boolean;
};

export type LoopState = { frame: Frame; isStable: boolean; failure: RequestFailure | null };

export const EMPTY_OVERLAY: Overlay = {
  status: 'empty',
  frameSize: { width: 1, height: 1 },
  rotationDegrees: 0,
  tiltDegrees: 0,
  blocks: [],
  detectedLang: null,
  isApproximate: false,
};

function findMostFrequentValue(values: string[]): string | null {
  const countValue = (value: string): number => values.filter((other) => other === value).length;
  const rankedValues = [...new Set(values)].sort(
    (first, second) => countValue(second) - countValue(first),
  );
  return rankedValues[0] ?? null;
}

function getTextStatus(
  { frame, isStable, failure }: LoopState,
  cache: TranslationCache,
): OverlayStatus {
  const texts = listTranslatableTexts(frame);
  const listTextsOfType = (type: CachedTranslation['type']): string[] =>
    texts.filter((text) => cache.get(text)?.type === type);
  const isIncomplete = texts.some((text) => !cache.has(text));
  const declinedTexts = listTextsOfType('declined');

  if (!isStable) return 'unstable';
  if (isIncomplete && failure) return failure;
  if (listTextsOfType('translated').length > 0) {
    const hasSentence = declinedTexts.some((text) => listWords(text).length > MAX_NAME_WORD_COUNT);
    return hasSentence ? 'partlyTranslated' : 'translated';
  }
  if (isIncomplete) return 'translating';
  if (listTextsOfType('unsupportedLanguage').length > 0) return 'unsupportedLanguage';
  return declinedTexts.length > 0 ? 'declined' : 'unchanged';
}

export function buildOverlay(state: LoopState, cache: TranslationCache): Overlay {
  const { frame } = state;
  if (frame.type !== 'text') return { ...EMPTY_OVERLAY, status: frame.type };

  const results = listTranslatableTexts(frame).map((text) => cache.get(text));
  const translations = results.filter((result) => result?.type === 'translated');
  return {
    status: getTextStatus(state, cache),
    frameSize: frame.size,
    rotationDegrees: frame.rotationDegrees,
    tiltDegrees: frame.tiltDegrees,
    blocks: frame.blocks.map((block) => {
      const result = cache.get(block.text);
      return { ...block, target: result?.type === 'translated' ? result.target : null };
    }),
    detectedLang: findMostFrequentValue(translations.flatMap(({ sourceLang }) => sourceLang ?? [])),
    isApproximate: translations.some(({ isApproximate }) => isApproximate),
  };
}
