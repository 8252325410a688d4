/** The columns of `captures` that lists filter by or show, computed from the others. */
import { getLastAgendaDate, listAgendaItems } from '@/domain/agenda';
import type { Capture } from '@/domain/capture';
import { isToDo } from '@/domain/cardActions';
import { getCardTitle, getDisplayValue } from '@/domain/fields/cardValues';
import { getFieldDescriptor } from '@/domain/fields/descriptors';
import { listFieldPaths } from '@/domain/fields/drafts';
import { type FieldPath, getTextFormat } from '@/domain/fields/fieldPath';
import { getLastToDoDate, listKeyValues } from '@/domain/keyValues';
import { buildSearchText } from '@/domain/searchText';
import { formatFieldValue } from '@/i18n/fieldText';
import { formatDate, formatTime } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import type { captures } from './schema';

/** Increase it when a rule or a searchable string changes. Launch then rebuilds the older rows. */
export const DERIVED_VERSION = 2;
export const STALE_DERIVED_VERSION = 0;

type DerivedColumns = Pick<
  typeof captures.$inferSelect,
  | 'title'
  | 'searchText'
  | 'isToDo'
  | 'lastToDoDate'
  | 'keyValues'
  | 'agenda'
  | 'lastAgendaDate'
  | 'derivedVersion'
>;

function removeSeparators(text: string): string {
  return text.replace(/[\s-]/g, '');
}

function isDatePath({ fieldId, cell }: FieldPath): boolean {
  const { type } = getFieldDescriptor(fieldId);
  return type === 'date' || type === 'dateTime' || cell?.column === 'start';
}

/** Returns a value as it is stored, as the card shows it, and as people type it. */
function listValueSpellings(capture: Capture, path: FieldPath): string[] {
  const value = getDisplayValue(capture, path);
  if (value === '') return [];
  if (isDatePath(path)) return [value, formatDate(value, 'EEEE d MMMM'), formatTime(value)];
  const format = getTextFormat(path);
  const hasDigitGroups = format === 'phone' || format === 'reference' || format === 'code';
  return [value, hasDigitGroups ? removeSeparators(value) : formatFieldValue(capture, path)];
}

function listSearchValues(capture: Capture): string[] {
  const kindName = capture.state.status === 'ready' ? i18n.t(`kinds.${capture.kind}.name`) : '';
  return [
    kindName,
    removeSeparators(kindName),
    capture.tag ?? '',
    ...listFieldPaths(capture).flatMap((path) => listValueSpellings(capture, path)),
    ...(capture.translation?.blocks.map(({ target }) => target) ?? []),
    capture.recognizedText || capture.textLines.map(({ text }) => text).join('\n'),
  ];
}

export function getDerivedColumns(capture: Capture): DerivedColumns {
  const hasCard = capture.state.status === 'ready' && !capture.parentId;
  const agenda = hasCard ? listAgendaItems(capture) : [];
  const keyValues = hasCard ? listKeyValues(capture) : [];
  return {
    title: getCardTitle(capture),
    searchText: buildSearchText(listSearchValues(capture)),
    isToDo: hasCard && isToDo(capture),
    lastToDoDate: getLastToDoDate(keyValues),
    keyValues,
    agenda,
    lastAgendaDate: getLastAgendaDate(agenda),
    derivedVersion: DERIVED_VERSION,
  };
}
