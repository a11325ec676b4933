import { createContext, useCallback, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { Blend } from './Blend';
import { useTopClearance } from './frame';
import { space, type blends } from './tokens';

/** Scrolls a field that is at fault into view. */
export const Reveal = createContext<(field: View) => void>(() => {});

interface Props extends Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle'
> {
  /** Backs the status bar once the header has begun to scroll from under it. */
  statusBar?: keyof typeof blends;
}

/** A scroll view that shows the first faulty field when a form is refused. */
export function FormScroll({
  children,
  contentContainerStyle,
  statusBar,
}: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealing = useRef(false);
  const clearance = useTopClearance();
  const [scrolled, setScrolled] = useState(false);
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);

  const reveal = useCallback((field: View) => {
    if (revealing.current || !content.current) return;
    revealing.current = true;
    setTimeout(() => (revealing.current = false), 0);
    field.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: top - 5 * space.xxl }),
    );
  }, []);

  return (
    <>
      <ScrollView
        ref={scroller}
        // The arrow keys can scroll only what can be focused.
        tabIndex={needed > room ? 0 : undefined}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setNeeded(height)}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setScrolled(nativeEvent.contentOffset.y > 0)
        }
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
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
      {statusBar && scrolled && (
        <Blend name={statusBar} style={[styles.cover, { height: clearance }]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { outlineOffset: -2 },
  grows: { flexGrow: 1 },
  cover: { position: 'absolute', top: 0, width: '100%' },
});
