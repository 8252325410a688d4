import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/sheets/Sheet';
import { spacing } from '@/theme/metrics';

/** `onConfirm` closes the sheet and runs its action. */
export type ReviewProps = { onConfirm: () => void; onClose: () => void };

type ReviewSheetProps = ReviewProps & {
  title: string;
  button: ButtonProps;
  children: ReactNode;
};

/** The frame of a sheet in which the user reviews what an action is about to write. */
export function ReviewSheet({
  title,
  button,
  onConfirm,
  onClose,
  children,
}: ReviewSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet onClose={onClose}>
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <IconButton icon="xmark" label={t('common.cancel')} onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled">
        <DoubleTapGuard style={styles.content}>{children}</DoubleTapGuard>
      </ScrollView>
      <Button {...button} onPress={onConfirm} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xl,
    paddingRight: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  button: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
