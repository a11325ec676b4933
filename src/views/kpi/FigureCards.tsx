import { StyleSheet } from 'react-native';
import { t } from '@i18n/translate';
import {
  Card,
  Column,
  Icon,
  palette,
  Row,
  space,
  Text,
  tones,
  Touch,
  useDesk,
} from '@ui';
import { Bars } from '@ui/charts/Bars';
import { Line } from '@ui/charts/Line';
import { shortNumber } from '@ui/charts/shortNumber';
import { Sparkline } from '@ui/charts/Sparkline';
import type { Reading } from '@viewmodels/kpi/reading';

interface Props {
  reading: Reading;
  onPress(): void;
}

function spoken({ name, value, change: { direction, text } }: Reading) {
  const moved = direction === 'up' || direction === 'down';
  const change = moved ? t(`kpi.change.${direction}`, { amount: text }) : text;
  return `${name}: ${value}, ${change}`;
}

/** The change from the previous period: green for the better, red for the worse. */
export function ChangeMark({ reading }: Pick<Props, 'reading'>) {
  const { direction, text } = reading.change;
  if (direction === 'same' || direction === 'unknown')
    return <Text kind="caption">{text}</Text>;
  const color = tones[reading.better ? 'green' : 'red'].text;
  return (
    <Row gap="none" style={styles.mark}>
      <Icon
        name={direction === 'up' ? 'rising' : 'falling'}
        size={24}
        color={color}
      />
      <Text kind="strong" color={color}>
        {text}
      </Text>
    </Row>
  );
}

export function FigureCard({ reading, onPress }: Props) {
  return (
    <Card style={[styles.small, useDesk() && styles.roomy]}>
      <Touch
        aria-label={spoken(reading)}
        onPress={onPress}
        style={styles.inside}
      >
        <Text kind="strong" color={palette.soft}>
          {reading.name}
        </Text>
        <Text kind="figure">{reading.value}</Text>
        <ChangeMark reading={reading} />
        <Sparkline values={reading.steps.map(step => step.value)} />
      </Touch>
    </Card>
  );
}

/** A sum is drawn as stacked bars, and a ratio as a line. */
export function TrendChart({ reading }: Pick<Props, 'reading'>) {
  const { trendName: label, steps, parts, onAxis, full } = reading;
  function short(value: number) {
    const mark = onAxis(value);
    return typeof mark === 'number' ? shortNumber(mark) : mark;
  }
  return parts.length > 0 ? (
    <Bars
      bars={steps}
      series={parts.map(part => part.name)}
      {...{ label, short, full }}
    />
  ) : (
    <Line unit={reading.unit} {...{ label, steps, short, full }} />
  );
}

export function CostCard({ reading, onPress }: Props) {
  return (
    <Card style={styles.fills}>
      <Touch aria-label={spoken(reading)} onPress={onPress} style={styles.head}>
        <Column gap="none">
          <Row wrap justify="space-between" style={styles.headline}>
            <Text kind="heading">{reading.name}</Text>
            <Text kind="display">{reading.value}</Text>
          </Row>
          <ChangeMark reading={reading} />
        </Column>
        <Row wrap justify="space-between">
          {reading.parts.map(part => (
            <Column key={part.name} gap="none" style={styles.fills}>
              <Text kind="small">{part.name}</Text>
              <Text kind="strong">{part.value}</Text>
            </Column>
          ))}
          <Icon name="next" color={palette.muted} />
        </Row>
      </Touch>
      <TrendChart reading={reading} />
    </Card>
  );
}

const styles = StyleSheet.create({
  small: { flexGrow: 1, flexBasis: 136, padding: 0 },
  roomy: { flexBasis: 164 },
  inside: { padding: 14, gap: space.hair },
  head: { gap: space.md },
  headline: { rowGap: 0 },
  fills: { flexGrow: 1 },
  mark: { marginLeft: -space.xs, marginVertical: -3 },
});
