/**
 * Reads a record of version 1. Its `input` held the text that was written, with English labels
 * and formats. Those are frozen here: they must not follow the app's strings or formatters.
 */
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import {
  type ActionInput,
  type CardAction,
  COMPLETED_ACTION_VERSION,
  type CompletedAction,
} from '@/domain/completedAction';
import {
  type ContactDetails,
  type ContactListKey,
  createContactLists,
  EMPTY_CONTACT,
  toContactEntry,
} from '@/domain/contact';
import type { RawValues } from '@/domain/fields/rawValues';
import { hasMinorUnits } from '@/domain/money';

type Version1Record = CompletedAction & { addedInput?: ActionInput };

const FIELD_LABELS =
  'Address|All day|Booking reference|Category|Company|Currency|Date|Directions|Dishes|Email|Ends|Expires|Flight|From|Gate|Hidden network|Items|Job title|Location|Notes|Password|Phone|Price|Seat|Security|Starts|Strength|Tax included|Text|Time zone|To|Total|WPA3 only|Website';
/** A section heading, or the list markers and labels at the start of a line. */
const MARKUP_PATTERN = new RegExp(
  String.raw`^## (Dishes|Items|Translation)$|^([- ]|(\*\*)?(${FIELD_LABELS}):(\*\*)?)+`,
);
/** The entry of a card without a title was named after its kind. */
const KIND_NAME_PATTERN =
  /^(Business card|Receipt|Poster|Chat screenshot|Boarding pass|Menu|Sign|Medicine|Document|Whiteboard|Wi-Fi|Price or label)$/;

function formatDay(value: string): string {
  const [date = '', time] = value.split('T');
  const day = format(parseISO(date), 'EEE d MMM yyyy');
  return time ? `${day}, ${time.slice(0, 'HH:mm'.length)}` : day;
}

function formatAmount(value: string, currency: string | undefined): string {
  const amount = Number(value);
  const minimumFractionDigits = hasMinorUnits(currency) || !Number.isInteger(amount) ? 2 : 0;
  return amount.toLocaleString('en', { minimumFractionDigits });
}

function formatValue(fieldId: string, value: string, currency: string | undefined): string {
  if (['start', 'end', 'date', 'expiryDate'].includes(fieldId)) return formatDay(value);
  if (['total', 'tax', 'price'].includes(fieldId)) return formatAmount(value, currency);
  if (['allDay', 'isHidden', 'isWpa3'].includes(fieldId)) return 'Yes';
  if (fieldId === 'category') return value.charAt(0).toUpperCase() + value.slice(1);
  return fieldId === 'security' && value === 'nopass' ? 'No password' : value;
}

/** Sorts the lines, because the order of a kind's fields may have changed. */
function removeMarkup(text: string): string {
  const lines = text.split('\n').map((line) => line.replace(MARKUP_PATTERN, ''));
  return lines.filter(Boolean).sort().join('\n');
}

/** Returns the raw values of `currentInput` if `text` was written from them, and none otherwise. */
function recoverRawValues(text: unknown, currentInput: ActionInput): ActionInput {
  const { details = {}, translatedTexts = [] } = currentInput as {
    details?: RawValues;
    translatedTexts?: string[];
  };
  const valueTexts = Object.entries(details).flatMap(([fieldId, values]) =>
    values.map((value) => formatValue(fieldId, value, details.currency?.[0])),
  );
  const currentText = [...valueTexts, ...translatedTexts].join('\n');
  const isCurrent = removeMarkup(String(text)) === removeMarkup(currentText);
  return isCurrent ? { details, translatedTexts } : { outdatedText: true };
}

function recoverTitle(title: unknown, currentTitle: unknown): unknown {
  return currentTitle === '' && KIND_NAME_PATTERN.test(String(title)) ? '' : title;
}

/** Version 1 had no prefix, suffix or labels. */
function upgradeContact(contact: ActionInput = {}): ContactDetails {
  const lists: Partial<Record<ContactListKey, string[]>> = contact;
  const entries = createContactLists(
    (key) => lists[key]?.map((value) => toContactEntry(value)) ?? [],
  );
  return { ...EMPTY_CONTACT, ...contact, ...entries };
}

function upgradeValues(
  type: CardAction,
  { input, addedInput }: Version1Record,
  currentInput: ActionInput,
): Pick<CompletedAction, 'input' | 'output'> {
  switch (type) {
    case 'addContact':
      return { input: upgradeContact(input), output: upgradeContact(addedInput) };
    case 'logExpense':
      return { input: { ...input, merchant: recoverTitle(input.merchant, currentInput.merchant) } };
    case 'createEvent':
    case 'createReminder':
    case 'saveNote': {
      const { title, notes, body, ...rawInput } = input;
      return {
        input: {
          ...rawInput,
          title: recoverTitle(title, currentInput.title),
          ...recoverRawValues(notes ?? body, currentInput),
          // Version 1 stored its default time, the card's start, like a picked one.
          ...(currentInput.lead === 'default' && { lead: 'default', dueAt: null }),
        },
        output: type === 'saveNote' ? input : undefined,
      };
    }
    default:
      return { input };
  }
}

/** `currentInput` is what the action reads from the card now. */
export function upgradeCompletedAction(
  type: CardAction,
  record: CompletedAction,
  currentInput: ActionInput,
): CompletedAction {
  if (record.version !== undefined) return record;
  const values = upgradeValues(type, record, currentInput);
  return { version: COMPLETED_ACTION_VERSION, targetId: record.targetId, ...values };
}
