/** Stores "Met at" as a labelled date on iOS, whose notes need an entitlement, and in Android's note. */
import type { Contact, CreateContactRecord, NewDate } from 'expo-contacts';
import { Platform } from 'react-native';

import { type ContactEntry, includesEntry } from '@/domain/contact';
import {
  formatMeeting,
  formatMeetingLabel,
  parseMeeting,
  parseMeetingLabel,
} from '@/i18n/meetingText';

type MeetingChanges = { added: ContactEntry[]; removed: ContactEntry[] };

type MeetingStore = {
  toRecord: (meetings: ContactEntry[]) => Pick<CreateContactRecord, 'dates' | 'note'>;
  readMeetings: (contact: Contact) => Promise<ContactEntry[]>;
  /** Keeps every other date, and every other line of the note. */
  updateMeetings: (contact: Contact, changes: MeetingChanges) => Promise<void>;
};

function toNativeDate({ value, label: localDate }: ContactEntry): NewDate {
  const [year = 0, month = 0, day = 0] = localDate.split('-').map(Number);
  return { label: formatMeetingLabel(value), date: { year, month, day } };
}

function readNativeDate({ label = '', date }: NewDate): ContactEntry | null {
  const value = parseMeetingLabel(label);
  if (value === null || !date?.year) return null;
  const parts = [date.year, date.month, date.day].map((part) => String(part).padStart(2, '0'));
  return { value, label: parts.join('-') };
}

const dateStore: MeetingStore = {
  toRecord: (meetings) => ({ dates: meetings.map(toNativeDate) }),

  readMeetings: async (contact) =>
    (await contact.getDates()).flatMap((date) => readNativeDate(date) ?? []),

  async updateMeetings(contact, { added, removed }) {
    for (const meeting of added) await contact.addDate(toNativeDate(meeting));
    for (const date of await contact.getDates()) {
      const meeting = readNativeDate(date);
      if (meeting && includesEntry(removed, meeting)) await contact.deleteDate(date);
    }
  },
};

async function readNoteLines(contact: Contact): Promise<string[]> {
  const note = await contact.getNote();
  return note ? note.split('\n') : [];
}

const noteStore: MeetingStore = {
  toRecord: (meetings) => ({ note: meetings.map(formatMeeting).join('\n') }),

  readMeetings: async (contact) =>
    (await readNoteLines(contact)).flatMap((line) => parseMeeting(line) ?? []),

  async updateMeetings(contact, { added, removed }) {
    const removedLines = removed.map(formatMeeting);
    const keptLines = (await readNoteLines(contact)).filter((line) => !removedLines.includes(line));
    const note = [...keptLines, ...added.map(formatMeeting)].join('\n');
    if (!(await contact.setNote(note || null))) throw new Error('setNote updated no row');
  },
};

export function getMeetingStore(): MeetingStore {
  return Platform.OS === 'android' ? noteStore : dateStore;
}
