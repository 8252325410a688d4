import { getEventInstants } from '@/domain/calendarEvent';
import { formatPersonName } from '@/domain/personName';
import type { AppServices } from '@/services/appServices';

import type { FakeDevice, FakeDeviceState } from './device';

type Collection = 'contacts' | 'events' | 'reminders';
type NativeApps = Pick<AppServices, 'contacts' | 'calendar' | 'reminders' | 'wifi'>;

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
          .map(([id, { title }]) => ({ id, title }));
      },
      saveEvent: async (event, existingId) => saveEntry('events', event, existingId),
      hasEvent: async (id) => id in device.getState().events,
      openEvent: openTarget,
    },
    reminders: {
      getRequiredPermission: () => 'reminders',
      saveReminder: async (reminder, existingId) => ({
        destination: 'reminders',
        id: saveEntry('reminders', reminder, existingId),
      }),
      hasReminder: async (id) => id in device.getState().reminders,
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
