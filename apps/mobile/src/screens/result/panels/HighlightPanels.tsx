/** The panels that show one fact beside the photo, or the photo alone while that fact is missing. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { type CardFields, getCardFields } from '@/domain/fields/cardValues';
import { formatAmount, formatDate } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import type { TextVariant } from '@/theme/typography';
import { useCard, useCardTone } from '../card/CardContext';
import { SubjectPanel } from './SubjectPanel';

const MAX_VALUE_LENGTHS = { total: 6, title: 9 };

type Highlight = { overline: string; value: string; detail: string };

/** Returns the largest type in which `value` fits on one line beside the subject. */
function getValueVariant(value: string): TextVariant {
  if (value.length <= MAX_VALUE_LENGTHS.total) return 'total';
  return value.length <= MAX_VALUE_LENGTHS.title ? 'title' : 'section';
}

type HighlightPanelProps = { getHighlight: (fields: CardFields) => Highlight | null };

function HighlightPanel({ getHighlight }: HighlightPanelProps): ReactNode {
  const tone = useCardTone();
  const highlight = useCard((capture) => getHighlight(getCardFields(capture)));
  if (!highlight) return <SubjectPanel />;
  return (
    <SubjectPanel>
      <View style={styles.texts}>
        <AppText variant="overline" color={tone}>
          {highlight.overline}
        </AppText>
        <AppText variant={getValueVariant(highlight.value)}>{highlight.value}</AppText>
        <AppText variant="bodyStrong" color={tone}>
          {highlight.detail}
        </AppText>
      </View>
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

function getDayHighlight({ start }: CardFields): Highlight | null {
  if (!start) return null;
  return {
    overline: formatDate(start, 'EEEE'),
    value: formatDate(start, 'd'),
    detail: formatDate(start, 'MMMM'),
  };
}

function getRouteHighlight(fields: CardFields): Highlight | null {
  const { origin, destination, flightNumber, seat } = fields;
  if (!origin || !destination) return getDayHighlight(fields);
  return {
    overline: flightNumber ?? i18n.t('fields.flightNumber.label'),
    value: `${origin} → ${destination}`,
    detail: seat ? i18n.t('result.panel.seat', { seat }) : '',
  };
}

export function AmountPanel(): ReactNode {
  return <HighlightPanel getHighlight={getAmountHighlight} />;
}

export function DayPanel(): ReactNode {
  return <HighlightPanel getHighlight={getDayHighlight} />;
}

export function RoutePanel(): ReactNode {
  return <HighlightPanel getHighlight={getRouteHighlight} />;
}

const styles = StyleSheet.create({
  texts: { justifyContent: 'center', minWidth: '36%', maxWidth: '60%' },
});
