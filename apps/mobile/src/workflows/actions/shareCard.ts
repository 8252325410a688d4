import type { Capture } from '@/domain/capture';
import { findInvalidPath } from '@/domain/fields/cardValues';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { formatICalendar, type SharedEvent } from '@/domain/iCalendar';
import { toPlainText } from '@/domain/markdown';
import { formatVCard } from '@/domain/vCard';
import { formatMeeting } from '@/i18n/meetingText';
import type { AppServices } from '@/services/appServices';
import { findCapture } from '@/storage/captures';
import type { WorkflowContext } from '../workflowContext';
import { readContact } from './addContact';
import { formatCardMarkdown, getEntryTitle } from './cardText';
import { buildEvent, readEventInput } from './createEvent';
import { fillEventTitle, listEventItems } from './createEvents';

export type ShareFormat = 'vCard' | 'iCalendar' | 'text' | 'photo';

/** The share sheet does not report whether the user sent anything. */
export type ShareOutcome =
  { status: 'presented' | 'cancelled' } | { status: 'needsValue'; path: FieldPath };

const MAX_FILE_STEM_LENGTH = 50;
const DEFAULT_FILE_STEM = 'Inkhop';

/** A schedule is shared whole, whichever of its entries are ticked. */
function listSharedEvents(capture: Capture): SharedEvent[] {
  const input = readEventInput(capture);
  if (input) return [{ uid: capture.id, event: buildEvent(capture, input) }];
  return listEventItems(capture).map((item) => ({
    uid: `${capture.id}-${item.key}`,
    event: fillEventTitle(item.input),
  }));
}

/** Returns the formats that `capture` has the values for, the most specific one first. */
export function listShareFormats(capture: Capture): ShareFormat[] {
  if (readContact(capture)) return ['vCard', 'text', 'photo'];
  return listSharedEvents(capture).length > 0 ? ['iCalendar', 'text', 'photo'] : ['text', 'photo'];
}

/** A title comes from a photo, so only its letters and digits go into a path. */
function toFileStem(title: string): string {
  const characters = [...title.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')];
  return characters.slice(0, MAX_FILE_STEM_LENGTH).join('').trim() || DEFAULT_FILE_STEM;
}

function presentShareSheet(
  { sharing, fileStore, clock }: AppServices,
  capture: Capture,
  format: ShareFormat,
): Promise<void> {
  const title = getEntryTitle(capture);
  switch (format) {
    case 'vCard': {
      const contact = readContact(capture);
      if (!contact) throw new Error('format vCard requires a card with contact details');
      const content = formatVCard(contact, contact.meetings.map(formatMeeting).join('\n'));
      return sharing.shareFile({ name: `${toFileStem(title)}.vcf`, type: 'text/x-vcard', content });
    }
    case 'iCalendar': {
      const events = listSharedEvents(capture);
      if (events.length === 0) throw new Error('format iCalendar requires a card with a start');
      const content = formatICalendar(events, clock.getNow());
      return sharing.shareFile({
        name: `${toFileStem(title)}.ics`,
        type: 'text/calendar',
        content,
      });
    }
    case 'text': {
      const text = `${title}\n\n${toPlainText(formatCardMarkdown(capture))}`.trim();
      return sharing.shareText({ title, text });
    }
    case 'photo':
      return sharing.sharePhoto(fileStore.getUri(capture.imagePath));
  }
}

export async function shareCard(
  { database, services }: WorkflowContext,
  captureId: string,
  format: ShareFormat,
): Promise<ShareOutcome> {
  const capture = await findCapture(database, captureId);
  if (!capture) return { status: 'cancelled' };
  const invalidPath = findInvalidPath(capture);
  if (invalidPath && format !== 'photo') return { status: 'needsValue', path: invalidPath };
  await presentShareSheet(services, capture, format);
  return { status: 'presented' };
}
