import { useEffect, useRef, useState } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Dot } from './Badge';
import { Blend } from './Blend';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { Row } from './layout';
import { isSecondTap } from './secondTap';
import { Text } from './Text';
import { corner, elevation, palette, size, space, tones } from './tokens';
import { Touch } from './Touch';

export interface Action {
  label: string;
  icon?: Glyph;
  kind?: 'main' | 'soft' | 'plain' | 'danger';
  disabled?: boolean;
  /** Its work was begun some other way, such as by Enter in a field. */
  busy?: boolean;
  /** A promise keeps the button busy, and deaf to a second tap, until it settles. */
  onPress(): unknown;
}

/** A list whose entries may be switched off in place with `&&`. */
export type Offered<Item> = (Item | false | null | undefined)[];
export const offered = <Item,>(items: Offered<Item> = []) =>
  items.filter(Boolean) as Item[];

const inks = {
  main: palette.onSolid,
  danger: palette.onSolid,
  soft: palette.accent,
  plain: palette.accent,
};

/** Most actions finish at once, and should not flash a spinner. */
const SPINNER_AFTER_MS = 150;

export function Button({
  label,
  icon,
  kind = 'main',
  disabled,
  busy,
  onPress,
  style,
}: Action & { style?: StyleProp<ViewStyle> }) {
  const [pending, setPending] = useState(false);
  const [spinning, setSpinning] = useState(false);
  const pressed = useRef(false);

  const working = pending || busy;
  useEffect(() => {
    if (!working) return setSpinning(false);
    const timer = setTimeout(() => setSpinning(true), SPINNER_AFTER_MS);
    return () => clearTimeout(timer);
  }, [working]);

  async function press() {
    if (isSecondTap() || pressed.current) return;
    pressed.current = true;
    setPending(true);
    try {
      await onPress();
    } finally {
      pressed.current = false;
      setPending(false);
    }
  }

  return (
    <Touch
      aria-label={label}
      aria-busy={spinning}
      disabled={disabled}
      onPress={press}
      style={[styles.button, looks[kind], disabled && styles.disabled, style]}
    >
      {(kind === 'main' || kind === 'danger') && (
        <Blend
          name={kind === 'main' ? 'action' : 'danger'}
          style={styles.fill}
        />
      )}
      {spinning ? (
        <ActivityIndicator aria-hidden color={inks[kind]} />
      ) : (
        icon && <Icon name={icon} color={inks[kind]} />
      )}
      <Text
        kind={kind === 'plain' ? 'strong' : 'heading'}
        color={inks[kind]}
        centred
        style={styles.label}
      >
        {label}
      </Text>
    </Touch>
  );
}

/** Buttons side by side; the last is the main one. They share the width unless `tight`. */
export function ButtonRow({
  actions,
  tight,
}: {
  actions: Offered<Action>;
  tight?: boolean;
}) {
  const shown = offered(actions);
  return (
    <Row wrap justify="flex-end" align="stretch">
      {shown.map((action, index) => (
        <Button
          key={action.label}
          kind={index === shown.length - 1 ? 'main' : 'soft'}
          {...action}
          style={tight ? styles.tight : styles.sharing}
        />
      ))}
    </Row>
  );
}

interface IconButtonProps extends Pick<
  Action,
  'label' | 'onPress' | 'disabled'
> {
  icon: Glyph;
  look?: 'bare' | 'glass' | 'card' | 'solid';
  /** A dot for something new or switched on. */
  marked?: boolean;
}

export function IconButton({
  icon,
  label,
  look = 'bare',
  marked,
  disabled,
  onPress,
}: IconButtonProps) {
  const color = {
    bare: palette.soft,
    glass: palette.onSolid,
    card: palette.accent,
    solid: palette.onSolid,
  }[look];
  return (
    <Touch
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.square,
        look !== 'bare' && styles[look],
        disabled && styles.disabled,
      ]}
    >
      <View>
        <Icon name={icon} size={24} color={color} />
        {marked && <Dot />}
      </View>
    </Touch>
  );
}

const looks = StyleSheet.create({
  main: { backgroundColor: palette.solid },
  danger: { backgroundColor: tones.red.stripe },
  soft: {
    backgroundColor: palette.tint,
    borderWidth: 1,
    borderColor: palette.tintBorder,
  },
  plain: { minHeight: size.target, paddingHorizontal: space.sm, gap: space.xs },
});

const styles = StyleSheet.create({
  button: {
    minHeight: size.field,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  fill: { position: 'absolute', inset: 0, borderRadius: corner.lg },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
  sharing: {
    flexGrow: 1,
    minWidth: 112,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
  },
  tight: { minWidth: 140 },
  square: {
    width: size.target,
    height: size.target,
    borderRadius: corner.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glass: { backgroundColor: palette.glass },
  card: {
    backgroundColor: palette.card,
    borderRadius: corner.lg,
    ...elevation.card,
  },
  solid: { backgroundColor: palette.solid, borderRadius: corner.lg },
});
