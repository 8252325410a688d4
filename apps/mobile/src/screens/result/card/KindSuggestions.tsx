import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import { useRuntime } from '@/state/RuntimeContext';
import { getKindAppearance } from '@/theme/kindAppearance';
import { spacing } from '@/theme/metrics';
import { confirmKind } from '@/workflows/capture/changeKind';
import { useCaptureId, useCard } from './CardContext';
import type { KindChange } from './useKindChange';

/** The other kinds that the photo may show, if the server was uncertain. */
export function KindSuggestions({ kindChange }: { kindChange: KindChange }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const captureId = useCaptureId();
  const handleSaveError = useSaveErrorHandler();
  const kinds = useCard(({ alternativeKinds }) => alternativeKinds) ?? [];
  if (kinds.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.viewport}
      contentContainerStyle={styles.row}
    >
      <AppText variant="metaStrong" color="textSecondary" style={styles.question}>
        {t('result.kind.alternatives')}
      </AppText>
      {kinds.map((kind) => (
        <Pill
          key={kind}
          size="chip"
          icon={getKindAppearance(kind).icon}
          iconColor={getKindAppearance(kind).tone}
          label={t(`kinds.${kind}.name`)}
          isBusy={kindChange.pendingKind === kind}
          onPress={() => kindChange.requestKind(kind)}
        />
      ))}
      <Pill
        size="chip"
        icon="check"
        label={t('result.kind.confirm')}
        onPress={() => void confirmKind(runtime, captureId).catch(handleSaveError)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The row scrolls to the screen's edges, and its padding contains the chips' touch targets.
  viewport: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
  row: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  question: { paddingLeft: spacing.xs },
});
