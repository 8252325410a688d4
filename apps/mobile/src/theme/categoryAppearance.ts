import type { ExpenseCategory } from '@/api/generated';
import type { ColorName, ToneName } from './colors';
import type { IconName } from './icons';

type CategoryAppearance = { icon: IconName; tone: ToneName; chartColor: ColorName };

export const categoryAppearance: Record<ExpenseCategory, CategoryAppearance> = {
  food: { icon: 'cutlery', tone: 'terracotta', chartColor: 'chartFood' },
  travel: { icon: 'train', tone: 'blue', chartColor: 'chartTravel' },
  lodging: { icon: 'homeSimpleDoor', tone: 'amber', chartColor: 'chartLodging' },
  office: { icon: 'attachment', tone: 'violet', chartColor: 'chartOffice' },
  other: { icon: 'label', tone: 'neutral', chartColor: 'chartOther' },
};
