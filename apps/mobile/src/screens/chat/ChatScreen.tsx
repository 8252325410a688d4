import type { ReactNode } from 'react';

import { TabHeader } from '../../components/ScreenHeader';

export function ChatScreen(): ReactNode {
  return <TabHeader title="Chat" />;
}
