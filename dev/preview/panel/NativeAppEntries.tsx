import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  type CalendarEvent,
  getEventInstants,
  type Reminder,
  toInstant,
} from '@/domain/calendarEvent';
import type { ContactDetails } from '@/domain/contact';
import { toLocalDateTime } from '@/domain/localTime';
import { formatPersonName } from '@/domain/personName';
import { formatDate, formatDateTime } from '@/i18n/formatters';
import { formatMeeting } from '@/i18n/meetingText';

import { device } from '../previewState';

/** The first line is the entry's title. */
type Entry = { id: string; lines: (string | null)[]; url?: string };

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

function EntryList({ title, entries }: { title: string; entries: Entry[] }): ReactNode {
  const openedId = useStore(device, ({ openedTarget }) => openedTarget?.id);
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {entries.length === 0 && <p>Empty</p>}
      {entries.map(({ id, lines, url }) => (
        <article
          key={id}
          aria-current={id === openedId}
          ref={id === openedId ? scrollIntoView : null}
        >
          {lines.filter(Boolean).join('\n')}
          {url && (
            <a href={url} target="_blank" rel="noreferrer">
              {'\nOpen, then print to PDF'}
            </a>
          )}
        </article>
      ))}
    </section>
  );
}

/** As a calendar app shows it: in the phone's time zone. */
function formatInstant(instant: Date): string {
  return formatDateTime(toLocalDateTime(instant));
}

function formatEventTime(event: CalendarEvent): string {
  if (event.allDay) {
    return `All day, ${formatDate(event.start)} to ${formatDate(event.end ?? event.start)}`;
  }
  const { startDate, endDate } = getEventInstants(event);
  return `${formatInstant(startDate)} to ${formatInstant(endDate)}`;
}

function listReminderLines(reminder: Reminder): string[] {
  const { title, dueAt, timeZone, dailyRecurrence, notes } = reminder;
  const duration = dailyRecurrence?.count ? `for ${dailyRecurrence.count} days` : 'without end';
  return [
    title,
    dueAt ? formatInstant(toInstant(dueAt, timeZone)) : 'No date',
    dailyRecurrence ? `Daily, ${duration}` : '',
    notes,
  ];
}

function listContactLines(contact: ContactDetails): string[] {
  const { company, jobTitle, phones, emails, websites, addresses } = contact;
  // A contact that release 1.0.0 left in the browser's storage has neither.
  const { nicknames = [], meetings = [] } = contact;
  return [
    formatPersonName(contact),
    ...nicknames.map(({ value }) => value),
    company,
    jobTitle,
    ...phones.map(({ value, label }) => `${value} (${label})`),
    ...[...emails, ...websites, ...addresses].map(({ value }) => value),
    ...meetings.map(formatMeeting),
  ];
}

export function NativeAppEntries(): ReactNode {
  const { contacts, events, reminders, joinedNetwork, sharedItems, clipboardText } =
    useStore(device);
  const entriesByApp: Record<string, Entry[]> = {
    Contacts: Object.entries(contacts).map(([id, contact]) => ({
      id,
      lines: listContactLines(contact),
    })),
    Calendar: Object.entries(events).map(([id, event]) => ({
      id,
      lines: [event.title, formatEventTime(event), event.location, event.notes],
    })),
    Reminders: Object.entries(reminders).map(([id, reminder]) => ({
      id,
      lines: listReminderLines(reminder),
    })),
    'Joined network': joinedNetwork
      ? [
          {
            id: 'network',
            lines: [joinedNetwork.ssid, joinedNetwork.security, joinedNetwork.password],
          },
        ]
      : [],
    'Share sheet': sharedItems
      .slice(-1)
      .map(({ name, content }) =>
        name.endsWith('.pdf')
          ? { id: name, lines: [name], url: content }
          : { id: name, lines: [name, content] },
      ),
    Clipboard: clipboardText ? [{ id: 'clipboard', lines: [clipboardText] }] : [],
  };
  return Object.entries(entriesByApp).map(([title, entries]) => (
    <EntryList key={title} title={title} entries={entries} />
  ));
}
