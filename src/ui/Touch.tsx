import { useState } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

/** Anything that can be tapped. It shows the press, and the pointer at a desk. */
export function Touch({ style, onPress, ...rest }: TouchProps) {
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      role="button"
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.98)' },
  pressed: { opacity: 0.7 },
});
