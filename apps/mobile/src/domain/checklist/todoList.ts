/** Reads the list items of a card's body as to-dos. */
import type { Capture } from '../capture';
import { getCardTitle } from '../fields/cardValues';
import { getDraftText } from '../fields/drafts';
import { getKindDefinition } from '../kinds/kindDefinitions';
import { getBlockText, parseMarkdown } from '../markdown';
import { normalizeSearchText } from '../searchText';
import { isItemTicked } from './checklistItem';

export type Todo = {
  key: string;
  title: string;
  detail: string;
  /** The last heading before the item, or "". */
  heading: string;
  hasCheckbox: boolean;
  isTicked: boolean;
};

const TODO_TITLE_PATTERN =
  /\b(to[ -]?dos?|tasks|checklist|action items|aufgaben|a faire|tareas|da fare|tarefas)\b/;

/** A to-do's key is its text, so a repeated item counts once and reordering changes nothing. */
export function listTodos(capture: Capture): Todo[] {
  if (!getKindDefinition(capture.kind).offersTodos) return [];
  const todos = new Map<string, Todo>();
  let heading = '';
  for (const block of parseMarkdown(getDraftText(capture, { fieldId: 'body' }))) {
    const title = getBlockText(block).trim();
    const key = `todo:${normalizeSearchText(title)}`;
    if (block.type === 'heading') heading = title;
    if (block.type !== 'listItem' || title === '' || todos.has(key)) continue;
    todos.set(key, {
      key,
      title,
      detail: block.detail,
      heading,
      hasCheckbox: block.isDone !== undefined,
      isTicked: isItemTicked(capture, key, !block.isDone),
    });
  }
  return [...todos.values()];
}

/** Whether the page is a to-do list, as opposed to a text that contains a list. */
export function isTodoList(capture: Capture): boolean {
  return (
    listTodos(capture).some(({ hasCheckbox }) => hasCheckbox) ||
    TODO_TITLE_PATTERN.test(normalizeSearchText(getCardTitle(capture)))
  );
}
