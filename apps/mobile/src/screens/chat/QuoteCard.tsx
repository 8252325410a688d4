import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TintPressable } from '@/components/TintView';
import type { Capture } from '@/domain/capture';
import { getKindAppearance } from '@/theme/kindAppearance';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import { QuoteViewer } from './QuoteViewer';

/** A sentence of the photo. Pressing it opens the photo at that sentence. */
export function QuoteCard({ capture, quote }: { capture: Capture; quote: string }): ReactNode {
  const { t } = useTranslation();
  const { tone } = getKindAppearance(capture.kind);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <TintPressable
        tone={tone}
        accessibilityHint={t('chat.quoteHint')}
        onPress={() => setIsOpen(true)}
        style={styles.card}
      >
        <View style={styles.header}>
          <Icon name="quote" size={iconSizes.small} color={tone} />
          <AppText variant="metaStrong" color={tone} style={styles.label}>
            {t('chat.fromPhoto')}
          </AppText>
          <Icon name="expand" size={iconSizes.small} color={tone} />
        </View>
        <AppText>{t('chat.quote', { quote })}</AppText>
      </TintPressable>
      {isOpen && (
        <QuoteViewer captureId={capture.id} quote={quote} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginVertical: spacing.xs / 2,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexGrow: 1, marginRight: spacing.sm },
});
