import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Pressable, View } from 'react-native';

import { iconSizes, radii, shadows, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { EnterView } from '../EnterView';
import { Icon } from '../Icon';
import { ScalePressable } from '../ScalePressable';
import { useHasLargeText } from '../useHasLargeText';
import { hideToast, type ToastAction, useToastStore } from './toastStore';

const VISIBLE_DURATION_MS = 6000;

type ToastHostProps = {
  /** Lays the toast over the middle of its parent, for a camera view that must not resize. */
  isOverlay: boolean;
};

/** Draws the current toast. It takes space in the layout, so that it covers no control. */
export function ToastHost({ isOverlay }: ToastHostProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isFocused = useIsFocused();
  const toast = useToastStore((state) => (isFocused ? state.toast : null));

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runToastAction(action: ToastAction): void {
    hideToast();
    action.onPress();
  }

  if (!toast) return null;
  return (
    <EnterView key={toast.message} style={[styles.toast, isOverlay && styles.overlay]}>
      <Pressable
        role="alert"
        onPress={hideToast}
        style={[styles.message, hasLargeText && styles.fullWidthMessage]}
      >
        {toast.type === 'success' ? (
          <CheckMark />
        ) : (
          <Icon name="warningCircle" size={iconSizes.tab} color="toastAction" />
        )}
        <AppText variant="chip" color="onPrimary">
          {toast.message}
        </AppText>
      </Pressable>
      <View style={styles.actions}>
        {toast.actions?.map((action) => (
          <ScalePressable
            key={action.label}
            onPress={() => runToastAction(action)}
            style={styles.action}
          >
            <AppText variant="chip" color="toastAction">
              {action.label}
            </AppText>
            {action.opensEntry && (
              <Icon name="arrowUpRight" size={iconSizes.tag} color="toastAction" />
            )}
          </ScalePressable>
        ))}
      </View>
    </EnterView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: spacing.controlPadding,
    borderRadius: radii.toast,
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.floating,
  },
  overlay: { position: 'absolute', top: '45%', left: 0, right: 0 },
  message: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.itemGap,
    paddingVertical: spacing.sm,
  },
  fullWidthMessage: { flexBasis: '100%' },
  actions: { flexDirection: 'row', gap: spacing.md },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.headerButton,
    minHeight: sizes.touchTarget,
  },
}));
