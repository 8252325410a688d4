import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Pressable, View } from 'react-native';

import { radii, shadows, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { EnterView } from '../EnterView';
import { Icon } from '../Icon';
import { ScalePressable } from '../ScalePressable';
import { hideToast, type ToastAction, useToastStore } from './toastStore';

const VISIBLE_DURATION_MS = 6000;

/** Draws the current toast `bottomInset` above the bottom edge of its parent. */
export function ToastHost({ bottomInset = 0 }: { bottomInset?: number }): ReactNode {
  const styles = useStyles();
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
    <EnterView key={toast.message} style={[styles.toast, { marginBottom: bottomInset }]}>
      <Pressable role="alert" onPress={hideToast} style={styles.message}>
        {toast.type === 'success' ? (
          <CheckMark />
        ) : (
          <Icon name="warningCircle" size={24} color="toastAction" />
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
            {action.opensEntry && <Icon name="arrowUpRight" size={14} color="toastAction" />}
          </ScalePressable>
        ))}
      </View>
    </EnterView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: 14,
    borderRadius: radii.toast,
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.floating,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
  },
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
