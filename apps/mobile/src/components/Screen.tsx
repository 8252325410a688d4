import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useColors';
import { ToastHost } from './toast/ToastHost';
import { useBottomInset } from './useBottomInset';

type ScreenProps = {
  header?: ReactNode;
  /** The controls that stay at the bottom. Toasts appear just above them. */
  footer?: ReactNode;
  children: ReactNode;
};

/** Keeps a screen clear of the status bar and the home bar. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.xs);
  const bottomInset = useBottomInset();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.screen, { paddingTop, paddingBottom: isAboveTabBar ? 0 : bottomInset }]}>
      {header}
      <View style={styles.body}>
        {children}
        <ToastHost />
      </View>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
}));
