import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PagePhoto } from '@/domain/capture';
import { iconSizes, radii, shadows, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';
import { StoredImage } from './StoredImage';

type PageThumbnailProps = Omit<ScalePressableProps, 'children'> & {
  pageNumber: number;
  /** Null for a photo that may not be displayed. */
  imagePath: string | null;
  /** Replaces the page's number. */
  badge?: ReactNode;
};

export function PageThumbnail({
  pageNumber,
  imagePath,
  badge,
  style,
  ...pressableProps
}: PageThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={t('pages.name', { number: pageNumber })}
      style={[styles.frame, style]}
      {...pressableProps}
    >
      {imagePath ? (
        <StoredImage path={imagePath} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="shieldCheck" size={iconSizes.tab} color="textSecondary" />
      )}
      <View style={styles.badge}>{badge ?? <AppText variant="tag">{pageNumber}</AppText>}</View>
    </ScalePressable>
  );
}

type PageSwitcherProps = {
  photos: PagePhoto[];
  selectedId: string;
  onSelect: (pageId: string) => void;
};

/** Selects the page of a full-screen photo. Renders nothing for a single page. */
export function PageSwitcher({ photos, selectedId, onSelect }: PageSwitcherProps): ReactNode {
  const styles = useStyles();
  if (photos.length < 2) return null;
  return (
    <View role="tablist" style={styles.switcher}>
      {photos.map(({ id, pageNumber, imagePath }) => (
        <View key={id} style={[styles.ring, id === selectedId && styles.selectedRing]}>
          <PageThumbnail
            role="tab"
            aria-selected={id === selectedId}
            pageNumber={pageNumber}
            imagePath={imagePath}
            onPress={() => onSelect(id)}
            style={styles.tab}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: sizes.row,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceMuted,
  },
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    minWidth: spacing.gutter,
    minHeight: spacing.gutter,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.textBlock,
  },
  switcher: { flexDirection: 'row', justifyContent: 'center', paddingVertical: spacing.sm },
  ring: { padding: spacing.xs, borderRadius: radii.input },
  selectedRing: { backgroundColor: colors.accentFill },
  tab: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.tile },
}));
