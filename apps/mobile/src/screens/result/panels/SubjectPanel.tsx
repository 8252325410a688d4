import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CutoutSticker } from '@/components/CutoutSticker';
import { MissingPhoto } from '@/components/MissingPhoto';
import { ScalePressable } from '@/components/ScalePressable';
import { StoredImage } from '@/components/StoredImage';
import { TintView } from '@/components/TintView';
import { useIsShortScreen } from '@/components/useIsShortScreen';
import { useLayoutSize } from '@/components/useLayoutSize';
import { fitSize } from '@/domain/imageGeometry';
import { useStackNavigation } from '@/navigation/routes';
import { radii, shadows, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { useCaptureId, useCard, useCardTone, useIsPhotoMissing } from '../card/CardContext';
import { AddPageButton } from '../pages/AddPageButton';

const OUTLINE_WIDTH = 4;
const MIN_PANEL_HEIGHT = { regular: sizes.resultPanel, withHighlight: 208, shortScreen: 148 };
/** In a taller panel, the corners of a tilted photo would reach its edges. */
const MAX_PHOTO_PANEL_HEIGHT = 380;

/** The cutout, or else the photo with the same outline. Pressing it opens the photo. */
export function Subject({ tilt }: { tilt: `${number}deg` }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const captureId = useCaptureId();
  const image = useCard(({ imagePath, cutoutPath, imageWidth, imageHeight }) => ({
    imagePath,
    cutoutPath,
    size: { width: imageWidth, height: imageHeight },
  }));
  const [bounds, handleLayout] = useLayoutSize();
  const [isCutoutMissing, setIsCutoutMissing] = useState(false);
  const isPhotoMissing = useIsPhotoMissing();
  const tone = useCardTone();
  if (!image) return null;

  if (isPhotoMissing) return <MissingPhoto color={tone} />;
  return (
    <ScalePressable
      aria-label={t('result.openPhoto')}
      onPress={() => navigation.navigate('Photo', { captureId })}
      style={styles.subject}
    >
      <View onLayout={handleLayout} style={[styles.bounds, { transform: [{ rotate: tilt }] }]}>
        {image.cutoutPath && !isCutoutMissing ? (
          <CutoutSticker
            path={image.cutoutPath}
            outlineWidth={OUTLINE_WIDTH}
            onError={() => setIsCutoutMissing(true)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          bounds && (
            <View style={[styles.photoFrame, fitSize(image.size, bounds)]}>
              <StoredImage path={image.imagePath} style={styles.photo} />
            </View>
          )
        )}
      </View>
    </ScalePressable>
  );
}

export function TintedPanel({ style, ...viewProps }: ViewProps): ReactNode {
  return <TintView tone={useCardTone()} style={[useStyles().panel, style]} {...viewProps} />;
}

/** The texts beside the subject. */
export function PanelColumn({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().column}>{children}</View>;
}

type SubjectPanelProps = {
  /** Leaves more room for a long list below. */
  isCompact?: boolean;
  children?: ReactNode;
};

/** The photo on the kind's tint, with `children` to its left. */
export function SubjectPanel({ isCompact = false, children }: SubjectPanelProps): ReactNode {
  const styles = useStyles();
  const hasHighlight = children !== undefined;
  const tallScreenLayout = hasHighlight ? 'withHighlight' : 'regular';
  const isShortScreen = useIsShortScreen();
  const minHeight = MIN_PANEL_HEIGHT[isShortScreen || isCompact ? 'shortScreen' : tallScreenLayout];
  return (
    <TintedPanel
      style={[styles.row, hasHighlight ? styles.highlightRow : styles.photoRow, { minHeight }]}
    >
      {children}
      <Subject tilt={hasHighlight ? '5deg' : '-4deg'} />
      <AddPageButton
        variant={hasHighlight ? 'badge' : 'tile'}
        hidesLabel={hasHighlight && isShortScreen}
      />
    </TintedPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.gutter,
    borderRadius: radii.panel,
  },
  row: { flexGrow: 1, flexDirection: 'row' },
  // The subject is tilted, so its corner reaches into the gap.
  highlightRow: { gap: spacing.xl },
  photoRow: { gap: spacing.lg, maxHeight: MAX_PHOTO_PANEL_HEIGHT },
  column: { justifyContent: 'center', minWidth: '36%', maxWidth: '60%' },
  subject: { flex: 1 },
  bounds: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  photoFrame: {
    padding: OUTLINE_WIDTH,
    borderRadius: radii.tile,
    backgroundColor: colors.cutoutOutline,
    boxShadow: shadows.floating,
  },
  photo: { flex: 1, borderRadius: radii.textBlock },
}));
