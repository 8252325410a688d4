import { ApiError } from '@/api/apiError';
import type { TranslationBlock } from '@/domain/capture';
import { getTitleFieldId } from '@/domain/kinds/kindDefinitions';
import {
  getPendingTargetLang,
  hasTranslatedBlock,
  isUntranslated,
  listCardBlocks,
} from '@/domain/translation/cardTranslation';
import { i18n } from '@/i18n/i18n';
import { getLanguageName } from '@/i18n/languageNames';
import { updateCapture } from '@/storage/captures';
import { assertOnline } from '../assertOnline';
import {
  declineBlock,
  type ServerTranslation,
  translateOnPhone,
  translateOnServer,
} from '../translation';
import type { WorkflowContext } from '../workflowContext';
import type { ActionDefinition, WriteResult } from './actionDefinition';

type TranslationInput = { blocks: string[]; targetLang: string };

/** A failed request declines every block, which leaves them all to the phone. */
async function requestTranslation(
  { api, services }: WorkflowContext,
  input: TranslationInput,
): Promise<ServerTranslation & { error?: ApiError }> {
  try {
    assertOnline(services);
    return await translateOnServer(api, input);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const blocks = input.blocks.map(declineBlock);
    return { blocks, sourceLang: null, isApproximate: false, error };
  }
}

function describeResult(blocks: TranslationBlock[], targetLang: string): WriteResult {
  const language = getLanguageName(targetLang);
  const count = blocks.filter(isUntranslated).length;
  if (!hasTranslatedBlock(blocks)) {
    const key = count > 0 ? 'translationCard.declined' : 'actions.translate.unchanged';
    return { status: 'failed', message: i18n.t(key, { language }), revokesCompletion: true };
  }
  if (count > 0) {
    const message = i18n.t('translationCard.partlyCreated', { language, count });
    return { status: 'written', message, targetId: null, effect: 'partlyTranslated' };
  }
  const message = i18n.t('actions.translate.created', { language });
  return { status: 'written', message, targetId: null };
}

export const translateAction: ActionDefinition<TranslationInput> = {
  readInput(capture, settings) {
    const blocks = listCardBlocks(capture);
    if (blocks.length === 0) return { missingFieldId: getTitleFieldId(capture.kind) };
    return { input: { blocks, targetLang: getPendingTargetLang(capture) ?? settings.targetLang } };
  },

  async writeEntry(context, { capture, input }) {
    const { targetLang } = input;
    const { error, isApproximate, ...reply } = await requestTranslation(context, input);
    const blocks = await translateOnPhone(context.services.translator, reply.blocks, {
      sourceLang: capture.sourceLang ?? reply.sourceLang,
      targetLang,
    });

    const hasFailed = error !== undefined && !hasTranslatedBlock(blocks);
    if (hasFailed && hasTranslatedBlock(capture.translation?.blocks)) throw error;
    // Untranslated blocks are stored too, so that the card can hand them to a translator app.
    const translation = {
      blocks,
      targetLang,
      isApproximate: isApproximate && hasTranslatedBlock(reply.blocks),
    };
    await updateCapture(context.database, capture.id, () => ({ translation }));
    if (hasFailed) throw error;
    return describeResult(blocks, targetLang);
  },
};
