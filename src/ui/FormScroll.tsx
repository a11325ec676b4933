import { createContext, useCallback, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { space } from './tokens';

/** Scrolls a field that is at fault into view. */
export const Reveal = createContext<(field: View) => void>(() => {});

/** A scroll view that shows the first faulty field when a form is refused. */
export function FormScroll({
  children,
  contentContainerStyle,
}: Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealing = useRef(false);

  const reveal = useCallback((field: View) => {
    if (revealing.current || !content.current) return;
    revealing.current = true;
    setTimeout(() => (revealing.current = false), 0);
    field.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: top - 5 * space.xxl }),
    );
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grows}
    >
      <View
        ref={content}
        collapsable={false}
        style={[styles.grows, contentContainerStyle]}
      >
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
});
