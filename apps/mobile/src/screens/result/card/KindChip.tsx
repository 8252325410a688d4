import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CaptureKind } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/ProgressRing';
import { ScalePressable } from '@/components/ScalePressable';
import { OnTint } from '@/components/TintView';
import { getKindAppearance } from '@/theme/kindAppearance';
import { getHitSlop, radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { KindSheet } from '../KindSheet';
import { useCard, useIsPhotoMissing } from './CardContext';
import type { KindChange } from './useKindChange';

/** Describes what a change of kind will do with this card's photo. */
function useChangeMessage(): string {
  const { t } = useTranslation();
  const isPhotoMissing = useIsPhotoMissing();
  const isBlocked = useCard(({ state }) => state.sensitivity === 'certain');
  const isCounted = useCard(({ countedMonthKey }) => countedMonthKey !== null);
  if (isPhotoMissing) return t('result.kind.photoMissing');
  if (isBlocked) return t('result.kind.photoBlocked');
  return t(`result.kind.${isCounted ? 'freeChange' : 'countedChange'}`);
}

type KindChipProps = { kind: CaptureKind; kindChange: KindChange };

export function KindChip({
  kind,
  kindChange: { pendingKind, requestKind },
}: KindChipProps): ReactNode {
  const { t } = useTranslation();
  const changeMessage = useChangeMessage();
  const [isPickingKind, setIsPickingKind] = useState(false);
  const { icon, tone } = getKindAppearance(kind);
  const backgroundColor = useColors().tones[tone].tint;

  return (
    <>
      <ScalePressable
        aria-label={t('result.kind.button', { kind: t(`kinds.${kind}.name`) })}
        aria-busy={pendingKind !== null}
        disabled={pendingKind !== null}
        hitSlop={getHitSlop(sizes.chip)}
        onPress={() => setIsPickingKind(true)}
        style={[styles.chip, { backgroundColor }]}
      >
        <OnTint>
          {pendingKind ? (
            <Spinner size={18} color={tone} />
          ) : (
            <Icon name={icon} size={18} color={tone} />
          )}
          <AppText variant="chip" color={tone}>
            {t(`kinds.${pendingKind ?? kind}.name`)}
          </AppText>
          <Icon name="navArrowDown" size={16} color={tone} strokeWidth={2.2} />
        </OnTint>
      </ScalePressable>
      {isPickingKind && (
        <KindSheet
          message={changeMessage}
          selectedKind={kind}
          onSelect={requestKind}
          onClose={() => setIsPickingKind(false)}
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
    gap: 5,
    minHeight: sizes.chip,
    paddingLeft: spacing.md,
    paddingRight: 10,
    borderRadius: radii.full,
  },
});
