import { StyleSheet, View } from 'react-native';
import { corner, palette } from '../tokens';

const TURNS = ['0deg', '90deg', '180deg', '270deg'];

/** Four corners that show where to hold a code. */
export function Viewfinder() {
  return (
    <View style={styles.square}>
      {TURNS.map(rotate => (
        <View
          key={rotate}
          style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}
        >
          <View style={styles.corner} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: 232, height: 232 },
  corner: {
    width: 52,
    height: 52,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: corner.header,
    borderColor: palette.onSolid,
  },
});
