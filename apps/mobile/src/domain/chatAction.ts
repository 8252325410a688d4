/** What the button under an answer does. */
import type { ChatAction, LocalDateTime } from '@/api/generated';
import type { Capture } from './capture';
import { listCardActions } from './cardActions';
import type { CardAction } from './completedAction';
import { getCardFields } from './fields/cardValues';
import { toMailUrl, toPhoneUrl } from './fields/rowCommand';
import { hasField } from './kinds/kindDefinitions';
import { getDatePart } from './localTime';
import { MORNING_TIME } from './reminders/presets';

export type LinkCommand = {
  target: 'link';
  type: 'call' | 'email';
  recipient: string;
  url: string;
};

/** One of the card's actions. `start`, in the phone's zone, replaces its reminder's time. */
export type CardCommand = { target: 'card'; type: CardAction; start: LocalDateTime | null };

/** An entry that the card's fields do not describe, such as a date inside a letter. */
export type EntryCommand = { target: 'entry' } & (
  | { type: 'createEvent'; title: string | null; start: LocalDateTime; allDay: boolean }
  | { type: 'createReminder'; title: string; start: LocalDateTime | null }
);

/** Drops the values of an event that is the card's own, so that it follows later corrections. */
export function omitCardValues(capture: Capture, action: ChatAction): ChatAction {
  if (action.type !== 'createEvent' || !action.start) return action;
  const knownStart = action.allDay ? getDatePart(action.start) : action.start;
  const isCardEvent = getCardFields(capture).start?.startsWith(knownStart);
  return isCardEvent ? { ...action, title: null, start: null } : action;
}

function resolveLink(
  capture: Capture,
  type: LinkCommand['type'],
  givenRecipient: string | null,
): LinkCommand | null {
  const { phoneDetails, emails } = getCardFields(capture);
  const recipient = givenRecipient ?? (type === 'call' ? phoneDetails?.[0]?.number : emails?.[0]);
  if (!recipient) return null;
  const extension = phoneDetails?.find(({ number }) => number === recipient)?.extension;
  const url = type === 'call' ? toPhoneUrl(recipient, extension) : toMailUrl(recipient);
  return { target: 'link', type, recipient, url };
}

/** Returns null if the card cannot perform `action`, as after a change of its kind. */
export function resolveChatAction(
  capture: Capture,
  action: ChatAction,
  targetLang: string,
): LinkCommand | CardCommand | EntryCommand | null {
  const { type, title, allDay } = action;
  const start = action.start && `${action.start}:00`;
  if (type === 'call' || type === 'email') return resolveLink(capture, type, action.recipient);
  if (type === 'createEvent' && start) return { target: 'entry', type, title, start, allDay };
  if (type === 'createReminder') {
    const dueAt = start && allDay ? `${getDatePart(start)}T${MORNING_TIME}` : start;
    return title
      ? { target: 'entry', type, title, start: dueAt }
      : { target: 'card', type, start: dueAt };
  }

  const isSchedule = type === 'createEvent' && hasField(capture.kind, 'events');
  const cardAction = isSchedule ? 'createEvents' : type;
  const isOffered = listCardActions(capture, targetLang).includes(cardAction);
  return isOffered ? { target: 'card', type: cardAction, start: null } : null;
}
