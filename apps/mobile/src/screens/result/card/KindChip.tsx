import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApiError } from '@/api/apiError';
import type { CaptureKind } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/ProgressRing';
import { ScalePressable } from '@/components/ScalePressable';
import { ConsentSheet } from '@/components/sheets/SensitiveSheets';
import { showToast } from '@/components/toast/toastStore';
import { getErrorMessage } from '@/i18n/apiErrorText';
import { useOpenUpgrade } from '@/screens/upgrade/useOpenUpgrade';
import { useRuntime } from '@/state/RuntimeContext';
import { getKindAppearance } from '@/theme/kindAppearance';
import { getHitSlop, radii } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { changeKind } from '@/workflows/capture/changeKind';
import { allowUpload } from '@/workflows/capture/userDecisions';
import { KindSheet } from '../KindSheet';
import { useCaptureId, useCard, useCardEditor } from './CardContext';

const CHIP_HEIGHT = 38;

export function KindChip({ kind }: { kind: CaptureKind }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openUpgrade = useOpenUpgrade();
  const captureId = useCaptureId();
  const { setActivePath } = useCardEditor();
  const isCounted = useCard(({ countedMonthKey }) => countedMonthKey !== null);
  const imagePath = useCard((capture) => capture.imagePath);
  const [isPickingKind, setIsPickingKind] = useState(false);
  const { icon, tone } = getKindAppearance(kind);
  const backgroundColor = useColors().tones[tone].tint;

  const change = useMutation({
    async mutationFn({ newKind, hasConsent }: { newKind: CaptureKind; hasConsent?: boolean }) {
      if (hasConsent) await allowUpload(runtime, captureId);
      return changeKind(runtime, captureId, newKind);
    },
    onSuccess(refusal) {
      if (refusal === 'needsQuota') openUpgrade();
      if (refusal === 'sensitiveReply' || refusal === 'blocked') {
        showToast({ type: 'error', message: t(`capture.sensitive.kindChange.${refusal}`) });
      }
      if (refusal === 'imageMissing') {
        showToast({ type: 'error', message: t('result.photoMissing') });
      }
    },
    onError(error) {
      if (error instanceof ApiError && error.kind === 'cancelled') return;
      showToast({ type: 'error', message: getErrorMessage(error, t('pending.failure.title')) });
    },
  });

  function openKindSheet(): void {
    setActivePath(null);
    setIsPickingKind(true);
  }

  return (
    <>
      <ScalePressable
        aria-label={t('result.kind.button', { kind: t(`kinds.${kind}.name`) })}
        aria-busy={change.isPending}
        disabled={change.isPending}
        hitSlop={getHitSlop(CHIP_HEIGHT)}
        onPress={openKindSheet}
        style={[styles.chip, { backgroundColor }]}
      >
        {change.isPending ? (
          <Spinner size={18} color={tone} />
        ) : (
          <Icon name={icon} size={18} color={tone} />
        )}
        <AppText variant="chip" color={tone}>
          {t(`kinds.${change.isPending ? change.variables.newKind : kind}.name`)}
        </AppText>
        <Icon name="navArrowDown" size={16} color={tone} strokeWidth={2.2} />
      </ScalePressable>
      {isPickingKind && (
        <KindSheet
          message={t(`result.kind.${isCounted ? 'freeChange' : 'countedChange'}`)}
          selectedKind={kind}
          onSelect={(newKind) => change.mutate({ newKind })}
          onClose={() => setIsPickingKind(false)}
        />
      )}
      {imagePath && (change.data === 'needsConsent' || change.data === 'unsureReply') && (
        <ConsentSheet
          imagePath={imagePath}
          wasUploaded={change.data === 'unsureReply'}
          onDismiss={change.reset}
          onUpload={() => change.mutate({ ...change.variables, hasConsent: true })}
          onCancel={change.reset}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.full,
  },
});
