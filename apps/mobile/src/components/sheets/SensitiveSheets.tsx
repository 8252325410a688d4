import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { Button } from '../Button';
import { Illustration } from '../Illustration';
import { PromptSheet } from './PromptSheet';

function Artwork({ name }: { name: 'sensitiveBlocked' | 'sensitiveUnsure' }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.artwork, styles[name]]}>
      <Illustration name={name} height={140} />
    </View>
  );
}

type BlockedSheetProps = { onRetake: () => void; onDiscard: () => void };

export function BlockedSheet({ onRetake, onDiscard }: BlockedSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PromptSheet
      artwork={<Artwork name="sensitiveBlocked" />}
      title={t('capture.sensitive.blockedTitle')}
      message={t('capture.sensitive.blockedMessage')}
      onClose={onRetake}
    >
      <Button icon="camera" label={t('common.retake')} onPress={onRetake} />
      <Button
        label={t('capture.sensitive.discard')}
        variant="outline"
        size="medium"
        onPress={onDiscard}
      />
    </PromptSheet>
  );
}

type ConsentSheetProps = { onUpload: () => void; onCancel: () => void };

export function ConsentSheet({ onUpload, onCancel }: ConsentSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PromptSheet
      artwork={<Artwork name="sensitiveUnsure" />}
      title={t('capture.sensitive.unsureTitle')}
      message={t('capture.sensitive.unsureMessage')}
      onClose={onCancel}
    >
      <View style={styles.choices}>
        <Button
          label={t('common.cancel')}
          variant="outline"
          onPress={onCancel}
          style={styles.choice}
        />
        <Button
          label={t('capture.sensitive.upload')}
          variant="outline"
          onPress={onUpload}
          style={styles.choice}
        />
      </View>
    </PromptSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  artwork: { alignSelf: 'stretch', paddingVertical: 10, borderRadius: radii.card },
  sensitiveBlocked: { backgroundColor: colors.successTint },
  sensitiveUnsure: { backgroundColor: colors.warningTint },
  choices: { flexDirection: 'row', gap: spacing.sm },
  choice: { flex: 1 },
}));
