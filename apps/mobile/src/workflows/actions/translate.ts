import type { Capture } from '@/domain/capture';
import { getCardFields } from '@/domain/fields/cardValues';
import { getTitleFieldId, hasField } from '@/domain/kinds/kindDefinitions';
import { listPlainLines } from '@/domain/markdown';
import { i18n } from '@/i18n/i18n';
import { getLanguageName } from '@/i18n/languageNames';
import { updateCapture } from '@/storage/captures';
import { assertOnline } from '../assertOnline';
import { translateAllBlocks } from '../translation';
import type { ActionDefinition } from './actionDefinition';

type TranslationInput = { blocks: string[]; targetLang: string };

/** Uses the edited fields where they hold the capture's text, and the recognized text elsewhere. */
function listSourceTexts(capture: Capture): (string | null | undefined)[] {
  const { title, body, items = [] } = getCardFields(capture);
  // The recognized text of a Wi-Fi capture holds the password.
  if (hasField(capture.kind, 'password')) return [];
  if (hasField(capture.kind, 'dishes') && items.length > 0) {
    return items.flatMap(({ name, description }) => [name, description]);
  }
  if (hasField(capture.kind, 'body')) return [title, ...listPlainLines(body ?? '')];
  return capture.recognizedText.split('\n');
}

export const translateAction: ActionDefinition<TranslationInput> = {
  readInput(capture, { targetLang }) {
    const blocks = [...new Set(listSourceTexts(capture).flatMap((text) => text?.trim() || []))];
    if (blocks.length === 0) return { missingFieldId: getTitleFieldId(capture.kind) };
    return { input: { blocks, targetLang } };
  },

  async writeEntry({ api, database, services }, { capture, input }) {
    assertOnline(services);
    const { blocks, isApproximate } = await translateAllBlocks(api, input);
    const language = getLanguageName(input.targetLang);
    if (blocks.every(({ source, target }) => source === target)) {
      return { status: 'failed', message: i18n.t('actions.translate.unchanged', { language }) };
    }

    const translation = { blocks, isApproximate, targetLang: input.targetLang };
    await updateCapture(database, capture.id, () => ({ translation }));
    const message = i18n.t('actions.translate.created', { language });
    return { status: 'written', message, targetId: null };
  },
};
