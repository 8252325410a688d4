import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { useCopyText } from '@/components/toast/useCopyText';
import { useHasLargeText } from '@/components/useHasLargeText';
import { sizes, spacing } from '@/theme/metrics';

/** The text that the phone's own recognizer read. */
export function PhoneText({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const hasLargeText = useHasLargeText();

  if (text === '') return <Notice icon="smartphoneDevice" title={t('pending.saved.noText')} />;
  return (
    <Card>
      <View style={styles.header}>
        <Icon name="smartphoneDevice" color="textSecondary" />
        <AppText
          role="heading"
          variant={hasLargeText ? 'chip' : 'bodyStrong'}
          style={styles.heading}
        >
          {t('result.notices.readOnPhone')}
        </AppText>
        <Pill
          size="chip"
          variant="muted"
          icon="copy"
          label={t('result.copy')}
          onPress={() => void copyText(text, t('pending.saved.copied'))}
        />
      </View>
      <Divider inset={0} />
      <AppText selectable style={styles.text}>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  heading: { flex: 1 },
  text: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
