import { range, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { palette, space } from '../tokens';
import { Curve } from './Curve';
import { roundStep } from './roundStep';

interface Step {
  label: string;
  title: string;
  value: number | null;
}

interface Props {
  /** What the chart shows, for screen readers. */
  label: string;
  steps: readonly Step[];
  /** How much of a value makes one on the axis, so that its marks are round: an hour in milliseconds. */
  unit: number;
  short(value: number): string;
  full(value: number | null): string;
}

const HEIGHT = 162;
const INSET = 10;
const AXIS_WIDTH = 54;
const LABEL_WIDTH = 48;

/** Round values that enclose the data. They need not start at zero, or 99% and 99.9% would look alike. */
function scaleFor(values: number[], unit: number) {
  const high = Math.max(0, ...values);
  const least = Math.min(...values);
  const low = least < high ? least : 0;
  const gap = unit * roundStep(Math.max(high - low, high / 10_000) / unit);
  const last = Math.max(1, Math.ceil(high / gap));
  const first = Math.min(last - 1, Math.floor(low / gap));
  return {
    rules: high === 0 ? [0] : range(first, last + 1).map(rule => rule * gap),
    y: (value: number) =>
      INSET + ((last - value / gap) / (last - first)) * (HEIGHT - 2 * INSET),
  };
}

/** A line chart for ratios, which may be missing. Touching or pointing at a step reads out its value. */
export function Line({ label, steps, unit, short, full }: Props) {
  const [width, setWidth] = useState(0);
  const [picked, setPicked] = useState(Infinity);
  const current = steps[picked] ?? steps.at(-1);
  const slot = width / steps.length;
  const labelEvery = Math.ceil(LABEL_WIDTH / 1.2 / slot);
  const { rules, y } = scaleFor(
    steps.flatMap(step => step.value ?? []),
    unit,
  );
  const readout = (step: Step) => `${step.title}: ${full(step.value)}`;

  return (
    <Column role="group" aria-label={label} gap="xs">
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Row gap="none" align="stretch" style={StyleSheet.absoluteFill}>
          {steps.map((step, index) => (
            <Pressable
              key={index}
              role="button"
              aria-label={readout(step)}
              onPress={() => setPicked(index)}
              onHoverIn={() => setPicked(index)}
              style={[styles.target, step === current && styles.current]}
            />
          ))}
        </Row>
        {width > 0 && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
            {uniqBy(rules, rule => short(rule)).map(rule => (
              <View key={rule} style={[styles.rule, { top: y(rule) }]}>
                <Text kind="small" allowFontScaling={false} style={styles.axis}>
                  {short(rule)}
                </Text>
              </View>
            ))}
            <View>
              <Curve
                dotted
                width={width}
                height={HEIGHT}
                points={steps.map(({ value }, index) =>
                  value === null
                    ? null
                    : { x: slot * (index + 0.5), y: y(value) },
                )}
              />
            </View>
            {steps.map(
              (step, index) =>
                (steps.length - 1 - index) % labelEvery === 0 && (
                  <Text
                    key={index}
                    kind="small"
                    centred
                    allowFontScaling={false}
                    style={[styles.step, { left: slot * (index + 0.5) }]}
                  >
                    {step.label}
                  </Text>
                ),
            )}
          </View>
        )}
      </View>
      <Text aria-hidden kind="strong" centred>
        {current && readout(current)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT, marginLeft: AXIS_WIDTH, marginBottom: 22 },
  target: { flex: 1, borderRadius: space.sm },
  current: { backgroundColor: palette.tint },
  drawing: { pointerEvents: 'none' },
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: palette.border,
  },
  axis: {
    position: 'absolute',
    top: -space.sm,
    left: -AXIS_WIDTH,
    width: AXIS_WIDTH - space.xs,
    height: space.lg,
    textAlign: 'right',
  },
  step: {
    position: 'absolute',
    top: HEIGHT + space.xs,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
});
