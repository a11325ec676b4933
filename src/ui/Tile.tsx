import { inRange } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blend } from './Blend';
import type { Action } from './Button';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { corner, palette, size, space } from './tokens';
import { Touch } from './Touch';

export const TileGrid = ({ children }: { children: ReactNode }) => (
  <Row wrap gap="md" align="stretch">
    {children}
  </Row>
);

interface Props {
  icon: Glyph;
  label: string;
  count: string | number;
  blend?: 'deep' | 'sea';
  onPress(): unknown;
  add?: Pick<Action, 'label' | 'onPress'> | false;
}

/** A narrower tile sets its label smaller. One on a hidden screen has no width, and does not. */
const ROOM_FOR_A_HEADING = 154;

/** One part of a record, with how much is in it and a shortcut to add more. */
export function Tile({
  icon,
  label,
  count,
  blend = 'deep',
  onPress,
  add,
}: Props) {
  const [narrow, setNarrow] = useState(false);
  return (
    <Blend
      name={blend}
      onLayout={({ nativeEvent }) =>
        setNarrow(inRange(nativeEvent.layout.width, 1, ROOM_FOR_A_HEADING))
      }
      style={styles.tile}
    >
      <Touch
        aria-label={`${label}: ${count}`}
        onPress={onPress}
        style={[styles.face, narrow && styles.narrowFace]}
      >
        <Row justify="space-between" align="flex-start">
          <View style={styles.plate}>
            <Icon name={icon} size={24} color={palette.onSolid} />
          </View>
          <View style={styles.count}>
            <Text kind="strong" color={palette.onSolid} lines={1}>
              {count}
            </Text>
          </View>
        </Row>
        <Text
          kind={narrow ? 'strong' : 'heading'}
          color={palette.onSolid}
          lines={1}
          style={add ? styles.besideAdd : undefined}
        >
          {label}
        </Text>
      </Touch>
      {add && (
        <Touch
          aria-label={add.label}
          onPress={add.onPress}
          style={[styles.add, narrow && styles.narrowAdd]}
        >
          <View style={styles.disc}>
            <Icon name="add" color={palette.onSolid} />
          </View>
        </Touch>
      )}
    </Blend>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', borderRadius: corner.xxl },
  face: {
    flexGrow: 1,
    minHeight: 124,
    padding: 14,
    paddingBottom: 18,
    gap: space.md,
    justifyContent: 'space-between',
    borderRadius: corner.xxl,
  },
  plate: {
    padding: space.sm,
    borderRadius: corner.md,
    backgroundColor: palette.glass,
  },
  count: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: corner.round,
    backgroundColor: palette.shade,
  },
  narrowFace: { paddingHorizontal: 10 },
  narrowAdd: { right: -2 },
  besideAdd: { marginRight: 30 },
  add: {
    position: 'absolute',
    right: 4,
    bottom: 5,
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  disc: {
    padding: space.xs,
    borderRadius: corner.round,
    backgroundColor: palette.shade,
  },
});
