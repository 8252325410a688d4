/** What live translation shows for a frame, given the translations that have arrived so far. */
import type { BoundingBox } from '@/api/generated';
import type { Translation } from '../capture';
import type { Size } from '../imageGeometry';
import { type Frame, listTranslatableTexts } from './frame';
import type { CachedTranslation, TranslationCache } from './translationCache';

type RequestFailure = 'offline' | 'failed';

export type OverlayStatus =
  | Exclude<Frame['type'], 'text'>
  | CachedTranslation['type']
  | RequestFailure
  | 'unstable'
  | 'translating';

/** `target` is null for a line that has no translation, such as a price or a name. */
type OverlayLine = { source: string; target: string | null; boundingBox: BoundingBox };

export type Overlay = {
  status: OverlayStatus;
  frameSize: Size;
  lines: OverlayLine[];
  detectedLang: string | null;
  isApproximate: boolean;
};

export type LoopState = { frame: Frame; isStable: boolean; failure: RequestFailure | null };

export const EMPTY_OVERLAY: Overlay = {
  status: 'empty',
  frameSize: { width: 1, height: 1 },
  lines: [],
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

/** An undefined entry of `results` is a text that the server has not answered for. */
function getTextStatus(
  { isStable, failure }: LoopState,
  results: (CachedTranslation | undefined)[],
): OverlayStatus {
  const resultTypes = results.map((result) => result?.type);
  const isIncomplete = resultTypes.includes(undefined);
  if (!isStable) return 'unstable';
  if (isIncomplete && failure) return failure;
  if (resultTypes.includes('translated')) return 'translated';
  if (isIncomplete) return 'translating';
  return resultTypes.includes('unsupportedLanguage') ? 'unsupportedLanguage' : 'unchanged';
}

export function buildOverlay(state: LoopState, cache: TranslationCache): Overlay {
  const { frame } = state;
  if (frame.type !== 'text') return { ...EMPTY_OVERLAY, status: frame.type };

  const results = listTranslatableTexts(frame).map((text) => cache.get(text));
  const translations = results.filter((result) => result?.type === 'translated');
  return {
    status: getTextStatus(state, results),
    frameSize: frame.size,
    lines: frame.lines.map(({ text, boundingBox }) => {
      const result = cache.get(text);
      const target = result?.type === 'translated' ? result.target : null;
      return { source: text, target, boundingBox };
    }),
    detectedLang: findMostFrequentValue(translations.flatMap(({ sourceLang }) => sourceLang ?? [])),
    isApproximate: translations.some(({ isApproximate }) => isApproximate),
  };
}

/** Returns the pairs that Freeze stores, or undefined if no line has been translated. */
export function getOverlayTranslation(
  { lines, isApproximate }: Overlay,
  targetLang: string,
): Translation | undefined {
  const targetsBySource = new Map(lines.map(({ source, target }) => [source, target]));
  const blocks = [...targetsBySource].flatMap(([source, target]) =>
    target === null ? [] : { source, target },
  );
  return blocks.length > 0 ? { blocks, targetLang, isApproximate } : undefined;
}
