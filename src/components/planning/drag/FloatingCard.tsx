import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { corner, elevation, space, Text, tones } from '@ui';
import { CardFace } from '../CardFace';
import type { Aim, Carried } from './carrier';
import { outlookTones } from './context';
import type { Hand } from './useHand';

const NARROWEST = 132;
const WIDEST = 150;

/** The order in the air, under a line on what letting go would do. */
export function FloatingCard({
  order,
  from,
  heldAt,
  aim,
  hand: { shiftX, shiftY },
}: Carried & { aim: Aim | null; hand: Hand }) {
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: shiftX.get() }, { translateY: shiftY.get() }],
  }));
  const width = clamp(from.width, NARROWEST, WIDEST);
  const left = heldAt.x - ((heldAt.x - from.x) / from.width) * width;
  const tone = tones[outlookTones[aim?.outlook ?? 'fine']];

  return (
    <Animated.View
      aria-hidden
      testID="carried"
      style={[styles.floating, { left, top: from.y, width }, following]}
    >
      <View style={styles.tilted}>
        <CardFace order={order} size="brief" />
      </View>
      {aim && (
        <View style={styles.above}>
          <View
            style={[
              styles.prospect,
              { backgroundColor: tone.fill, borderColor: tone.stripe },
            ]}
          >
            <Text kind="small" centred color={tone.text} style={styles.bold}>
              {aim.text}
            </Text>
          </View>
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', pointerEvents: 'none' },
  tilted: {
    borderRadius: corner.sm,
    transform: [{ rotate: '-3deg' }],
    ...elevation.raised,
  },
  above: {
    position: 'absolute',
    left: -space.xl,
    right: -space.xl,
    bottom: '100%',
    paddingBottom: space.sm,
    alignItems: 'center',
  },
  prospect: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corner.md,
    borderWidth: 1,
  },
  bold: { fontWeight: '700' },
});
