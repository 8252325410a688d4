import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsFileMissing } from '@/state/useIsFileMissing';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { Button } from '../Button';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { Illustration } from '../Illustration';
import { PromptSheet } from './PromptSheet';
import { SensitivePhoto } from './SensitivePhoto';

type SheetProps = { wasUploaded: boolean; onDismiss: () => void };

function IllustrationPanel({ name }: { name: 'sensitiveBlocked' | 'sensitiveUnsure' }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles[name]]}>
      <Illustration name={name} height={140} />
    </View>
  );
}

type BlockedSheetProps = SheetProps & { onRetake: () => void; onDiscard: () => void };

export function BlockedSheet({
  wasUploaded,
  onDismiss,
  onRetake,
  onDiscard,
}: BlockedSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const textKey = wasUploaded ? 'blockedAfterUpload' : 'blocked';
  return (
    <PromptSheet
      artwork={
        <View style={styles.artwork}>
          <IllustrationPanel name={wasUploaded ? 'sensitiveUnsure' : 'sensitiveBlocked'} />
        </View>
      }
      title={t(`capture.sensitive.${textKey}.title`)}
      message={t(`capture.sensitive.${textKey}.message`)}
      onClose={onDismiss}
    >
      <DoubleTapGuard style={styles.choiceColumn}>
        <Button icon="camera" label={t('common.retake')} onPress={onRetake} />
        <Button
          label={t('capture.sensitive.discard')}
          variant="outline"
          size="medium"
          onPress={onDiscard}
        />
      </DoubleTapGuard>
    </PromptSheet>
  );
}

type ConsentSheetProps = SheetProps & {
  imagePath: string;
  onUpload: () => void;
  onCancel: () => void;
};

export function ConsentSheet({
  wasUploaded,
  imagePath,
  onDismiss,
  onUpload,
  onCancel,
}: ConsentSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isImageMissing = useIsFileMissing(imagePath);
  const textKey = wasUploaded ? 'unsureAfterUpload' : 'unsure';
  return (
    <PromptSheet
      artwork={
        <View style={styles.artwork}>
          {isImageMissing ? (
            <IllustrationPanel name="sensitiveUnsure" />
          ) : (
            <SensitivePhoto path={imagePath} />
          )}
        </View>
      }
      title={t(`capture.sensitive.${textKey}.title`)}
      message={t(`capture.sensitive.${textKey}.message`)}
      onClose={onDismiss}
    >
      <DoubleTapGuard style={styles.choiceRow}>
        <Button
          label={t('common.cancel')}
          variant="outline"
          onPress={onCancel}
          style={styles.choice}
        />
        <Button
          label={t(`capture.sensitive.${textKey}.confirm`)}
          variant="outline"
          onPress={onUpload}
          style={styles.choice}
        />
      </DoubleTapGuard>
    </PromptSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  artwork: { alignSelf: 'stretch' },
  panel: { paddingVertical: spacing.md, borderRadius: radii.card },
  sensitiveBlocked: { backgroundColor: colors.successTint },
  sensitiveUnsure: { backgroundColor: colors.warningTint },
  choiceColumn: { gap: spacing.sm },
  choiceRow: { flexDirection: 'row', gap: spacing.sm },
  choice: { flex: 1 },
}));
