import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScalePressable } from '@/components/ScalePressable';
import { StoredImage } from '@/components/StoredImage';
import { useStackNavigation } from '@/navigation/routes';
import { useIsFileMissing } from '@/state/useIsFileMissing';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

/** The photo that a note has taken over from its deleted capture. */
export function NotePhoto({ imagePath }: { imagePath: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  if (useIsFileMissing(imagePath)) return null;

  return (
    <ScalePressable
      aria-label={t('result.openPhoto')}
      onPress={() => navigation.navigate('Photo', { imagePath })}
      style={styles.panel}
    >
      <StoredImage path={imagePath} contentFit="contain" style={styles.photo} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    aspectRatio: 1,
    padding: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.tones.amber.panel,
  },
  photo: { flex: 1 },
}));
