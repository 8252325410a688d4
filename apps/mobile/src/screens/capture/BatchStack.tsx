import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CaptureThumbnail } from '@/components/CaptureThumbnail';
import { EnterView } from '@/components/EnterView';
import { ScalePressable } from '@/components/ScalePressable';
import { useHasLargeText } from '@/components/useHasLargeText';
import { DISABLED_OPACITY, radii, shadows, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import type { BatchItem } from '@/workflows/batch/batchItems';

/** From the top thumbnail down. */
const THUMBNAIL_TRANSFORMS = [
  [{ translateY: 2 }],
  [{ translateX: 6 }, { translateY: -3 }, { rotate: '11deg' }],
  [{ translateX: -7 }, { translateY: -3 }, { rotate: '-13deg' }],
];
const THUMBNAIL = { width: 62, size: 42 };
const BADGE_SIZE = 24;

type BatchStackProps = { items: BatchItem[]; isBusy: boolean; onPress: () => void };

/** The batch's latest photos, above the button that opens its review. */
export function BatchStack({ items, isBusy, onPress }: BatchStackProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('batch.review', { count: items.length });
  // With large text the count would wrap, so only the badge shows it.
  const pillLabel = useHasLargeText() ? t('batch.review', { count: 0 }) : label;
  const isEmpty = items.length === 0;
  const topItems = items.slice(-THUMBNAIL_TRANSFORMS.length);

  return (
    <ScalePressable
      aria-label={label}
      disabled={isBusy || isEmpty}
      onPress={onPress}
      style={[styles.button, isEmpty && styles.disabled]}
    >
      <View style={[styles.stack, isEmpty && styles.emptyStack]}>
        {topItems.map(({ id, capture }, index) => {
          const transform = THUMBNAIL_TRANSFORMS[topItems.length - 1 - index];
          return (
            <EnterView key={id} style={styles.layer}>
              <View style={[styles.thumbnail, { transform }]}>
                <CaptureThumbnail capture={capture} {...THUMBNAIL} />
              </View>
            </EnterView>
          );
        })}
        {!isEmpty && (
          <View style={styles.badge}>
            <AppText variant="tag" color="onAccent" isTabular>
              {items.length}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.pill}>
        <AppText variant="chip" color="onPrimary" align="center">
          {pillLabel}
        </AppText>
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', gap: spacing.sm },
  disabled: { opacity: DISABLED_OPACITY },
  stack: {
    width: THUMBNAIL.width,
    height: THUMBNAIL.size,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyStack: {
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  layer: { position: 'absolute' },
  thumbnail: {
    borderRadius: radii.tile + 2,
    borderWidth: 2,
    borderColor: colors.cutoutOutline,
    backgroundColor: colors.cutoutOutline,
    boxShadow: shadows.textBlock,
  },
  badge: {
    position: 'absolute',
    top: -spacing.md,
    right: -spacing.lg,
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
  pill: {
    minHeight: sizes.rowButton,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.primaryFill,
  },
}));
