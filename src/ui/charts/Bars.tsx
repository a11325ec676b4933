import { sum } from 'es-toolkit';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { dotted } from '@i18n/format';
import { Column, Row } from '../layout';
import { onDemand } from '../onDemand';
import { Text } from '../Text';
import { palette, seriesColours, space } from '../tokens';

const BarPlot = onDemand(async () => (await import('./BarPlot')).default, null);

interface Bar {
  /** Under the bar, so keep it short: "Jul". */
  label: string;
  /** In the readout and for screen readers: "July 2026". */
  title?: string;
  /** A whole number for each series, from the bottom up. None is negative. */
  values: number[];
}

interface Props {
  /** What the chart shows, for screen readers. */
  label: string;
  bars: readonly Bar[];
  /** Names the parts of stacked bars, three at most. */
  series?: readonly string[];
  /** A value in about five characters, for the axis and above the bars: "14.4k". */
  short(value: number): string;
  /** A value in full: "$14,412.50". */
  full(value: number): string;
}

const HEIGHT = 140;
const HEADROOM = 22;
const AXIS_WIDTH = 44;
const VALUE_WIDTH = 42;
const FULL_VALUE_WIDTH = 96;
const WIDEST_HIGHLIGHT = 84;
const LETTER_WIDTH = 7;

/** A bar chart, stacked if it has series. Touching or pointing at a bar reads out its exact values. */
export function Bars({ label, bars, series = [], short, full }: Props) {
  const [width, setWidth] = useState(0);
  const [picked, setPicked] = useState(Infinity);
  const current = bars[Math.min(picked, bars.length - 1)];
  const colours = series.length > 1 ? seriesColours : [palette.solid];

  const crowded = width / bars.length < VALUE_WIDTH;
  const axisWidth = crowded ? AXIS_WIDTH : 0;
  const slot = (width - axisWidth) / bars.length;
  const longest = Math.max(...bars.map(bar => bar.label.length));
  const labelEvery = crowded
    ? Math.ceil((longest * LETTER_WIDTH + space.sm) / slot)
    : 1;
  const labelWidth = slot * labelEvery;
  const highlightWidth = Math.min(slot, WIDEST_HIGHLIGHT);

  const totalText = (bar: Bar) =>
    `${bar.title ?? bar.label}: ${full(sum(bar.values))}`;
  const partTexts = (bar: Bar) =>
    series.map((name, index) => `${name} ${full(bar.values[index] ?? 0)}`);

  return (
    <Column
      role="group"
      aria-label={label}
      gap="xs"
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {slot > 0 && current && (
        <>
          <View style={styles.plot}>
            <View
              style={[
                styles.highlight,
                {
                  width: highlightWidth,
                  left:
                    axisWidth +
                    slot * (bars.indexOf(current) + 0.5) -
                    highlightWidth / 2,
                },
              ]}
            />
            <View aria-hidden pointerEvents="none">
              <BarPlot
                stacks={bars.map(bar => bar.values)}
                height={HEIGHT}
                headroom={HEADROOM}
                valueText={slot < FULL_VALUE_WIDTH ? short : full}
                {...{ colours, slot, axisWidth }}
              />
            </View>
            <View style={[styles.targets, { left: axisWidth }]}>
              {bars.map((bar, index) => (
                <Pressable
                  key={index}
                  role="button"
                  aria-label={dotted(totalText(bar), ...partTexts(bar))}
                  onPress={() => setPicked(index)}
                  onHoverIn={() => setPicked(index)}
                  style={{ width: slot }}
                />
              ))}
            </View>
          </View>
          <Row
            aria-hidden
            gap="none"
            align="flex-start"
            style={{ marginLeft: axisWidth }}
          >
            {bars.map((bar, index) => (
              <Column key={index} align="center" style={{ width: slot }}>
                {(bars.length - 1 - index) % labelEvery === 0 && (
                  <View style={[styles.label, { width: labelWidth }]}>
                    <Text
                      kind="small"
                      centred
                      lines={2}
                      maxFontSizeMultiplier={1.2}
                    >
                      {bar.label}
                    </Text>
                  </View>
                )}
              </Column>
            ))}
          </Row>
          <Text aria-hidden kind="strong" centred>
            {totalText(current)}
          </Text>
          {series.length > 1 && (
            <Row aria-hidden wrap justify="center" style={styles.legend}>
              {partTexts(current).map((text, index) => (
                <Row key={index} gap="xs">
                  <View
                    style={[styles.swatch, { backgroundColor: colours[index] }]}
                  />
                  <Text kind="small">{text}</Text>
                </Row>
              ))}
            </Row>
          )}
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: HEIGHT + HEADROOM + 47 },
  plot: { height: HEIGHT + HEADROOM },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopLeftRadius: space.sm,
    borderTopRightRadius: space.sm,
    backgroundColor: palette.tint,
  },
  targets: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
  },
  label: { paddingHorizontal: space.hair },
  legend: { columnGap: space.lg, rowGap: space.hair },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
