import type { ApiClient } from '@/api/apiClient';
import type { TranslateReply, TranslateRequest } from '@/api/generated';
import type { RequestOptions } from '@/api/sendRequest';

const MAX_BLOCKS_PER_REQUEST = 200;
/** Matches up to the API's 500 characters a block, ending at a word boundary where there is one. */
const BLOCK_PATTERN = /\S.{0,499}(?=\s|$)|\S{1,500}/gu;

/** Translates any number of blocks of any length, within the API's limits for one request. */
export async function translateAllBlocks(
  api: ApiClient,
  request: TranslateRequest,
  options?: RequestOptions,
): Promise<TranslateReply> {
  const blocks = request.blocks.flatMap((block) => block.match(BLOCK_PATTERN) ?? []);
  const replies: TranslateReply[] = [];
  for (let offset = 0; offset < blocks.length; offset += MAX_BLOCKS_PER_REQUEST) {
    const batch = blocks.slice(offset, offset + MAX_BLOCKS_PER_REQUEST);
    replies.push(await api.translateBlocks({ ...request, blocks: batch }, options));
  }
  return {
    blocks: replies.flatMap((reply) => reply.blocks),
    sourceLang: replies[0]?.sourceLang ?? null,
    isApproximate: replies.some((reply) => reply.isApproximate),
  };
}
