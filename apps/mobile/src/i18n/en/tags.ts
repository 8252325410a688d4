export const tags = {
  contact: {
    label: 'Met at',
    add: 'Add where you met',
    hint: 'Saved with the contact, and found by search.',
    inputLabel: 'Event or place',
    remove: 'Remove',
  },
  expense: {
    label: 'Tag',
    add: 'Add a trip or client',
    hint: 'Groups expenses for a report.',
    inputLabel: 'Trip or client',
    remove: 'Remove tag',
  },
  recent: 'Recent',
} as const;
