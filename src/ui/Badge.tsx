import { StyleSheet, View } from 'react-native';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { Text } from './Text';
import { corner, palette, space, tones, type Tone } from './tokens';

/** A state, told by an icon and a word as well as a colour. */
export function Badge({
  label,
  icon,
  tone,
}: {
  label: string;
  icon?: Glyph;
  tone: Tone;
}) {
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text kind="small" color={text} lines={1} style={styles.word}>
        {label}
      </Text>
    </View>
  );
}

/** Marks the icon that it shares a box with: something there is new or switched on. */
export const Dot = () => <View style={styles.dot} />;

/** A record's number or tag. */
export function Tag({ label }: { label: string }) {
  return (
    <View style={styles.tag}>
      <Text kind="strong" lines={1}>
        {label}
      </Text>
    </View>
  );
}

export function Avatar({ name, size = 32 }: { name: string; size?: number }) {
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return (
    <View
      role="img"
      aria-label={name}
      style={[
        styles.centre,
        styles.round,
        { width: size, height: size, backgroundColor: tones.blue.fill },
      ]}
    >
      <Text
        kind={size > 40 ? 'heading' : 'small'}
        color={tones.blue.text}
        allowFontScaling={false}
        style={styles.word}
      >
        {`${first ?? ''}${others.at(-1) ?? ''}`.toUpperCase()}
      </Text>
    </View>
  );
}

/** An icon on a tinted square or disc. */
export function IconPlate({
  icon,
  tone,
  size = 42,
  round,
}: {
  icon: Glyph;
  tone?: Tone;
  size?: number;
  round?: boolean;
}) {
  const { text, fill } = tone
    ? tones[tone]
    : { text: palette.accent, fill: palette.tint };
  return (
    <View
      style={[
        styles.centre,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: fill,
        },
        round && styles.round,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.53)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: space.sm,
    paddingVertical: 4,
    borderRadius: corner.round,
  },
  word: { flexShrink: 1, fontWeight: '700' },
  dot: {
    position: 'absolute',
    top: -2,
    right: -3,
    width: 11,
    height: 11,
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: tones.red.stripe,
  },
  tag: {
    flexShrink: 1,
    backgroundColor: palette.tag,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 8,
  },
  centre: { alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: corner.round },
});
