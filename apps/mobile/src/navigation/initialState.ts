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

/** Reopens the forms that held unsaved input when the app last stopped, and a recovered card. */
export function getInitialState(
  drafts: FormDraft[],
  recoveredCardId: string | null,
): InitialState | undefined {
  const routes = drafts.flatMap(listFormRoutes);
  if (recoveredCardId) routes.push({ name: 'Result', params: { captureId: recoveredCardId } });
  if (routes.length === 0) return undefined;
  const form = drafts[0]?.form;
  const tabName: keyof TabRoutes = form && form !== 'note' ? 'Expenses' : 'History';
  return { routes: [{ name: 'Tabs', params: { screen: tabName } }, ...routes] };
}
