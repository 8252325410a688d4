import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { ignoreSecondTap } from '../DoubleTapOverlay';
import { EnterView } from '../EnterView';
import { useBottomInset } from '../useBottomInset';

const RISE_DISTANCE = 48;
const HANDLE_SIZE = { width: 42, height: 4 };

type SheetProps = {
  /** Called for the scrim, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  /** Takes the full height, so that the sheet does not resize as a list is filtered. */
  isTall?: boolean;
  children: ReactNode;
};

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ onClose, isTall = false, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.xxl;
  const paddingBottom = useBottomInset();
  // Closing uncovers the screen's controls under the finger.
  useEffect(() => ignoreSecondTap, []);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop }]}>
        <EnterView distance={0} style={styles.scrim}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={styles.fill}
          />
        </EnterView>
        <EnterView
          distance={RISE_DISTANCE}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isTall && styles.fill, { paddingBottom }]}
        >
          <View style={styles.handle} />
          {children}
        </EnterView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.background,
    // Separates the sheet from the scrim in the dark theme.
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
  handle: {
    alignSelf: 'center',
    ...HANDLE_SIZE,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
    opacity: 0.5,
  },
}));
