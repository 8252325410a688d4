import type { ReactNode } from 'react';

import { TabHeader } from '../../components/ScreenHeader';

export function HistoryScreen(): ReactNode {
  return <TabHeader title="History" />;
}
