import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { ScalePressable } from '../ScalePressable';
import { StoredImage } from '../StoredImage';
import { Tag } from '../Tag';

/** A photo that may show a payment card or an ID. It is blurred until it is tapped. */
export function SensitivePhoto({ path }: { path: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <ScalePressable
      aria-label={t(`capture.sensitive.${isRevealed ? 'hidePhoto' : 'showPhoto'}`)}
      onPress={() => setIsRevealed(!isRevealed)}
      style={styles.frame}
    >
      <StoredImage
        path={path}
        contentFit={isRevealed ? 'contain' : 'cover'}
        isBlurred={!isRevealed}
        style={StyleSheet.absoluteFill}
      />
      {!isRevealed && <Tag variant="camera" icon="eye" label={t('capture.sensitive.tapToShow')} />}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.tones.neutral.tint,
  },
}));
