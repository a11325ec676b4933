import { StyleSheet, View } from 'react-native';
import { corner, palette } from './tokens';

export function ProgressBar({
  label,
  done,
  total,
}: {
  label: string;
  done: number;
  total: number;
}) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View
        style={[styles.bar, { width: `${(100 * done) / (total || 1)}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: corner.round, backgroundColor: palette.border },
  bar: {
    height: 10,
    minWidth: 10,
    borderRadius: corner.round,
    backgroundColor: palette.solid,
  },
});
