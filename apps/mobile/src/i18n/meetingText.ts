/** The text of "Met at" in the phone's contacts, which an update has to read back. */
import type { ContactEntry } from '@/domain/contact';
import { i18n } from './i18n';

const DATED_LINE_PATTERN = /^(.+) \((\d{4}-\d\d-\d\d)\)$/;

export function formatMeetingLabel(occasion: string): string {
  return `${i18n.t('tags.contact.label')} ${occasion}`;
}

/** Returns the occasion, or null if `label` is not from `formatMeetingLabel`. */
export function parseMeetingLabel(label: string): string | null {
  const prefix = formatMeetingLabel('');
  return label.startsWith(prefix) ? label.slice(prefix.length) : null;
}

export function formatMeeting({ value: occasion, label: date }: ContactEntry): string {
  return `${formatMeetingLabel(occasion)} (${date})`;
}

/** Returns null if `line` is not from `formatMeeting`. */
export function parseMeeting(line: string): ContactEntry | null {
  const [, label = '', date = ''] = DATED_LINE_PATTERN.exec(line) ?? [];
  const occasion = parseMeetingLabel(label);
  return occasion === null ? null : { value: occasion, label: date };
}
