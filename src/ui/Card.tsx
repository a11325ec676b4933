import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconPlate } from './Badge';
import { Button, type Action } from './Button';
import type { Glyph } from './glyphs';
import { Column, Divider, Row } from './layout';
import { Text } from './Text';
import {
  corner,
  elevation,
  palette,
  size,
  space,
  tones,
  type Tone,
} from './tokens';
import { Touch } from './Touch';

interface Props {
  children: ReactNode;
  stripe?: Tone;
  selected?: boolean;
  /** For a card of list rows, which bring their own spacing. */
  rows?: boolean;
  /** A card that can be tapped must hold no buttons of its own. */
  onPress?(): unknown;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  stripe,
  selected,
  rows,
  onPress,
  style,
}: Props) {
  const look = [
    styles.card,
    rows && styles.rows,
    stripe && { borderLeftWidth: 5, borderLeftColor: tones[stripe].stripe },
    selected && styles.selected,
    style,
  ];
  return onPress ? (
    <Touch aria-current={selected} onPress={onPress} style={look}>
      {children}
    </Touch>
  ) : (
    <View style={look}>{children}</View>
  );
}

/** The card that holds a form, under an icon and a line on what it is for. */
export function FormCard({
  icon,
  title,
  hint,
  children,
}: {
  icon: Glyph;
  title: string;
  hint?: string;
  children: ReactNode;
}) {
  return (
    <Card style={styles.form}>
      <Row gap="md">
        <IconPlate icon={icon} />
        <Column gap="none" grow>
          <Text kind="heading">{title}</Text>
          {hint ? <Text kind="caption">{hint}</Text> : null}
        </Column>
      </Row>
      <Divider />
      {children}
    </Card>
  );
}

export function SectionTitle({
  title,
  action,
}: {
  title: string;
  action?: Action | false;
}) {
  return (
    <Row justify="space-between" style={styles.titleRow}>
      <Text role="heading" aria-level={2} kind="title" style={styles.title}>
        {title}
      </Text>
      {action && <Button kind="plain" {...action} style={styles.titleAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderRadius: corner.xl,
    padding: space.lg,
    gap: 10,
    ...elevation.card,
  },
  rows: { paddingVertical: space.xs, gap: 0 },
  selected: { boxShadow: `0 0 0 2px ${palette.solid}` },
  form: { padding: space.xl, gap: space.lg, borderRadius: corner.xxl },
  titleRow: { minHeight: size.target - 2 * space.sm },
  title: { flexShrink: 1 },
  titleAction: { marginVertical: -space.sm, marginRight: -space.sm },
});
