import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { Pill } from '@/components/Pill';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import { useStackNavigation } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { spacing } from '@/theme/metrics';
import { resumeCapture } from '@/workflows/capture/userDecisions';

type ResumeButtonProps = { captureId: string } & Pick<
  ButtonProps,
  'label' | 'icon' | 'variant' | 'size'
>;

export function ResumeButton({ captureId, ...buttonProps }: ResumeButtonProps): ReactNode {
  const runtime = useRuntime();
  const handleSaveError = useSaveErrorHandler();
  return (
    <Button
      {...buttonProps}
      onPress={() => void resumeCapture(runtime, captureId).catch(handleSaveError)}
    />
  );
}

/** The alternatives to an extraction of this photo. */
export function FallbackPills({ onEnterDetails }: { onEnterDetails: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View style={styles.pills}>
      <Pill
        icon="camera"
        label={t('common.retake')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Capture' })}
        style={styles.pill}
      />
      <Pill
        icon="editPencil"
        label={t('pending.enterDetails')}
        onPress={onEnterDetails}
        style={styles.pill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pill: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
