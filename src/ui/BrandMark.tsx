import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Blend } from './Blend';
import { markShapes } from './brand';
import { palette } from './tokens';

export function BrandMark({ size }: { size: number }) {
  return (
    <Blend
      name="mark"
      aria-hidden
      style={[
        styles.plate,
        { width: size, height: size, borderRadius: size * 0.28 },
      ]}
    >
      <Svg width={size * 0.7} height={size * 0.7} viewBox="0 0 100 100">
        <Path
          d={markShapes.ring}
          fill="none"
          stroke={palette.onSolid}
          strokeWidth={markShapes.ringWidth}
          strokeLinecap="round"
        />
        <Path
          d={markShapes.spanner}
          fill={palette.onSolid}
          transform={markShapes.spannerTurn}
        />
      </Svg>
    </Blend>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', justifyContent: 'center' },
});
