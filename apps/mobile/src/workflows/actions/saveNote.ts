import type { Capture } from '@/domain/capture';
import { type FieldId, getFieldDescriptor } from '@/domain/fields/descriptors';
import type { Note } from '@/domain/note';
import { i18n } from '@/i18n/i18n';
import { findNote, saveNote } from '@/storage/notes';
import type { ActionDefinition } from './actionDefinition';
import { getEntryTitle, listDetailFieldIds, listFieldTexts } from './cardText';

type NoteInput = Pick<Note, 'title' | 'body'>;

function formatList(items: string[]): string {
  return items.map((item) => `- ${item.replaceAll('\n', '\n  ')}`).join('\n');
}

function formatSection(heading: string, items: string[]): string {
  return items.length > 0 ? `## ${heading}\n\n${formatList(items)}` : '';
}

/** The short fields as one list, then the body, each table and the translation as sections. */
function buildNoteBody(capture: Capture): string {
  const getLabel = (id: FieldId): string => i18n.t(`fields.${id}.label`);
  const details: string[] = [];
  const sections: string[] = [];
  for (const id of listDetailFieldIds(capture)) {
    const texts = listFieldTexts(capture, id);
    if (id === 'body') sections.push(...texts);
    else if (getFieldDescriptor(id).type === 'table') {
      sections.push(formatSection(getLabel(id), texts));
    } else details.push(...texts.map((text) => `**${getLabel(id)}:** ${text}`));
  }
  const translatedBlocks = capture.translation?.blocks ?? [];
  const translationSection = formatSection(
    i18n.t('result.translation'),
    translatedBlocks
      .filter(({ source, target }) => source !== target)
      .map(({ source, target }) => `${target}\n${source}`),
  );
  return [formatList(details), ...sections, translationSection].filter(Boolean).join('\n\n');
}

export const saveNoteAction: ActionDefinition<NoteInput> = {
  validatedFieldIds: [],

  readInput: (capture) => ({
    input: { title: getEntryTitle(capture), body: buildNoteBody(capture) },
  }),

  hasEntry: async ({ database }, id) => (await findNote(database, id)) !== null,

  async writeEntry({ database, services }, { capture, input, previous }) {
    const now = services.clock.getNow();
    const note = previous && (await findNote(database, previous.targetId));
    if (note && note.title === previous.input.title && note.body === previous.input.body) {
      await saveNote(database, { ...note, ...input, updatedAt: now });
      return { status: 'written', message: i18n.t('actions.saveNote.updated'), targetId: note.id };
    }

    // A note that the user has edited since is never overwritten.
    const id = services.createUuid();
    await saveNote(database, {
      ...input,
      id,
      captureId: capture.id,
      createdAt: now,
      updatedAt: now,
    });
    const message = i18n.t(`actions.saveNote.${note ? 'createdCopy' : 'created'}`);
    return { status: 'written', message, targetId: id };
  },
};
