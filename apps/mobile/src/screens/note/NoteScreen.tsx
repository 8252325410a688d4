import type { ReactNode } from 'react';

import { TabHeader } from '../../components/ScreenHeader';

export function NoteScreen(): ReactNode {
  return <TabHeader title="Note" />;
}
