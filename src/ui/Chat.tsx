import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { TextField } from './fields/TextField';
import { useGutter } from './frame';
import { usePlainHeader } from './Header';
import { Column, Row } from './layout';
import { Text } from './Text';
import { corner, palette, size, space } from './tokens';

const NEAR_THE_END = 80;

/** A thread that keeps to its end until the reader scrolls back. It needs a screen with `scroll={false}`. */
export function ChatScroll({
  label,
  lastId,
  children,
}: {
  label: string;
  /** A new last message brings the reader back to the end. */
  lastId: string | undefined;
  children: ReactNode;
}) {
  const scroller = useRef<ScrollView>(null);
  const following = useRef(true);
  const offset = useRef(0);
  const follow = () => {
    if (following.current) scroller.current?.scrollToEnd({ animated: false });
  };
  useEffect(() => {
    following.current = lastId !== undefined;
    follow();
  }, [lastId]);

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label={label}
      aria-live="polite"
      tabIndex={0}
      style={[styles.scroller, usePlainHeader() && styles.ruled]}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.thread,
        { paddingHorizontal: useGutter() },
      ]}
      onLayout={follow}
      onContentSizeChange={follow}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: scrolled }) => {
        const { y } = scrolled.contentOffset;
        const left =
          scrolled.contentSize.height - scrolled.layoutMeasurement.height - y;
        if (left < NEAR_THE_END) following.current = true;
        else if (y < offset.current) following.current = false;
        offset.current = y;
      }}
    >
      {children}
    </ScrollView>
  );
}

interface BubbleProps {
  mine?: boolean;
  text: string;
  /** Above the text, such as who wrote it. */
  lead?: ReactNode;
  children?: ReactNode;
}

export function Bubble({ mine, text, lead, children }: BubbleProps) {
  return (
    <Column
      gap="xs"
      style={[styles.bubble, mine ? styles.mine : styles.theirs]}
    >
      {lead ? <Row>{lead}</Row> : null}
      <Text selectable color={mine ? palette.onSolid : undefined}>
        {text}
      </Text>
      {children}
    </Column>
  );
}

interface ComposerProps {
  /** Shown in the empty box, and read out as its name. */
  placeholder: string;
  sendLabel: string;
  value: string;
  error?: string;
  /** Typing goes on, but nothing is sent. */
  disabled?: boolean;
  onChange(value: string): void;
  onSend(): unknown;
}

/** Goes in a screen's `foot`. */
export function Composer({
  placeholder,
  sendLabel,
  disabled,
  onSend,
  ...field
}: ComposerProps) {
  const send = () => !disabled && field.value.trim() !== '' && onSend();
  return (
    <Row align="flex-start">
      <Column grow>
        <TextField
          unlabelled
          label={placeholder}
          placeholder={placeholder}
          autoComplete="off"
          onSubmit={send}
          {...field}
        />
      </Column>
      <Column justify="center" style={styles.send}>
        <IconButton
          look="solid"
          icon="send"
          label={sendLabel}
          disabled={disabled}
          onPress={send}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  scroller: { outlineOffset: -2 },
  ruled: {
    marginTop: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  thread: { flexGrow: 1, gap: space.md, paddingVertical: space.lg },
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: corner.xl,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 4,
    backgroundColor: palette.solid,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  send: { height: size.field },
});
