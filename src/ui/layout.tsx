import {
  Dimensions,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { palette, size, space } from './tokens';

/** A tablet or larger: a rail, and a list beside its detail. A phone on its side stays a phone. */
export function useDesk() {
  const { width, height } = Dimensions.get('screen');
  return (
    useWindowDimensions().width >= size.desk &&
    Math.min(width, height) > size.largePhone
  );
}

/** A laptop or larger: the rail and the buttons have room to spell themselves out. */
export const useWide = () => useWindowDimensions().width >= size.wide;

export function useRailWidth() {
  const desk = useDesk();
  return useWide() ? size.rail : desk ? size.slimRail : 0;
}

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({
  gap = 'md',
  grow,
  align,
  justify,
  style,
  ...rest
}: Props) {
  return (
    <View
      style={[
        {
          gap: gap === 'none' ? 0 : space[gap],
          alignItems: align,
          justifyContent: justify,
        },
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      style={[styles.row, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

export const Spacer = () => <View style={styles.grow} />;
export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: palette.border },
});
