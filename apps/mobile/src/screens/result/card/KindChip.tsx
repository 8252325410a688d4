import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { CaptureKind } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/ProgressRing';
import type { ScalePressableProps } from '@/components/ScalePressable';
import { TintPressable } from '@/components/TintView';
import type { ToneName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { getKindAppearance } from '@/theme/kindAppearance';
import { getHitSlop, iconSizes, radii, sizes, spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';
import { KindSheet } from '../KindSheet';
import { useCard, useIsPhotoMissing } from './CardContext';
import type { KindChange } from './useKindChange';

/** In points: everything in the header but the chip's label, and an average character of it. */
const HEADER_CHROME_WIDTH = 262;
const CHARACTER_WIDTH = 7.2;

/** Describes what a change of kind will do with this card's photo. */
function useChangeMessage(): string {
  const { t } = useTranslation();
  const isPhotoMissing = useIsPhotoMissing();
  const isCounted = useCard(({ countedMonthKey }) => countedMonthKey !== null);
  if (isPhotoMissing) return t('result.kind.photoMissing');
  return t(`result.kind.${isCounted ? 'freeChange' : 'countedChange'}`);
}

type HeaderChipProps = Omit<ScalePressableProps, 'children'> & {
  icon: IconName;
  tone: ToneName;
  label: string;
  isBusy?: boolean;
};

/** The button in the header that opens the list of kinds. */
export function HeaderChip({
  icon,
  tone,
  label,
  isBusy = false,
  ...pressableProps
}: HeaderChipProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, typography.headerLabel.maxScale);
  const hasRoomForIcon = label.length * CHARACTER_WIDTH * textScale <= width - HEADER_CHROME_WIDTH;
  return (
    <TintPressable
      tone={tone}
      aria-busy={isBusy}
      disabled={isBusy}
      hitSlop={getHitSlop(sizes.chip)}
      style={styles.chip}
      {...pressableProps}
    >
      {isBusy && <Spinner size={iconSizes.pill} color={tone} />}
      {!isBusy && hasRoomForIcon && <Icon name={icon} size={iconSizes.pill} color={tone} />}
      <AppText variant="headerLabel" color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
      <Icon name="navArrowDown" size={iconSizes.small} color={tone} strokeWidth={2.2} />
    </TintPressable>
  );
}

type KindChipProps = { kind: CaptureKind; kindChange: KindChange };

export function KindChip({
  kind,
  kindChange: { pendingKind, requestKind },
}: KindChipProps): ReactNode {
  const { t } = useTranslation();
  const changeMessage = useChangeMessage();
  const [isPickingKind, setIsPickingKind] = useState(false);

  return (
    <>
      <HeaderChip
        {...getKindAppearance(kind)}
        label={t(`kinds.${pendingKind ?? kind}.name`)}
        aria-label={t('result.kind.button', { kind: t(`kinds.${kind}.name`) })}
        isBusy={pendingKind !== null}
        onPress={() => setIsPickingKind(true)}
      />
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
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.full,
  },
});
