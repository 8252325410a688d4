import type { ComponentType, ReactNode } from 'react';

import type { CaptureKind } from '@/api/generated';
import { FullPhoto } from '@/components/FullPhoto';
import { isTextUnreadable } from '@/domain/capture';
import { getKindDefinition, type PanelName } from '@/domain/kinds/kindDefinitions';
import { useStackNavigation } from '@/navigation/routes';
import { useCaptureId, useCard, useIsPhotoMissing } from '../card/CardContext';
import { AmountPanel, DayPanel, RoutePanel } from './HighlightPanels';
import { SchedulePanel } from './SchedulePanel';
import { SubjectPanel } from './SubjectPanel';

const PANELS: Record<PanelName, ComponentType> = {
  photo: SubjectPanel,
  schedule: SchedulePanel,
  amount: AmountPanel,
  day: DayPanel,
  route: RoutePanel,
};

function FullPhotoPanel(): ReactNode {
  const navigation = useStackNavigation();
  const captureId = useCaptureId();
  const photo = useCard(({ kind, imagePath, imageWidth, imageHeight }) => ({
    kind,
    imagePath,
    imageWidth,
    imageHeight,
  }));
  if (!photo) return null;
  return <FullPhoto capture={photo} onPress={() => navigation.navigate('Photo', { captureId })} />;
}

export function KindPanel({ kind }: { kind: CaptureKind }): ReactNode {
  const Panel = PANELS[getKindDefinition(kind).panel];
  const isPhotoMissing = useIsPhotoMissing();
  return useCard(isTextUnreadable) && !isPhotoMissing ? <FullPhotoPanel /> : <Panel />;
}
