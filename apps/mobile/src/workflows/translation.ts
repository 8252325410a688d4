import type { ApiClient } from '@/api/apiClient';
import type { TranslateRequest } from '@/api/generated';
import { API_LIMITS } from '@/api/generated/constants.gen';
import type { RequestOptions } from '@/api/sendRequest';
import type { TranslationBlock } from '@/domain/capture';
import { isUntranslated } from '@/domain/translation/cardTranslation';
import { unwrapLines } from '@/domain/translation/textBlocks';
import type { LanguagePair, Translator } from '@/services/translator';

const { maxBlockCount, maxBlockLength } = API_LIMITS;
/** Matches up to `maxBlockLength` characters, ending with a sentence or else a word if possible. */
const PIECE_PATTERN = new RegExp(
  [
    `\\S[^]{0,${maxBlockLength - 1}}(?:$|(?<=。)|(?<=[.!?])(?=\\s))`,
    `\\S[^]{0,${maxBlockLength - 1}}(?=\\s)`,
    `\\S{1,${maxBlockLength}}`,
  ].join('|'),
  'gu',
);

export type ServerTranslation = {
  blocks: TranslationBlock[];
  sourceLang: string | null;
  isApproximate: boolean;
};

export function declineBlock(source: string): TranslationBlock {
  return { source, target: source, isDeclined: true };
}

function splitPieces(block: string): string[] {
  return block.match(PIECE_PATTERN) ?? [];
}

/**
 * Translates any number of blocks of any length, within the API's limits for one request. A long
 * block is sent in pieces, and is declined as a whole if one of them is.
 */
export async function translateOnServer(
  api: ApiClient,
  request: TranslateRequest,
  options?: RequestOptions,
): Promise<ServerTranslation> {
  const pieces = request.blocks.flatMap(splitPieces);
  const targetsByPiece = new Map<string, string>();
  let sourceLang: string | null = null;
  let isApproximate = false;
  for (let offset = 0; offset < pieces.length; offset += maxBlockCount) {
    const batch = pieces.slice(offset, offset + maxBlockCount);
    const reply = await api.translateBlocks({ ...request, blocks: batch }, options);
    for (const [index, { source, target }] of reply.blocks.entries()) {
      const isDeclined = reply.declinedIndexes?.includes(index) ?? target === source;
      if (!isDeclined) targetsByPiece.set(source, target);
    }
    sourceLang ??= reply.sourceLang;
    isApproximate ||= reply.isApproximate;
  }

  const blocks = request.blocks.map((source) => {
    const targets = splitPieces(source).map((piece) => targetsByPiece.get(piece));
    if (targets.includes(undefined)) return declineBlock(source);
    return { source, target: targets.join(' '), isDeclined: false };
  });
  return { blocks, sourceLang, isApproximate };
}

/** Returns `blocks` with the untranslated ones replaced, if the phone can translate them. */
export async function translateOnPhone(
  translator: Translator,
  blocks: TranslationBlock[],
  { sourceLang, targetLang }: LanguagePair,
): Promise<TranslationBlock[]> {
  const untranslatedBlocks = blocks.filter(isUntranslated);
  if (untranslatedBlocks.length === 0) return blocks;
  const targets = await translator.translateTexts(
    untranslatedBlocks.map(({ source }) => unwrapLines(source)),
    // The main language of a bilingual sign can be the target.
    { sourceLang: sourceLang === targetLang ? null : sourceLang, targetLang },
  );
  return blocks.map((block) => {
    const target = targets?.[untranslatedBlocks.indexOf(block)];
    return target ? { source: block.source, target, isDeclined: false } : block;
  });
}
