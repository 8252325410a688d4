/** The phone's own apps, which actions write to. The caller has obtained the permission. */
import type { CalendarEvent, Reminder, ReminderTime } from '@/domain/calendarEvent';
import type { ContactDetails } from '@/domain/contact';
import type { ContactSummary } from '@/domain/contactMatch';
import type { WifiNetwork } from '@/domain/wifi';
import type { PermissionName } from './system';

export type Contacts = {
  listContacts: () => Promise<ContactSummary[]>;
  /** Returns null if the contact has been deleted. */
  getContact: (id: string) => Promise<ContactDetails | null>;
  /** Returns the new contact's id. */
  createContact: (details: ContactDetails) => Promise<string>;
  /** Writes only what differs between `before` and `after`. */
  updateContact: (id: string, before: ContactDetails, after: ContactDetails) => Promise<void>;
  openContact: (id: string) => Promise<void>;
};

/** An event or a reminder. */
export type EntrySummary = { id: string; title: string; notes: string };

export type Calendar = {
  /** Searches all of the phone's calendars. */
  listEventsWithSameStart: (event: CalendarEvent) => Promise<EntrySummary[]>;
  /** Updates the event `existingId`, or creates one if that is null. Returns the event's id. */
  saveEvent: (event: CalendarEvent, existingId: string | null) => Promise<string>;
  hasEvent: (id: string) => Promise<boolean>;
  openEvent: (id: string) => Promise<void>;
};

/** Android has no reminders store: a dated reminder goes to the calendar, an undated one is shared. */
type SavedReminder =
  { destination: 'reminders' | 'calendar'; id: string } | { destination: 'shareSheet'; id: null };

export type Reminders = {
  /** The permission of the store that holds the reminders. */
  storePermission: PermissionName;
  canStoreUndated: boolean;
  /** Returns the open reminders that ring at `time`, or those without a date if it has none. */
  listRemindersDueAt: (time: ReminderTime) => Promise<EntrySummary[]>;
  /** Updates the reminder `existingId`, or creates one if that is null. A dated one has an alert. */
  saveReminder: (reminder: Reminder, existingId: string | null) => Promise<SavedReminder>;
  hasReminder: (id: string) => Promise<boolean>;
  deleteReminder: (id: string) => Promise<void>;
  openReminder: (id: string) => Promise<void>;
};

/**
 * `saved`: the system stored the network and connects by itself. `declined`: the user dismissed
 * the system's confirmation. `failed`: a wrong password, which the system does not distinguish
 * from a network out of range. `unsupported`: the network must be joined in the system settings.
 */
export type WifiJoinResult = 'joined' | 'saved' | 'declined' | 'failed' | 'unsupported';

export type Wifi = {
  joinNetwork: (network: WifiNetwork) => Promise<WifiJoinResult>;
  openWifiSettings: () => Promise<void>;
};
