import type { ReactNode } from 'react';

import { TabHeader } from '../../components/ScreenHeader';

export function UpgradeScreen(): ReactNode {
  return <TabHeader title="Upgrade" />;
}
