import type { ApiClient } from '@/api/apiClient';
import type { TranslateReply, TranslateRequest } from '@/api/generated';
import { API_LIMITS } from '@/api/generated/constants.gen';
import type { RequestOptions } from '@/api/sendRequest';

const { maxBlockCount, maxBlockLength } = API_LIMITS;
/** Matches up to `maxBlockLength` characters, ending at a word boundary where there is one. */
const BLOCK_PATTERN = new RegExp(
  `\\S.{0,${maxBlockLength - 1}}(?=\\s|$)|\\S{1,${maxBlockLength}}`,
  'gu',
);

/** Translates any number of blocks of any length, within the API's limits for one request. */
export async function translateAllBlocks(
  api: ApiClient,
  request: TranslateRequest,
  options?: RequestOptions,
): Promise<Omit<TranslateReply, 'declinedIndexes'>> {
  const blocks = request.blocks.flatMap((block) => block.match(BLOCK_PATTERN) ?? []);
  const replies: TranslateReply[] = [];
  for (let offset = 0; offset < blocks.length; offset += maxBlockCount) {
    const batch = blocks.slice(offset, offset + maxBlockCount);
    replies.push(await api.translateBlocks({ ...request, blocks: batch }, options));
  }
  return {
    blocks: replies.flatMap((reply) => reply.blocks),
    sourceLang: replies[0]?.sourceLang ?? null,
    isApproximate: replies.some((reply) => reply.isApproximate),
  };
}
