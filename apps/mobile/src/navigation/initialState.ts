import type { InitialState } from '@react-navigation/native';

import type { FormDraft } from '@/domain/formDraft';
import type { StackRoutes, TabRoutes } from './routes';

type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

function listFormRoutes({ form, entryId }: FormDraft): StackRoute[] {
  switch (form) {
    case 'note':
      return [
        { name: 'Note', params: { noteId: entryId } },
        { name: 'EditNote', params: { noteId: entryId } },
      ];
    case 'expense':
      return [{ name: 'EditExpense', params: { expenseId: entryId } }];
    case 'newExpense':
      return [{ name: 'EditExpense', params: {} }];
  }
}

/** Reopens the forms that held unsaved input when the app last stopped. */
export function getInitialState(drafts: FormDraft[]): InitialState | undefined {
  const [firstDraft] = drafts;
  if (!firstDraft) return undefined;
  const tabName: keyof TabRoutes = firstDraft.form === 'note' ? 'History' : 'Expenses';
  return {
    routes: [{ name: 'Tabs', params: { screen: tabName } }, ...drafts.flatMap(listFormRoutes)],
  };
}
