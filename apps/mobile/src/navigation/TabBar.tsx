import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { useBottomInset } from '@/components/useBottomInset';
import type { IconName } from '@/theme/icons';
import { iconSizes, radii, shadows, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Capture: 'camera',
  History: 'clockRotateRight',
  Expenses: 'wallet',
  Settings: 'settings',
};

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginBottom = useBottomInset();
  const focusedKey = state.routes[state.index]?.key ?? '';
  const tabBarStyle = descriptors[focusedKey]?.options.tabBarStyle;

  return (
    <Animated.View role="tablist" style={[styles.bar, { marginBottom }, tabBarStyle]}>
      {state.routes.map(({ key, name }) => {
        const tabName = name as keyof TabRoutes;
        const color = key === focusedKey ? 'onAccent' : 'textTertiary';

        function selectTab(): void {
          // Lists listen for this event to scroll back to their top.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          navigation.navigate(name);
        }

        return (
          <ScalePressable
            key={key}
            role="tab"
            aria-selected={key === focusedKey}
            onPress={selectTab}
            style={[styles.tab, key === focusedKey && styles.focusedTab]}
          >
            <Icon name={TAB_ICONS[tabName]} size={iconSizes.tab} color={color} />
            <AppText variant="tab" color={color} numberOfLines={1}>
              {t(`common.tabs.${tabName}`)}
            </AppText>
          </ScalePressable>
        );
      })}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    minHeight: sizes.tabBar,
    marginHorizontal: spacing.lg,
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.full,
  },
  focusedTab: { backgroundColor: colors.accentTint },
}));
