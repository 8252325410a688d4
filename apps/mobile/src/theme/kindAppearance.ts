import type { CaptureKind } from '@/api/generated';
import type { ToneName } from './colors';
import type { IconName } from './icons';

export const kindAppearance: Record<CaptureKind, { icon: IconName; tone: ToneName }> = {
  businessCard: { icon: 'userSquare', tone: 'violet' },
  receipt: { icon: 'journalPage', tone: 'green' },
  poster: { icon: 'calendar', tone: 'pink' },
  chatScreenshot: { icon: 'chatLines', tone: 'pink' },
  boardingPass: { icon: 'airplane', tone: 'pink' },
  menu: { icon: 'cutlery', tone: 'blue' },
  sign: { icon: 'infoCircle', tone: 'blue' },
  medicine: { icon: 'pharmacyCrossCircle', tone: 'terracotta' },
  document: { icon: 'page', tone: 'amber' },
  whiteboard: { icon: 'presentation', tone: 'amber' },
  wifi: { icon: 'wifi', tone: 'blue' },
  other: { icon: 'label', tone: 'neutral' },
};
