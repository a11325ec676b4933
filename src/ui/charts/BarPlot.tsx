import { sum } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Text } from '../Text';
import { palette, typeface } from '../tokens';

export interface BarPlotProps {
  stacks: number[][];
  colours: readonly string[];
  height: number;
  headroom: number;
  /** The width that each bar has to itself. */
  slot: number;
  /** With no axis, each bar has its value above it. */
  axisWidth: number;
  short(value: number): string;
}

const WIDEST_BAR = 44;
const MOST_RULES = 4;

/** The smallest of 1, 2, 5, 10, 20… that reaches the top in a few steps. */
function axisStep(top: number) {
  const rough = top / MOST_RULES;
  const power = 10 ** Math.floor(Math.log10(rough));
  return power * ([1, 2, 5].find(factor => factor * power >= rough) ?? 10);
}

export default function BarPlot({
  stacks,
  colours,
  height,
  headroom,
  slot,
  axisWidth,
  short,
}: BarPlotProps) {
  const top = Math.max(...stacks.map(values => sum(values))) || 1;
  const step = axisWidth ? axisStep(top) : top;
  const sections = Math.ceil(top / step);
  const barWidth = Math.min(WIDEST_BAR, slot * 0.64);
  const spacing = slot - barWidth;
  const rounding = Math.min(6, barWidth / 3);

  return (
    <BarChart
      stackData={stacks.map(values => ({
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
              {short(sum(values))}
            </Text>
          ),
      }))}
      width={slot * stacks.length}
      height={height}
      barWidth={barWidth}
      spacing={spacing}
      initialSpacing={spacing / 2}
      endSpacing={0}
      stackBorderTopLeftRadius={rounding}
      stackBorderTopRightRadius={rounding}
      maxValue={step * sections}
      noOfSections={sections}
      hideRules={!axisWidth}
      hideYAxisText={!axisWidth}
      yAxisLabelWidth={axisWidth}
      yAxisLabelTexts={Array.from({ length: sections + 1 }, (_, rule) =>
        short(rule * step),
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
