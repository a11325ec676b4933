import { StyleSheet } from 'react-native';
import { Button, type Action } from './Button';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { corner, space, tones, type Tone } from './tokens';

interface Props {
  text: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: Action | false;
}

/** A message in the flow of a page. With no text it shows nothing; red ones are read out. */
export function Note({
  text,
  title,
  tone = 'red',
  icon = tone === 'red' || tone === 'amber' ? 'warning' : 'info',
  action,
}: Props) {
  if (!text) return null;
  const { text: color, fill } = tones[tone];
  return (
    <Row
      role={tone === 'red' ? 'alert' : undefined}
      wrap
      justify="flex-end"
      style={[styles.note, { backgroundColor: fill }]}
    >
      <Row gap="md" align="flex-start" style={styles.message}>
        <Icon name={icon} color={color} />
        <Column gap="none" grow>
          {title ? (
            <Text kind="strong" color={color}>
              {title}
            </Text>
          ) : null}
          <Text kind="note" color={color}>
            {text}
          </Text>
        </Column>
      </Row>
      {action && <Button kind="plain" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.md, borderRadius: corner.md },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  action: { marginVertical: -space.md },
});
