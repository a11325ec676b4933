import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconPlate } from '../Badge';
import { Blend } from '../Blend';
import { ButtonRow, type Action, type Offered } from '../Button';
import type { Glyph } from '../glyphs';
import { Column } from '../layout';
import { Text } from '../Text';
import { corner, elevation, palette, space, type Tone } from '../tokens';
import { Scrim } from './Scrim';

export interface DialogProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  body?: string;
  actions: Offered<Action>;
  onClose(): void;
  children?: ReactNode;
}

/** A question in the middle of the screen. It is open while mounted. */
export function Dialog({
  icon,
  tone,
  title,
  body,
  actions,
  onClose,
  children,
}: DialogProps) {
  return (
    <Scrim label={title} anchor="centre" onRequestClose={onClose}>
      <View style={styles.dialog}>
        <Blend name={tone === 'red' ? 'danger' : 'blue'} style={styles.band} />
        <ScrollView contentContainerStyle={styles.content}>
          <Column align="center">
            <IconPlate icon={icon} tone={tone} size={64} />
            <Text role="heading" aria-level={2} kind="title" centred>
              {title}
            </Text>
            {body ? (
              <Text kind="note" centred>
                {body}
              </Text>
            ) : null}
          </Column>
          {children}
          <ButtonRow actions={actions} />
        </ScrollView>
      </View>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: corner.header,
    backgroundColor: palette.card,
    ...elevation.raised,
  },
  band: { height: space.md },
  content: { padding: space.xl, gap: space.md },
});
