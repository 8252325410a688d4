export const notes = {
  note: 'Note',
  untitled: 'Untitled note',
  edited: 'Edited {{time}}',
  emptyBody: 'Nothing here yet. Tap Edit to add some text.',
  edit: 'Edit',
  shareFailed: "Couldn't share this note. Try again.",
  editor: {
    heading: 'Edit note',
    title: 'Title',
    body: 'Text',
    hint: 'Start a line with # for a heading, or with - for a list.',
  },
  deletion: {
    title: 'Delete this note?',
    message: "This can't be undone.",
    confirm: 'Delete note',
  },
} as const;
