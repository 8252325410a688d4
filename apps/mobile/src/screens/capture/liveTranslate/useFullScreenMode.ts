import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';

import type { TabRoutes } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';

/** Hides the tab bar, keeps the screen awake, and calls `onClose` for Android's back button. */
export function useFullScreenMode(onClose: () => void): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const { backButton, keepScreenAwake } = useServices();

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  useFocusEffect(keepScreenAwake);
  useFocusEffect(useCallback(() => backButton.subscribe(onClose), [backButton, onClose]));
}
