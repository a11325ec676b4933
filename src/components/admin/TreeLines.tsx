import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { corner, space, tones } from '@ui';

/** Deeper rows share the last indent, or a phone would have no room for their names. */
const DEEPEST_INDENT = 5;

interface Props {
  depth: number;
  /** The depth of each row that follows. */
  below: number[];
}

/** Indents a row of a tree, and joins it to its parent. */
export function TreeLines({ depth, below }: Props) {
  const indent = Math.min(depth, DEEPEST_INDENT);
  const goesOn = (level: number) => below.find(next => next <= level) === level;
  return range(1, indent + 1).map(level => (
    <View key={level} style={styles.level}>
      {goesOn(level) && <View style={[styles.line, styles.trunk]} />}
      {level === indent && <View style={[styles.line, styles.elbow]} />}
    </View>
  ));
}

const styles = StyleSheet.create({
  level: { width: space.xxl, alignSelf: 'stretch' },
  line: {
    position: 'absolute',
    top: -space.md,
    left: space.md,
    borderLeftWidth: 1,
    borderColor: tones.slate.stripe,
  },
  trunk: { bottom: 0 },
  elbow: {
    right: 0,
    bottom: '50%',
    borderBottomWidth: 1,
    borderBottomLeftRadius: corner.sm,
  },
});
