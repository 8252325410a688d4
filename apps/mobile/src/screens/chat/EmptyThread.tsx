import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CaptureThumbnail } from '../../components/CaptureThumbnail';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import type { Capture } from '../../domain/capture';
import { spacing } from '../../theme/metrics';

const THUMBNAIL_SIZE = { regular: 132, short: 88 };

type EmptyThreadProps = { capture: Capture; suggestions: ReactNode };

export function EmptyThread({ capture, suggestions }: EmptyThreadProps): ReactNode {
  const { t } = useTranslation();
  const thumbnailSize = THUMBNAIL_SIZE[useIsShortScreen() ? 'short' : 'regular'];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <CaptureThumbnail capture={capture} size={thumbnailSize} />
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {t('chat.emptyTitle')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('chat.freeQuestions')}
      </AppText>
      <View style={styles.suggestions}>{suggestions}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  title: { maxWidth: 260, marginTop: spacing.md },
  suggestions: { alignItems: 'center', marginTop: spacing.sm },
});
