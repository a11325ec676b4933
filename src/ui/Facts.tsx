import { chunk } from 'es-toolkit';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { corner, palette, size, space } from './tokens';
import { Touch } from './Touch';

/** As many facts to a line as fit. Four wrap in pairs, so that none is left alone. */
export function FactGrid({ children }: { children: ReactNode }) {
  const facts = Children.toArray(children);
  return (
    <Row wrap align="stretch">
      {facts.length === 4
        ? chunk(facts, 2).map((pair, index) => (
            <Row
              key={index}
              wrap
              align="stretch"
              style={[styles.pair, styles.double]}
            >
              {pair}
            </Row>
          ))
        : facts}
    </Row>
  );
}

interface FactProps {
  icon: Glyph;
  label: string;
  value: string;
  color?: string;
  onPress?: (() => unknown) | false;
}

/** A longer value takes the room of two facts. */
const LETTERS_IN_A_CELL = 28;

/** A fact on a summary card. */
export function Fact({ icon, label, value, color, onPress }: FactProps) {
  const look = [
    styles.cell,
    styles.fact,
    value.length > LETTERS_IN_A_CELL && styles.double,
  ];
  const content = (
    <>
      <Icon name={icon} size={18} color={color} />
      <Column gap="none" grow>
        <Text kind="small">{label}</Text>
        <Text
          kind="strong"
          lines={4}
          color={color ?? (onPress ? palette.accent : undefined)}
        >
          {value}
        </Text>
      </Column>
    </>
  );
  return onPress ? (
    <Touch aria-label={`${label}: ${value}`} onPress={onPress} style={look}>
      {content}
    </Touch>
  ) : (
    <View style={look}>{content}</View>
  );
}

/** A labelled box on a list card. */
export function FactBox({
  label,
  value,
  detail,
}: {
  label: string;
  value: string;
  detail?: string | null;
}) {
  return (
    <View style={[styles.cell, styles.outlined, styles.narrow]}>
      <Text kind="overline">{label}</Text>
      <Text kind="strong" lines={1}>
        {value}
      </Text>
      {detail ? (
        <Text kind="small" lines={1}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

/** An outlined box for a reason, a note or old and new values. */
export const Well = ({ children }: { children: ReactNode }) => (
  <View style={[styles.well, styles.outlined]}>{children}</View>
);

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: corner.sm,
    backgroundColor: palette.well,
  },
  fact: { minHeight: size.target, flexDirection: 'row', gap: space.sm },
  pair: { flexGrow: 1, flexShrink: 1, alignContent: 'stretch' },
  double: { flexBasis: 248 },
  narrow: { flexBasis: 90 },
  outlined: { borderWidth: 1, borderColor: palette.border },
  well: {
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    gap: space.hair,
    borderRadius: corner.sm,
    backgroundColor: palette.well,
  },
});
