import type { ReactNode } from 'react';

import { TabHeader } from '../../components/ScreenHeader';

export function ExpensesScreen(): ReactNode {
  return <TabHeader title="Expenses" />;
}
