import type { ViewProps } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { blends } from './tokens';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A diagonal gradient. */
export function Blend({
  name,
  ...rest
}: ViewProps & { name: keyof typeof blends }) {
  return (
    <LinearGradient
      colors={blends[name]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      {...rest}
    />
  );
}
