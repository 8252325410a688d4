import type { ReactNode } from 'react';

import { TabHeader } from '../../components/ScreenHeader';

export function PrivacyScreen(): ReactNode {
  return <TabHeader title="Privacy" />;
}
