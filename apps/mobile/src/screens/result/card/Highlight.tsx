import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Capture } from '@/domain/capture';
import { getCardFields } from '@/domain/fields/cardValues';
import { formatAmount, formatDate } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import type { TextVariant } from '@/theme/typography';
import { useCard, useCardTone } from './CardContext';

const MAX_VALUE_LENGTHS = { total: 6, title: 9 };

type HighlightTexts = { overline: string; value: string; detail: string };

/** Returns the fact that a card of this kind is read for: an amount, a route or a day. */
export function getHighlight(capture: Capture): HighlightTexts | null {
  const { total, price, currency, origin, destination, flightNumber, seat, start } =
    getCardFields(capture);
  const amount = total ?? price;
  if (amount) {
    return {
      overline: i18n.t(`fields.${total ? 'total' : 'price'}.label`),
      value: formatAmount(amount, currency),
      detail: currency ?? '',
    };
  }
  if (origin && destination) {
    return {
      overline: flightNumber ?? i18n.t('fields.flightNumber.label'),
      value: `${origin} → ${destination}`,
      detail: seat ? i18n.t('result.panel.seat', { seat }) : '',
    };
  }
  if (!start) return null;
  return {
    overline: formatDate(start, 'EEEE'),
    value: formatDate(start, 'd'),
    detail: formatDate(start, 'MMMM'),
  };
}

/** Returns the largest type in which `value` fits on one line beside the subject. */
function getValueVariant(value: string): TextVariant {
  if (value.length <= MAX_VALUE_LENGTHS.total) return 'total';
  return value.length <= MAX_VALUE_LENGTHS.title ? 'title' : 'section';
}

export function Highlight(): ReactNode {
  const tone = useCardTone();
  const highlight = useCard(getHighlight);
  if (!highlight) return null;
  return (
    <View style={styles.texts}>
      <AppText variant="overline" color={tone}>
        {highlight.overline}
      </AppText>
      <AppText variant={getValueVariant(highlight.value)}>{highlight.value}</AppText>
      <AppText variant="bodyStrong" color={tone}>
        {highlight.detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { justifyContent: 'center', minWidth: '36%', maxWidth: '60%' },
});
