import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { Row, useWide } from './layout';
import { Text } from './Text';
import { corner, palette, size, space } from './tokens';
import { Touch } from './Touch';

export interface Choice<Value = string> {
  value: Value;
  label: string;
  hint?: string;
  icon?: Glyph;
}

interface ChipProps {
  label: string;
  icon?: Glyph;
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  role?: 'radio' | 'checkbox';
  onPress(): unknown;
  onLayout?(event: LayoutChangeEvent): void;
}

export function Chip({
  label,
  icon,
  selected,
  role = 'radio',
  onPress,
  onLayout,
}: ChipProps) {
  const acts = selected === undefined;
  const color = acts
    ? palette.accent
    : selected
      ? palette.onSolid
      : palette.soft;
  return (
    <Touch
      role={acts ? 'button' : role}
      aria-checked={selected}
      hitSlop={2}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.chip, acts && styles.acting, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text kind="strong" color={color} lines={1} style={styles.word}>
        {label}
      </Text>
    </Touch>
  );
}

export interface ChoosingProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** One of a few choices. With `scroll` they keep to one line on a phone or a tablet. */
export function Chips<Value>({
  label,
  choices,
  value,
  onChange,
  scroll,
}: ChoosingProps<Value> & { scroll?: boolean }) {
  const scrolls = !useWide() && scroll;
  const scroller = useRef<ScrollView>(null);
  const [room, setRoom] = useState(0);
  const [reach, setReach] = useState(0);
  useEffect(() => {
    if (room > 0 && reach > room)
      scroller.current?.scrollTo({ x: reach - room });
  }, [reach, room]);
  const bringIntoView = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setReach(layout.x + layout.width + size.target);
  const row = (
    <Row role="radiogroup" aria-label={label} wrap={!scrolls}>
      {choices.map(choice => (
        <Chip
          key={String(choice.value)}
          {...choice}
          selected={choice.value === value}
          onLayout={
            scrolls && choice.value === value ? bringIntoView : undefined
          }
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
  if (!scrolls) return row;
  return (
    <ScrollView
      ref={scroller}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.inset}
    >
      {row}
    </ScrollView>
  );
}

/** Two or three views of one list, inside a dark header. */
export function Segments<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoosingProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} gap="none" style={styles.track}>
      {choices.map(choice => (
        <Touch
          key={String(choice.value)}
          role="radio"
          aria-checked={choice.value === value}
          hitSlop={4}
          onPress={() => onChange(choice.value)}
          style={[styles.segment, choice.value === value && styles.thumb]}
        >
          <Text
            kind="strong"
            color={choice.value === value ? palette.text : palette.onSolid}
            centred
          >
            {choice.label}
          </Text>
        </Touch>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.target - 4,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  acting: { backgroundColor: palette.tint, borderColor: palette.tintBorder },
  selected: { backgroundColor: palette.solid, borderColor: palette.solid },
  word: { fontWeight: '500', flexShrink: 1 },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
  track: {
    padding: 4,
    borderRadius: corner.lg,
    backgroundColor: palette.glass,
  },
  segment: {
    flex: 1,
    minHeight: 40,
    justifyContent: 'center',
    borderRadius: corner.sm,
  },
  thumb: { backgroundColor: palette.card },
});
