import { getEventInstants, type Reminder } from '@/domain/calendarEvent';
import { formatPersonName } from '@/domain/personName';
import { formatTime } from '@/i18n/formatters';
import type { AppServices } from '@/services/appServices';

import type { FakeDevice, FakeDeviceState } from './device';

type Collection = 'contacts' | 'events' | 'reminders';
type NativeApps = Pick<AppServices, 'contacts' | 'calendar' | 'reminders' | 'wifi'>;

function isDueAt(reminder: Reminder, dueAt: string | null): boolean {
  if (!reminder.dailyRecurrence || !reminder.dueAt || !dueAt) return reminder.dueAt === dueAt;
  return formatTime(reminder.dueAt) === formatTime(dueAt);
}

export function createFakeNativeApps(device: FakeDevice): NativeApps {
  function saveEntry<Name extends Collection>(
    collection: Name,
    entry: FakeDeviceState[Name][string],
    existingId: string | null,
  ): string {
    const state = device.getState();
    const createdEntryCount = state.createdEntryCount + (existingId ? 0 : 1);
    const id = existingId ?? `entry-${createdEntryCount}`;
    device.setState({ [collection]: { ...state[collection], [id]: entry }, createdEntryCount });
    return id;
  }

  async function openTarget(id: string): Promise<void> {
    device.setState({ openedTarget: { id } });
  }

  return {
    contacts: {
      listContacts: async () =>
        Object.entries(device.getState().contacts).map(([id, contact]) => ({
          id,
          fullName: formatPersonName(contact),
          company: contact.company,
          phones: contact.phones,
          emails: contact.emails,
        })),
      getContact: async (id) => device.getState().contacts[id] ?? null,
      createContact: async (details) => saveEntry('contacts', details, null),
      async updateContact(id, _before, after) {
        saveEntry('contacts', after, id);
      },
      openContact: openTarget,
    },
    calendar: {
      async listEventsWithSameStart(event) {
        const startTime = getEventInstants(event).startDate.getTime();
        return Object.entries(device.getState().events)
          .filter(([, stored]) => getEventInstants(stored).startDate.getTime() === startTime)
          .map(([id, { title, notes }]) => ({ id, title, notes }));
      },
      async saveEvent(event, existingId) {
        if (device.getState().rejectedEventTitles.includes(event.title)) {
          throw new Error('event.title is in rejectedEventTitles');
        }
        return saveEntry('events', event, existingId);
      },
      hasEvent: async (id) => id in device.getState().events,
      openEvent: openTarget,
    },
    reminders: {
      storePermission: 'reminders',
      canStoreUndated: true,
      listRemindersDueAt: async ({ dueAt }) =>
        Object.entries(device.getState().reminders)
          .filter(([, stored]) => isDueAt(stored, dueAt))
          .map(([id, { title, notes }]) => ({ id, title, notes })),
      saveReminder: async (reminder, existingId) => ({
        destination: 'reminders',
        id: saveEntry('reminders', reminder, existingId),
      }),
      hasReminder: async (id) => id in device.getState().reminders,
      async deleteReminder(id) {
        const reminders = { ...device.getState().reminders };
        delete reminders[id];
        device.setState({ reminders });
      },
      openReminder: openTarget,
    },
    wifi: {
      async joinNetwork(network) {
        const result = device.getState().wifiJoinResult;
        if (result === 'joined' || result === 'saved') device.setState({ joinedNetwork: network });
        return result;
      },
      openWifiSettings: () => openTarget('wifiSettings'),
    },
  };
}
