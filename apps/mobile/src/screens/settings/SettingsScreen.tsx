import type { ReactNode } from 'react';

import { TabHeader } from '../../components/ScreenHeader';

export function SettingsScreen(): ReactNode {
  return <TabHeader title="Settings" />;
}
