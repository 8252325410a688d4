import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { EnterView } from '@/components/EnterView';
import { useLayoutSize } from '@/components/useLayoutSize';
import { spacing } from '@/theme/metrics';
import { useEditorPath } from './CardContext';

/** Room between the caret and the keyboard for the toolbar and an error. */
const CARET_CLEARANCE = 100;

type ScrollToEditor = (editor: View | null) => void;

const ScrollToEditorContext = createContext<ScrollToEditor>(() => undefined);

/** Returns a function that scrolls the card until the open editor is at the top. */
export function useScrollToEditor(): ScrollToEditor {
  return use(ScrollToEditorContext);
}

export function CardScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [viewport, handleLayout] = useLayoutSize();
  const isEditing = useEditorPath() !== null;
  const [editorTop, setEditorTop] = useState<number | null>(null);
  if (!isEditing && editorTop !== null) setEditorTop(null);

  const scrollToEditor = useCallback<ScrollToEditor>((editor) => {
    if (contentRef.current) editor?.measureLayout(contentRef.current, (_x, y) => setEditorTop(y));
  }, []);

  useEffect(() => {
    if (editorTop === null) return;
    // The native view has the content's new height one frame later.
    const frame = requestAnimationFrame(() =>
      scrollViewRef.current?.scrollTo({ y: editorTop, animated: false }),
    );
    return () => cancelAnimationFrame(frame);
  }, [editorTop]);

  // The editor of the last row can reach the top only if the content extends below it.
  const heightStyle = isEditing
    ? { minHeight: (editorTop ?? 0) + (viewport?.height ?? 0) }
    : styles.growing;
  return (
    <View onLayout={handleLayout} style={styles.viewport}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={CARET_CLEARANCE}
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.growing}
      >
        <View ref={contentRef} collapsable={false} style={heightStyle}>
          <EnterView style={[styles.content, !isEditing && styles.growing]}>
            <ScrollToEditorContext value={scrollToEditor}>{children}</ScrollToEditorContext>
          </EnterView>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  growing: { flexGrow: 1 },
  content: { gap: spacing.itemGap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
