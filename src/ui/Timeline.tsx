import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconPlate } from './Badge';
import type { Glyph } from './glyphs';
import { Column, Row } from './layout';
import { Text } from './Text';
import { palette, space, type Tone } from './tokens';

interface Props {
  icon: Glyph;
  tone: Tone;
  title: string;
  byline: string;
  badge?: ReactNode;
  last?: boolean;
  children?: ReactNode;
}

export function TimelineItem({
  icon,
  tone,
  title,
  byline,
  badge,
  last,
  children,
}: Props) {
  return (
    <Row gap="md" align="stretch">
      <Column gap="none" align="center">
        <IconPlate icon={icon} tone={tone} size={32} round />
        {!last && <View style={styles.thread} />}
      </Column>
      <Column gap="xs" grow style={!last && styles.spaced}>
        <Column gap="none">
          <Row wrap>
            <Text kind="strong" style={styles.title}>
              {title}
            </Text>
            {badge}
          </Row>
          <Text kind="small">{byline}</Text>
        </Column>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, width: 2, backgroundColor: palette.border },
  spaced: { paddingBottom: space.lg },
  title: { flexShrink: 1 },
});
