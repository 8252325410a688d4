import { createContext, type ReactNode, use, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { EnterView } from '@/components/EnterView';
import { spacing } from '@/theme/metrics';

/** Room between the caret and the keyboard for the toolbar, an error and the editor's buttons. */
const CARET_CLEARANCE = 150;

type RevealView = (view: View | null) => void;

const RevealViewContext = createContext<RevealView>(() => undefined);

/** Returns a function that scrolls the card until the bottom of a view is visible. */
export function useRevealView(): RevealView {
  return use(RevealViewContext);
}

export function CardScrollView({ children }: { children: ReactNode }): ReactNode {
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollOffsetRef = useRef(0);

  const revealView = useCallback<RevealView>((view) => {
    viewportRef.current?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      view?.measureInWindow((_viewX, top, _viewWidth, height) => {
        const overflow = top + height + spacing.md - (viewportTop + viewportHeight);
        if (overflow <= 0) return;
        scrollViewRef.current?.scrollTo({ y: scrollOffsetRef.current + overflow, animated: false });
      });
    });
  }, []);

  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={CARET_CLEARANCE}
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        contentContainerStyle={styles.container}
      >
        <EnterView style={styles.content}>
          <RevealViewContext value={revealView}>{children}</RevealViewContext>
        </EnterView>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
