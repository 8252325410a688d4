import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useHasLargeText } from './useHasLargeText';

type NoticeProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: ReactNode;
  isWarning?: boolean;
};

export function Notice({
  icon,
  title,
  message,
  action,
  isWarning = false,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.notice, isWarning && styles.warning]}>
      {!hasLargeText && <Icon name={icon} color={isWarning ? 'warningText' : 'textSecondary'} />}
      <View style={styles.texts}>
        <AppText variant="smallStrong">{title}</AppText>
        {message !== undefined && (
          <AppText variant="meta" color="textSecondary">
            {message}
          </AppText>
        )}
        {hasLargeText && action && <View style={styles.actionBelow}>{action}</View>}
      </View>
      {!hasLargeText && action}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  warning: { backgroundColor: colors.warningTint },
  texts: { flex: 1 },
  actionBelow: { alignItems: 'flex-start', marginTop: spacing.sm },
}));
