import type { Capture } from '@/domain/capture';
import { listUncertainSourceFieldIds } from '@/domain/chatSources';
import { getFieldText } from './fieldText';
import { i18n } from './i18n';

/** The server does not know which values the card flags. Returns "" if the answer uses none. */
export function getAnswerWarning(capture: Capture, sourceFields: string[]): string {
  const labels = listUncertainSourceFieldIds(capture, sourceFields).map(
    (fieldId) => getFieldText(capture, { fieldId }).label,
  );
  return labels.length > 0 ? i18n.t('chat.uncertainFields', { fields: labels.join(', ') }) : '';
}
