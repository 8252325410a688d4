/** The panels that show one fact beside the photo, or the photo alone while that fact is missing. */
import type { ReactNode } from 'react';

import type { LocalDate } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { type CardFields, getCardFields } from '@/domain/fields/cardValues';
import { isSameYear, toLocalDate } from '@/domain/localTime';
import { formatAmount, formatDate } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { useClock } from '@/state/useClock';
import { useCard, useCardTone } from '../card/CardContext';
import { PanelColumn, SubjectPanel } from './SubjectPanel';
import { getValueVariant } from './valueVariant';

type Highlight = { overline: string; value: string; detail: string };

type HighlightPanelProps = { getHighlight: (fields: CardFields) => Highlight | null };

function HighlightPanel({ getHighlight }: HighlightPanelProps): ReactNode {
  const tone = useCardTone();
  const highlight = useCard((capture) => getHighlight(getCardFields(capture)));
  if (!highlight) return <SubjectPanel />;
  return (
    <SubjectPanel>
      <PanelColumn>
        <AppText variant="overline" color={tone}>
          {highlight.overline}
        </AppText>
        <AppText variant={getValueVariant(highlight.value)}>{highlight.value}</AppText>
        <AppText variant="bodyStrong" color={tone}>
          {highlight.detail}
        </AppText>
      </PanelColumn>
    </SubjectPanel>
  );
}

function getAmountHighlight({ total, price, currency }: CardFields): Highlight | null {
  const amount = total ?? price;
  if (!amount) return null;
  return {
    overline: i18n.t(`fields.${total ? 'total' : 'price'}.label`),
    value: formatAmount(amount, currency),
    detail: currency ?? '',
  };
}

function getDayHighlight({ start }: CardFields, today: LocalDate): Highlight | null {
  if (!start) return null;
  return {
    overline: formatDate(start, 'EEEE'),
    value: formatDate(start, 'd'),
    detail: formatDate(start, isSameYear(start, today) ? 'MMMM' : 'MMMM yyyy'),
  };
}

export function AmountPanel(): ReactNode {
  return <HighlightPanel getHighlight={getAmountHighlight} />;
}

export function DayPanel(): ReactNode {
  const today = useClock(toLocalDate);
  return <HighlightPanel getHighlight={(fields) => getDayHighlight(fields, today)} />;
}
