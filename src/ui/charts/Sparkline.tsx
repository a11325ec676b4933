import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Curve } from './Curve';

const HEIGHT = 34;
const INSET = 4;

/** The shape of a trend, with no scale. Whatever holds it says the value in words. */
export function Sparkline({ values }: { values: readonly (number | null)[] }) {
  const [width, setWidth] = useState(0);
  const known = values.filter(value => value !== null);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  const along = (part: number, whole: number, length: number) =>
    INSET + (whole === 0 ? 0.5 : part / whole) * (length - 2 * INSET);

  return (
    <View
      style={styles.spark}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={StyleSheet.absoluteFill}>
        {width > 0 && (
          <Curve
            width={width}
            height={HEIGHT}
            points={values.map((value, index) =>
              value === null
                ? null
                : {
                    x: along(index, values.length - 1, width),
                    y: along(high - value, high - low, HEIGHT),
                  },
            )}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spark: { height: HEIGHT, marginTop: INSET },
});
