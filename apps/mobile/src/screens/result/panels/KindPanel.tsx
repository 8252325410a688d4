import type { ComponentType, ReactNode } from 'react';

import type { CaptureKind } from '@/api/generated';
import { getKindDefinition, type PanelName } from '@/domain/kinds/kindDefinitions';
import { AmountPanel, DayPanel, RoutePanel } from './HighlightPanels';
import { SubjectPanel } from './SubjectPanel';

const PANELS: Record<PanelName, ComponentType> = {
  photo: SubjectPanel,
  amount: AmountPanel,
  day: DayPanel,
  route: RoutePanel,
};

export function KindPanel({ kind }: { kind: CaptureKind }): ReactNode {
  const Panel = PANELS[getKindDefinition(kind).panel];
  return <Panel />;
}
