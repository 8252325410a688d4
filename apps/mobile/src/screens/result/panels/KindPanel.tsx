import type { ComponentType, ReactNode } from 'react';

import type { CaptureKind } from '@/api/generated';
import { FullPhoto } from '@/components/FullPhoto';
import { isTextUnreadable } from '@/domain/capture';
import { getKindDefinition, type PanelName } from '@/domain/kinds/kindDefinitions';
import { useStackNavigation } from '@/navigation/routes';
import { useCaptureId, useCard, useIsPhotoMissing } from '../card/CardContext';
import { BillPanel } from './BillPanel';
import { BookingPanel } from './BookingPanel';
import { AmountPanel, DayPanel } from './HighlightPanels';
import { SchedulePanel } from './SchedulePanel';
import { SubjectPanel } from './SubjectPanel';
import { TicketPanel } from './TicketPanel';

const PANELS: Record<PanelName, ComponentType> = {
  photo: SubjectPanel,
  schedule: SchedulePanel,
  amount: AmountPanel,
  day: DayPanel,
  bill: BillPanel,
  booking: BookingPanel,
  ticket: TicketPanel,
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
  const { panel, panelFieldIds } = getKindDefinition(kind);
  const Panel = PANELS[panel];
  const isPhotoMissing = useIsPhotoMissing();
  // A panel that holds fields is the only way to edit them.
  const showsFullPhoto = useCard(isTextUnreadable) && !isPhotoMissing && !panelFieldIds;
  return showsFullPhoto ? <FullPhotoPanel /> : <Panel />;
}
