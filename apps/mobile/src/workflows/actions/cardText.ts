/** A card's values as text, for the entries that have no field of their own for them. */
import type { Capture } from '@/domain/capture';
import { listScheduleEntries } from '@/domain/checklist/scheduleEntries';
import { getCardFields, getCardTitle } from '@/domain/fields/cardValues';
import { type FieldId, getFieldDescriptor } from '@/domain/fields/descriptors';
import { hasInvalidIban, isValueUncertain } from '@/domain/fields/editing';
import { listRawValues } from '@/domain/fields/rawValues';
import { getKindDefinition } from '@/domain/kinds/kindDefinitions';
import { formatFieldValue, getFieldText } from '@/i18n/fieldText';
import { i18n } from '@/i18n/i18n';
import { formatPhone } from '@/i18n/phoneText';
import { formatEntryLine } from '@/i18n/scheduleText';

export function getEntryTitle(capture: Capture): string {
  return getCardTitle(capture) || i18n.t(`kinds.${capture.kind}.name`);
}

/** Returns the ids of the fields below the card's title. */
export function listDetailFieldIds({ kind }: Capture): FieldId[] {
  return getKindDefinition(kind).fieldIds.slice(1);
}

/** A code is copied from an entry as from the card, so the card's warning goes with it. */
function appendCodeWarning(capture: Capture, fieldId: FieldId, text: string): string {
  const isCode = getFieldDescriptor(fieldId).rowAction === 'copy';
  if (!isCode || !isValueUncertain(capture, { fieldId })) return text;
  const problem = hasInvalidIban(capture, { fieldId }) ? 'invalidIban' : 'uncertain';
  return i18n.t(`actions.flaggedCode.${problem}`, { text });
}

/** Returns one text for a filled field, and one for each entry of a list or table. */
function listFieldTexts(capture: Capture, fieldId: FieldId): string[] {
  if (fieldId === 'phones') return getCardFields(capture).phoneDetails?.map(formatPhone) ?? [];
  if (fieldId === 'events') return listScheduleEntries(capture).map(formatEntryLine);
  if ('columns' in getFieldDescriptor(fieldId)) return listRawValues(capture, fieldId);
  const text = formatFieldValue(capture, { fieldId });
  return text ? [appendCodeWarning(capture, fieldId, text)] : [];
}

function getLabel(capture: Capture, fieldId: FieldId): string {
  return getFieldText(capture, { fieldId }).label;
}

/** Returns lines such as "Seat: 17C". */
export function listLabelledLines(capture: Capture, fieldIds: readonly FieldId[]): string[] {
  return fieldIds.flatMap((fieldId) =>
    listFieldTexts(capture, fieldId).map((text) => `${getLabel(capture, fieldId)}: ${text}`),
  );
}

/** Returns each block's translation, or `declinedLabel`, with its source on a second line. */
export function listTranslatedTexts({ translation }: Capture, declinedLabel = ''): string[] {
  return (translation?.blocks ?? [])
    .filter(({ source, target, isDeclined }) => isDeclined || source !== target)
    .map(({ source, target, isDeclined }) => `${isDeclined ? declinedLabel : target}\n${source}`);
}

function formatList(items: string[]): string {
  return items.map((item) => `- ${item.replaceAll('\n', '\n  ')}`).join('\n');
}

function formatSection(heading: string, items: string[]): string {
  return items.length > 0 ? `## ${heading}\n\n${formatList(items)}` : '';
}

/** The short fields as one list, then the body, each table and the translation as sections. */
export function formatCardMarkdown(capture: Capture): string {
  const details: string[] = [];
  const sections: string[] = [];
  for (const id of listDetailFieldIds(capture)) {
    const texts = listFieldTexts(capture, id);
    if (id === 'body') sections.push(...texts);
    else if (['table', 'eventList'].includes(getFieldDescriptor(id).type)) {
      sections.push(formatSection(getLabel(capture, id), texts));
    } else details.push(...texts.map((text) => `**${getLabel(capture, id)}:** ${text}`));
  }
  const translation = formatSection(
    i18n.t('result.translation'),
    listTranslatedTexts(capture, i18n.t('translationCard.untranslated')),
  );
  return [formatList(details), ...sections, translation].filter(Boolean).join('\n\n');
}
