import {
  type Calendar,
  CalendarAccessLevel,
  createCalendarAsync,
  EntityTypes,
  getCalendarsAsync,
  getDefaultCalendarAsync,
  SourceType,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { lightColors } from '@/theme/colors';

const LOCAL_CALENDAR_NAME = 'Inkhop';

/** Each weight exceeds the sum of those after it. */
const CALENDAR_WEIGHTS = { visible: 8, primary: 4, synced: 2, onlineAccount: 1 };

function scoreCalendar({ isVisible, isPrimary, isSynced, source }: Calendar): number {
  return (
    (isVisible ? CALENDAR_WEIGHTS.visible : 0) +
    (isPrimary ? CALENDAR_WEIGHTS.primary : 0) +
    (isSynced ? CALENDAR_WEIGHTS.synced : 0) +
    (source.isLocalAccount ? 0 : CALENDAR_WEIGHTS.onlineAccount)
  );
}

function createLocalCalendar(): Promise<string> {
  return createCalendarAsync({
    title: LOCAL_CALENDAR_NAME,
    name: LOCAL_CALENDAR_NAME,
    ownerAccount: LOCAL_CALENDAR_NAME,
    source: { name: LOCAL_CALENDAR_NAME, type: SourceType.LOCAL, isLocalAccount: true },
    color: lightColors.accentFill,
    accessLevel: CalendarAccessLevel.OWNER,
    isVisible: true,
    isSynced: true,
  });
}

export async function getWritableCalendarId(): Promise<string> {
  if (Platform.OS === 'ios') return (await getDefaultCalendarAsync()).id;

  // Android has no default calendar, and a phone without an account has no calendar at all.
  const calendars = await getCalendarsAsync(EntityTypes.EVENT);
  const [preferredCalendar] = calendars
    .filter(({ allowsModifications }) => allowsModifications)
    .sort((first, second) => scoreCalendar(second) - scoreCalendar(first));
  return preferredCalendar?.id ?? createLocalCalendar();
}
