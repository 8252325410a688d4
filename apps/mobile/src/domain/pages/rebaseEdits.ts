/**
 * An edit replaces a whole list or text, and would hide what a later page adds to it. So the
 * entries and paragraphs that a page adds or removes are applied to the edit too.
 */
import isDeepEqual from 'fast-deep-equal';

import type { Capture } from '../capture';
import type { FieldDescriptor, ListEntry } from '../fields/descriptors';
import { getListEntries } from '../fields/drafts';
import { getExtractedText } from '../fields/storedDrafts';
import { carryOverValues } from '../kinds/carryOver';
import { getKindDescriptors } from '../kinds/kindDefinitions';
import { isExtensibleText, isSameText, PARAGRAPH_SEPARATOR } from './mergeReadings';

type UserInput = Pick<Capture, 'edits' | 'confirmedFields'>;
/** The key of each old extracted entry in the new list, or null if its page was removed. */
type KeyMap = Map<string, string | null>;

function listParagraphs(text: string): string[] {
  return text === '' ? [] : text.split(PARAGRAPH_SEPARATOR);
}

export function rebaseText(editedText: string, oldText: string, newText: string): string {
  const [oldParagraphs, newParagraphs] = [listParagraphs(oldText), listParagraphs(newText)];
  const keptParagraphs = listParagraphs(editedText).filter(
    (paragraph) => newParagraphs.includes(paragraph) || !oldParagraphs.includes(paragraph),
  );
  const addedParagraphs = newParagraphs.filter(
    (paragraph) => !oldParagraphs.includes(paragraph) && !keptParagraphs.includes(paragraph),
  );
  return [...keptParagraphs, ...addedParagraphs].join(PARAGRAPH_SEPARATOR);
}

function hasSameValues(first: ListEntry, second: ListEntry): boolean {
  return JSON.stringify(first.values) === JSON.stringify(second.values);
}

/** A later page can add a label to a phone number, which stays the same entry. */
function getIdentity({ values }: ListEntry): string {
  return values.value ?? JSON.stringify(values);
}

function mapEntryKeys(oldEntries: ListEntry[], newEntries: ListEntry[]): KeyMap {
  const unmatchedEntries = new Set(newEntries);
  return new Map(
    oldEntries.map((oldEntry) => {
      const newEntry = [...unmatchedEntries].find(
        (entry) => getIdentity(entry) === getIdentity(oldEntry),
      );
      if (newEntry) unmatchedEntries.delete(newEntry);
      return [oldEntry.key, newEntry?.key ?? null];
    }),
  );
}

/** An index that no longer names an extracted entry could collide with that of an added one. */
function detachKey(key: string, entries: ListEntry[]): string {
  if (!/^\d+$/.test(key)) return key;
  let newKey = `${key}-detached`;
  while (entries.some((entry) => entry.key === newKey)) newKey += '-detached';
  return newKey;
}

function rebaseList(
  descriptor: FieldDescriptor,
  editedEntries: ListEntry[],
  [oldEntries, newEntries]: [ListEntry[], ListEntry[]],
): ListEntry[] {
  const keyMap = mapEntryKeys(oldEntries, newEntries);
  const keptEntries = editedEntries.flatMap((entry) => {
    const newKey = keyMap.get(entry.key);
    if (newKey) return { ...entry, key: newKey };
    const isUnedited = oldEntries.some((old) => old.key === entry.key && hasSameValues(old, entry));
    return isUnedited ? [] : { ...entry, key: detachKey(entry.key, editedEntries) };
  });

  const oldKeys = new Set(keyMap.values());
  const wasTyped = ({ values: { value } }: ListEntry): boolean =>
    value !== undefined &&
    keptEntries.some(({ values }) => isSameText(descriptor, values.value ?? '', value));
  const addedEntries = newEntries.filter((entry) => !oldKeys.has(entry.key) && !wasTyped(entry));
  return [...keptEntries, ...addedEntries];
}

function rebaseConfirmedKeys(valueKeys: string[], apiName: string, keyMap: KeyMap): string[] {
  return valueKeys.flatMap((valueKey) => {
    const [name, entryKey = ''] = valueKey.split('.');
    if (name !== apiName || !keyMap.has(entryKey)) return valueKey;
    const newKey = keyMap.get(entryKey);
    return newKey ? `${name}.${newKey}` : [];
  });
}

/** Returns the input with which `capture` continues once it has `newFields`. */
export function rebaseEdits(capture: Capture, newFields: Capture['fields']): UserInput {
  const { kind } = capture;
  const oldSource = { kind, fields: capture.fields, edits: {} };
  const newSource = { kind, fields: newFields, edits: {} };
  // A confirmed value becomes an edit, so that no page replaces it.
  const input = carryOverValues(capture, kind);

  for (const descriptor of getKindDescriptors(kind)) {
    const { id, apiName } = descriptor;
    const draft = input.edits[id];
    if (Array.isArray(draft)) {
      const [oldEntries, newEntries] = [
        getListEntries(oldSource, id),
        getListEntries(newSource, id),
      ];
      const keyMap = mapEntryKeys(oldEntries, newEntries);
      input.edits[id] = rebaseList(descriptor, draft, [oldEntries, newEntries]);
      input.confirmedFields = rebaseConfirmedKeys(input.confirmedFields, apiName, keyMap);
    } else if (typeof draft === 'string' && isExtensibleText(descriptor)) {
      const oldText = getExtractedText(oldSource, id);
      input.edits[id] = rebaseText(draft, oldText, getExtractedText(newSource, id));
    }
  }
  return input;
}

/** For a card's first reply: adds the entries of its lists to those that the user has typed. */
export function extendTypedLists(capture: Capture, fields: Capture['fields']): Capture['edits'] {
  const edits = { ...capture.edits };
  for (const descriptor of getKindDescriptors(capture.kind)) {
    const { id, type } = descriptor;
    const draft = edits[id];
    if (!Array.isArray(draft) || (type !== 'list' && type !== 'phoneList')) continue;
    const entries = getListEntries({ kind: capture.kind, fields, edits: {} }, id);
    edits[id] = rebaseList(descriptor, draft, [[], entries]);
  }
  return edits;
}

/** Returns the input of `capture` for `current`, a version of it that a reply may have changed. */
export function rebaseInput(
  capture: Capture,
  current: Pick<Capture, 'kind' | 'fields'>,
): UserInput {
  const { kind, fields, edits, confirmedFields } = capture;
  if (kind !== current.kind || isDeepEqual(fields, current.fields)) {
    return { edits, confirmedFields };
  }
  if (fields === null) return { edits: extendTypedLists(capture, current.fields), confirmedFields };
  return rebaseEdits(capture, current.fields);
}
