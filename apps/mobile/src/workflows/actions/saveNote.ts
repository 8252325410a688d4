import { type Capture, isTextUnreadable } from '@/domain/capture';
import { getCardTitle } from '@/domain/fields/cardValues';
import { isValueUncertain } from '@/domain/fields/editing';
import { type RawValues, readRawValues } from '@/domain/fields/rawValues';
import type { Note } from '@/domain/note';
import { i18n } from '@/i18n/i18n';
import { findNote, saveNote } from '@/storage/notes';
import type { WorkflowContext } from '../workflowContext';
import type { ActionDefinition } from './actionDefinition';
import {
  formatCardMarkdown,
  getEntryTitle,
  listDetailFieldIds,
  listTranslatedTexts,
} from './cardText';

type NoteInput = { title: string; details: RawValues; translatedTexts: string[] };
type NoteContent = Pick<Note, 'title' | 'body'>;

/** A note has no Check tag, so it does not take a title that was guessed from unreadable text. */
function getNoteTitle(capture: Capture): string {
  const isTitleUnreadable =
    isTextUnreadable(capture) && isValueUncertain(capture, { fieldId: 'title' });
  return isTitleUnreadable ? i18n.t(`kinds.${capture.kind}.name`) : getEntryTitle(capture);
}

/** Returns the id of the new note. */
export async function createCaptureNote(
  { database, services }: WorkflowContext,
  captureId: string,
  content: NoteContent,
): Promise<string> {
  const id = services.createUuid();
  const now = services.clock.getNow();
  await saveNote(database, {
    ...content,
    id,
    captureId,
    imagePath: null,
    createdAt: now,
    updatedAt: now,
  });
  return id;
}

export const saveNoteAction: ActionDefinition<NoteInput, NoteContent> = {
  readInput: (capture) => ({
    input: {
      title: getCardTitle(capture),
      details: readRawValues(capture, listDetailFieldIds(capture)),
      translatedTexts: listTranslatedTexts(capture),
    },
  }),

  hasEntry: async ({ database }, id) => (await findNote(database, id)) !== null,

  async writeEntry(context, { capture, previous }) {
    const { database, services } = context;
    const output = { title: getNoteTitle(capture), body: formatCardMarkdown(capture) };
    const note = previous && (await findNote(database, previous.targetId));
    if (note && note.title === previous.output?.title && note.body === previous.output.body) {
      await saveNote(database, { ...note, ...output, updatedAt: services.clock.getNow() });
      const message = i18n.t('actions.saveNote.updated');
      return { status: 'written', message, targetId: note.id, output };
    }

    // A note that the user has edited since is never overwritten.
    const id = await createCaptureNote(context, capture.id, output);
    const message = i18n.t(`actions.saveNote.${note ? 'createdCopy' : 'created'}`);
    return { status: 'written', message, targetId: id, output };
  },
};
