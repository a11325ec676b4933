import { isEqual } from 'es-toolkit';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Spot } from '@models/planning/dragging';
import { tones } from '@ui';
import { AimContext, outlookTones } from './context';

/** Lights its parent up while a dragged order is over this spot. It goes before the parent's content. */
export function Spotlight({
  spot,
  radius = 4,
}: {
  spot: Spot;
  radius?: number;
}) {
  const aim = useContext(AimContext);
  if (!aim || !isEqual(aim.spot, spot)) return null;
  const { fill, stripe } = tones[outlookTones[aim.outlook]];
  return (
    <View
      testID="target"
      style={[styles.outline, { borderColor: stripe, borderRadius: radius }]}
    >
      <View style={[styles.wash, { backgroundColor: fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: 1,
    borderWidth: 2,
    borderStyle: 'dashed',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  wash: { flex: 1, opacity: 0.5 },
});
