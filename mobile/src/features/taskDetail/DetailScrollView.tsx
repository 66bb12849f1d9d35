import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { ScrollViewContainer } from 'react-native-reorderable-list';
import { SCREEN_PADDING, SPACING } from '../../theme';

type EditorRef = RefObject<View | null>;

const SetActiveEditorContext = createContext<((editorRef: EditorRef | null) => void) | null>(null);

type VisibleEditor = { editorRef: EditorRef; onFocus: () => void; onBlur: () => void };

/** Keeps the view of `editorRef` above the keyboard between `onFocus` and `onBlur`. */
export function useVisibleEditor(): VisibleEditor {
  const setActiveEditor = useContext(SetActiveEditorContext);
  const editorRef = useRef<View>(null);
  return {
    editorRef,
    onFocus: () => setActiveEditor?.(editorRef),
    onBlur: () => setActiveEditor?.(null),
  };
}

/** Scrolls during a subtask drag, and follows the active editor as the keyboard or content moves it. */
export function DetailScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeEditorRef = useRef<EditorRef | null>(null);
  const viewportHeightRef = useRef(0);
  const scrollOffset = useSharedValue(0);
  const recordOffset = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y),
  );

  const revealEditor = useCallback(() => {
    if (!contentRef.current) return;
    activeEditorRef.current?.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + SPACING.md - viewportHeightRef.current;
        if (minOffset > scrollOffset.get()) scrollRef.current?.scrollTo({ y: minOffset });
      },
    );
  }, [scrollOffset]);

  const setActiveEditor = useCallback(
    (editorRef: EditorRef | null) => {
      activeEditorRef.current = editorRef;
      revealEditor();
    },
    [revealEditor],
  );

  return (
    <ScrollViewContainer
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onScroll={recordOffset}
      onContentSizeChange={revealEditor}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
        revealEditor();
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <SetActiveEditorContext value={setActiveEditor}>{children}</SetActiveEditorContext>
      </View>
    </ScrollViewContainer>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
