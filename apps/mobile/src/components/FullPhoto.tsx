import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Capture } from '@/domain/capture';
import { fitSize } from '@/domain/imageGeometry';
import { getKindAppearance } from '@/theme/kindAppearance';
import { radii, shadows, spacing } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { ScalePressable } from './ScalePressable';
import { StoredImage } from './StoredImage';

const MAX_WINDOW_HEIGHT_FRACTION = 0.44;

type FullPhotoProps = {
  capture: Pick<Capture, 'kind' | 'imagePath' | 'imageWidth' | 'imageHeight'>;
  onPress: () => void;
};

/** The whole photo, large enough to read, for a capture whose text could not be read from it. */
export function FullPhoto({ capture, onPress }: FullPhotoProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const backgroundColor = useColors().tones[getKindAppearance(capture.kind).tone].panel;
  const window = useWindowDimensions();
  const size = fitSize(
    { width: capture.imageWidth, height: capture.imageHeight },
    {
      width: window.width - 2 * (spacing.gutter + spacing.md),
      height: window.height * MAX_WINDOW_HEIGHT_FRACTION,
    },
  );
  return (
    <ScalePressable
      aria-label={t('result.openPhoto')}
      onPress={onPress}
      style={[styles.panel, { backgroundColor }]}
    >
      <View style={[styles.frame, size]}>
        <StoredImage path={capture.imagePath} style={styles.photo} />
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { alignItems: 'center', padding: spacing.md, borderRadius: radii.panel },
  frame: {
    padding: spacing.xs,
    borderRadius: radii.toast,
    backgroundColor: colors.cutoutOutline,
    boxShadow: shadows.card,
  },
  photo: { flex: 1, borderRadius: radii.input },
}));
