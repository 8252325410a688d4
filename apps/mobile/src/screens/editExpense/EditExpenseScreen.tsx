import type { ReactNode } from 'react';

import { TabHeader } from '../../components/ScreenHeader';

export function EditExpenseScreen(): ReactNode {
  return <TabHeader title="EditExpense" />;
}
