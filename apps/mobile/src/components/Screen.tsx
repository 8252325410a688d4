import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { ToastHost } from './toast/ToastHost';
import { useBottomInset } from './useBottomInset';

type ScreenProps = {
  header?: ReactNode;
  /** The controls that stay at the bottom. Toasts appear just above them. */
  footer?: ReactNode;
  /** A full-width bar below the footer. */
  toolbar?: ReactNode;
  /** Extends the body under the status bar, and in a tab also under the home bar. */
  isFullScreen?: boolean;
  children: ReactNode;
};

/** Keeps a screen clear of the status bar and the home bar. */
export function Screen({
  header,
  footer,
  toolbar,
  isFullScreen = false,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const topInset = Math.max(useSafeAreaInsets().top, spacing.xs);
  const paddingTop = isFullScreen ? 0 : topInset;
  const bottomInset = useBottomInset();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isTab ? 0 : bottomInset;
  return (
    <View style={[styles.screen, { paddingTop, paddingBottom }]}>
      {header}
      <View style={styles.body}>
        {children}
        <ToastHost isOverlay={isFullScreen && isTab} />
      </View>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      {toolbar}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
}));
