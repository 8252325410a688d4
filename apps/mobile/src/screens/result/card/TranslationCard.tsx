import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, DividedList } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/ProgressRing';
import { Tag } from '@/components/Tag';
import { showToast } from '@/components/toast/toastStore';
import type { Capture, TranslationBlock } from '@/domain/capture';
import { getCardFields } from '@/domain/fields/cardValues';
import { hasField } from '@/domain/kinds/kindDefinitions';
import { hasTranslatedBlock, isUntranslated } from '@/domain/translation/cardTranslation';
import { unwrapLines } from '@/domain/translation/textBlocks';
import { getLanguageName } from '@/i18n/languageNames';
import { useRuntime } from '@/state/RuntimeContext';
import { iconSizes, sizes, spacing } from '@/theme/metrics';
import { useCard, useCardTone } from './CardContext';
import { useAutomaticTranslation } from './useAutomaticTranslation';

/** A menu shows its blocks in the rows of its dishes instead. */
function listVisibleBlocks(capture: Capture): TranslationBlock[] {
  const dishes = hasField(capture.kind, 'dishes') ? (getCardFields(capture).items ?? []) : [];
  const dishTexts = dishes.flatMap(({ name, description }) => [name, description]);
  return (capture.translation?.blocks ?? []).filter(({ source }) => !dishTexts.includes(source));
}

function Header({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const tone = useCardTone();
  return (
    <View style={styles.header}>
      <Icon name="translate" color={tone} />
      <AppText role="heading" variant="chip" color={tone} style={styles.grow}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

function UntranslatedNotice({ blocks }: { blocks: TranslationBlock[] }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'translationCard' });
  const { services, reportError } = useRuntime();
  const texts = blocks.filter(isUntranslated).map(({ source }) => unwrapLines(source));

  async function openTranslatorApp(): Promise<void> {
    const wasOpened = await services.translator.openTranslatorApp(texts.join('\n\n'));
    if (!wasOpened) showToast({ type: 'error', message: t('noTranslatorApp') });
  }

  return (
    <View style={styles.notice}>
      <View style={styles.noticeLine}>
        <Icon name="warningCircle" size={iconSizes.pill} color="warningText" />
        <AppText variant="metaStrong" color="warningText" style={styles.grow}>
          {texts.length === blocks.length
            ? t('noneTranslated')
            : t('untranslatedCount', { count: texts.length, total: blocks.length })}
        </AppText>
      </View>
      <Button
        label={t('openTranslatorApp')}
        variant="muted"
        size="pill"
        onPress={() => void openTranslatorApp().catch(reportError)}
      />
    </View>
  );
}

function BlockRow({ block }: { block: TranslationBlock }): ReactNode {
  const { t } = useTranslation();
  if (isUntranslated(block)) {
    return (
      <View style={styles.row}>
        <AppText selectable color="textSecondary">
          {unwrapLines(block.source)}
        </AppText>
        <AppText variant="metaStrong" color="warningText">
          {t('translationCard.untranslated')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <AppText selectable variant="bodyStrong">
        {block.target}
      </AppText>
      {block.target !== block.source && (
        <AppText selectable variant="meta" color="textTertiary">
          {block.target.includes('\n') ? block.source : unwrapLines(block.source)}
        </AppText>
      )}
    </View>
  );
}

export function TranslationCard(): ReactNode {
  const { t } = useTranslation();
  const isTranslating = useAutomaticTranslation();
  const translation = useCard((capture) => capture.translation);
  const visibleBlocks = useCard(listVisibleBlocks) ?? [];

  if (isTranslating) {
    return (
      <Card>
        <Header title={t('translationCard.translating')}>
          <Spinner size={iconSizes.pill} color="textTertiary" />
        </Header>
      </Card>
    );
  }
  if (!translation?.blocks.length) return null;

  const { blocks, targetLang, isApproximate } = translation;
  const title = hasTranslatedBlock(blocks)
    ? t('result.translatedTo', { language: getLanguageName(targetLang) })
    : t('result.translation');
  return (
    <Card>
      <DividedList inset={spacing.lg}>
        <Header title={title}>
          {isApproximate && <Tag label={t('common.wordByWord')} variant="neutral" />}
        </Header>
        {blocks.some(isUntranslated) && <UntranslatedNotice blocks={blocks} />}
        {visibleBlocks.map((block, index) => (
          <BlockRow key={index} block={block} />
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
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  grow: { flex: 1 },
  notice: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  noticeLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
