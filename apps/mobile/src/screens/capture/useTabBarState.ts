import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/DoubleTapGuard';
import type { TabRoutes } from '@/navigation/routes';

type TabBarState = { isHidden: boolean; isPromptOpen: boolean };

/**
 * A prompt's buttons cover the tab bar, so the bar ignores touches just after a prompt closes.
 * A double tap would otherwise leave the Capture tab.
 */
export function useTabBarState({ isHidden, isPromptOpen }: TabBarState): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const [isDisabled, setIsDisabled] = useState(false);

  useEffect(() => {
    const delayMs = isPromptOpen ? 0 : DOUBLE_TAP_INTERVAL_MS;
    const timer = setTimeout(() => setIsDisabled(isPromptOpen), delayMs);
    return () => clearTimeout(timer);
  }, [isPromptOpen]);

  useLayoutEffect(() => {
    const display = isHidden ? 'none' : 'flex';
    const pointerEvents = isDisabled ? 'none' : 'auto';
    navigation.setOptions({ tabBarStyle: { display, pointerEvents } });
  }, [navigation, isHidden, isDisabled]);
}
