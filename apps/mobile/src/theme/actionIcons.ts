import type { CardAction } from '@/domain/completedAction';
import type { IconName } from './icons';

export const ACTION_ICONS: Record<CardAction, IconName> = {
  addContact: 'userPlus',
  createEvent: 'calendarPlus',
  createEvents: 'calendarPlus',
  createReminder: 'bell',
  createDoseReminders: 'repeat',
  createTodoReminders: 'taskList',
  logExpense: 'wallet',
  saveNote: 'notes',
  joinWifi: 'wifi',
  translate: 'translate',
};
