import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, DividedList } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import type { Capture, Translation } from '@/domain/capture';
import { getCardFields } from '@/domain/fields/cardValues';
import { hasField } from '@/domain/kinds/kindDefinitions';
import { getLanguageName } from '@/i18n/languageNames';
import { spacing } from '@/theme/metrics';
import { useCard, useCardTone } from './CardContext';

/** Leaves out the unchanged blocks, and those that a menu shows in the rows of its dishes. */
function getVisibleTranslation(capture: Capture): Translation | null {
  if (!capture.translation) return null;
  const dishes = hasField(capture.kind, 'dishes') ? (getCardFields(capture).items ?? []) : [];
  const dishTexts = dishes.flatMap(({ name, description }) => [name, description]);
  const blocks = capture.translation.blocks.filter(
    ({ source, target }) => source !== target && !dishTexts.includes(source),
  );
  return { ...capture.translation, blocks };
}

export function TranslationCard(): ReactNode {
  const { t } = useTranslation();
  const tone = useCardTone();
  const translation = useCard(getVisibleTranslation);
  if (!translation) return null;

  return (
    <Card>
      <DividedList inset={spacing.lg}>
        <View style={styles.header}>
          <Icon name="translate" color={tone} />
          <AppText role="heading" variant="chip" color={tone} style={styles.heading}>
            {t('result.translatedTo', { language: getLanguageName(translation.targetLang) })}
          </AppText>
          {translation.isApproximate && <Tag label={t('common.wordByWord')} variant="neutral" />}
        </View>
        {translation.blocks.map(({ source, target }, index) => (
          <View key={index} style={styles.pair}>
            <AppText selectable variant="bodyStrong">
              {target}
            </AppText>
            <AppText selectable variant="meta" color="textTertiary">
              {source}
            </AppText>
          </View>
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
  },
  heading: { flex: 1 },
  pair: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
