import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/theme/icons';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { useCardTone } from '../card/CardContext';

type PanelBadgeProps = { icon?: IconName; label: string; isUrgent?: boolean };

/** A short fact on the panel, such as "3 nights". */
export function PanelBadge({ icon, label, isUrgent = false }: PanelBadgeProps): ReactNode {
  const tone = useCardTone();
  return (
    <View style={useStyles().badge}>
      {icon && <Icon name={icon} size={iconSizes.small} color={isUrgent ? 'errorText' : tone} />}
      <AppText variant="chip" color={isUrgent ? 'errorText' : 'textPrimary'}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
}));
