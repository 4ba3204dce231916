import { createContext, useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View, type HostInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GUTTER } from '../../theme/scales';

/** Scrolls a part of the form into view. When several ask at once, as errors do, the topmost wins. */
export const Reveal = createContext<(view: HostInstance | null) => void>(() => undefined);

// Enough to show the label above a grid cell.
const MARGIN = 24;
const GATHER_MS = 50;

export function FormScroll({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER.form;
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });
  const wanted = useRef<{ top: number; bottom: number }[]>([]);

  const reveal = useCallback((view: HostInstance | null) => {
    if (!content.current) return;
    view?.measureLayout(content.current, (_left, top, _width, height) => {
      wanted.current.push({ top: top - MARGIN, bottom: top + height + MARGIN });
      setTimeout(() => {
        const [first] = wanted.current.splice(0).sort((a, b) => a.top - b.top);
        if (!first) return;
        const y = Math.min(first.top, Math.max(shown.current.top, first.bottom - shown.current.height));
        if (y !== shown.current.top) scroll.current?.scrollTo({ y });
      }, GATHER_MS);
    });
  }, []);

  useEffect(() => {
    // iOS scrolls to a field before the keyboard has shortened the form, and not again after.
    const shortened = Keyboard.addListener('keyboardDidShow', () => reveal(TextInput.State.currentlyFocusedInput()));
    return () => shortened.remove();
  }, [reveal]);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      scrollEventThrottle={32}
      onScroll={event => (shown.current.top = event.nativeEvent.contentOffset.y)}
      onLayout={event => (shown.current.height = event.nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} style={[styles.content, { paddingBottom }]}>
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...COLUMN, gap: 14, padding: GUTTER.form, paddingTop: 14 } });
