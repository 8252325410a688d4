import { createContext, type ReactNode, use } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { getHitSlop, iconSizes, radii, shadows, sizes, spacing } from '@/theme/metrics';
import { useColors, useForegroundColor } from '@/theme/useColors';
import { useCardTone } from '../card/CardContext';

const TILE_SIZE = { width: 88, minHeight: 80 };

export type PageOffer = { label: string; onPress: () => void };

/** Null while the card takes no further page. */
export const PageOfferContext = createContext<PageOffer | null>(null);

type AddPageButtonProps = {
  /** `tile` stands beside the photo, `badge` lies on it, and `row` ends the list of pages. */
  variant: 'tile' | 'badge' | 'row';
  hidesLabel?: boolean;
};

export function AddPageButton({ variant, hidesLabel = false }: AddPageButtonProps): ReactNode {
  const offer = use(PageOfferContext);
  const tone = useCardTone();
  const borderColor = useForegroundColor(tone);
  const { cutoutOutline } = useColors();
  if (!offer) return null;

  const outline: StyleProp<ViewStyle> =
    variant === 'badge' ? { backgroundColor: cutoutOutline } : [styles.dashed, { borderColor }];
  return (
    <ScalePressable
      aria-label={offer.label}
      hitSlop={variant === 'badge' ? getHitSlop(spacing.xxl) : undefined}
      onPress={offer.onPress}
      style={[styles.button, styles[variant], outline]}
    >
      <Icon
        name="plus"
        size={variant === 'badge' ? iconSizes.small : iconSizes.button}
        color={tone}
        strokeWidth={2}
      />
      {!hidesLabel && (
        <AppText
          variant="metaStrong"
          color={tone}
          align="center"
          style={variant === 'badge' && styles.badgeLabel}
        >
          {offer.label}
        </AppText>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
  tile: {
    ...TILE_SIZE,
    alignSelf: 'center',
    marginRight: -spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.toast,
  },
  badge: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    boxShadow: shadows.textBlock,
  },
  badgeLabel: { marginRight: spacing.xs },
  row: { flex: 1, flexDirection: 'row', minHeight: sizes.row, borderRadius: radii.input },
});
