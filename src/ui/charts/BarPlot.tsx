import { sum } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Text } from '../Text';
import { palette, typeface } from '../tokens';
import { roundStep } from './roundStep';

interface BarPlotProps {
  stacks: number[][];
  colours: readonly string[];
  height: number;
  headroom: number;
  /** The width that each bar has to itself. */
  slot: number;
  /** With no axis, each bar has its value above it. */
  axisWidth: number;
  valueText(value: number): string;
}

const WIDEST_BAR = 44;

export default function BarPlot({
  stacks,
  colours,
  height,
  headroom,
  slot,
  axisWidth,
  valueText,
}: BarPlotProps) {
  const top = Math.max(...stacks.map(values => sum(values)));
  const step = Math.max(1, axisWidth ? roundStep(top) : top);
  const sections = Math.max(1, Math.ceil(top / step));
  const barWidth = Math.min(WIDEST_BAR, slot * 0.64);
  const spacing = slot - barWidth;
  const rounding = Math.min(6, barWidth / 3);
  // An empty bar makes the first gap, since a browser applies `initialSpacing` twice.
  const lead = { stacks: [{ value: 0, barWidth: spacing / 2 }], spacing: 0 };
  const bars = stacks.map(values => ({
    stacks: values.map((value, index) => ({
      value,
      color: colours[index],
    })),
    topLabelContainerStyle: {
      width: slot,
      left: -spacing / 2,
      height: headroom,
      top: -headroom,
    },
    topLabelComponent: () =>
      !axisWidth && (
        <Text kind="small" lines={1} maxFontSizeMultiplier={1.2}>
          {valueText(sum(values))}
        </Text>
      ),
  }));

  return (
    <BarChart
      stackData={[lead, ...bars]}
      width={slot * stacks.length}
      height={height}
      barWidth={barWidth}
      spacing={spacing}
      initialSpacing={0}
      endSpacing={0}
      stackBorderTopLeftRadius={rounding}
      stackBorderTopRightRadius={rounding}
      maxValue={step * sections}
      noOfSections={sections}
      hideRules={!axisWidth}
      hideYAxisText={!axisWidth}
      yAxisLabelWidth={axisWidth}
      yAxisLabelTexts={Array.from({ length: sections + 1 }, (_, rule) =>
        top > 0 || rule === 0 ? valueText(rule * step) : ' ',
      )}
      yAxisTextStyle={styles.axis}
      yAxisExtraHeight={headroom}
      yAxisThickness={0}
      xAxisColor={palette.border}
      xAxisLabelsHeight={0}
      rulesColor={palette.border}
      rulesType="solid"
      // Without a pointer the library wraps the plot in a button with no name, which takes the keyboard's focus.
      pointerConfig={{}}
      disablePress
      disableScroll
    />
  );
}

const styles = StyleSheet.create({
  axis: { color: palette.soft, fontFamily: typeface, fontSize: 12 },
});
