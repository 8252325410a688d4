import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { iconSizes, spacing } from '@/theme/metrics';
import type { ForegroundColor } from '@/theme/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Fills the area of a photo whose file is missing, as after a restore from a backup. */
export function MissingPhoto({ color }: { color: ForegroundColor }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.area}>
      <Icon name="mediaImage" size={iconSizes.placeholder} color={color} />
      <AppText variant="metaStrong" color={color} align="center">
        {t('result.photoMissing')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
