import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  BrandMark,
  Card,
  Column,
  IconPlate,
  offered,
  palette,
  Row,
  size,
  space,
  Text,
  Touch,
  useDesk,
  type Offered,
  type Tool,
} from '@ui';
import type { Counter } from '@viewmodels/home/counter';

export function Greeting({
  date,
  greeting,
}: {
  date: string;
  greeting: string;
}) {
  const desk = useDesk();
  const roomy = useWindowDimensions().width > size.smallPhone;
  return (
    <Row gap="md">
      {!desk && roomy && <BrandMark size={48} />}
      <Column gap="none" grow>
        <Text kind="caption" color={desk ? undefined : palette.onNavy}>
          {date}
        </Text>
        <Text
          role="heading"
          kind={desk ? 'display' : 'title'}
          color={desk ? undefined : palette.onSolid}
          lines={2}
        >
          {greeting}
        </Text>
      </Column>
    </Row>
  );
}

export function Counters({
  counters,
  counting,
}: {
  counters: Counter[];
  /** A zero is not yet known to be one. */
  counting: boolean;
}) {
  const shown = (count: number) => (counting && count === 0 ? '–' : count);
  return (
    <Card style={styles.counters}>
      {counters.map(({ label, count, alarming, open }, index) => (
        <Touch
          key={label}
          aria-label={`${label}: ${shown(count)}`}
          onPress={open}
          style={[styles.counter, index > 0 && styles.divided]}
        >
          <Text
            kind="figure"
            color={alarming && count > 0 ? palette.danger : undefined}
          >
            {shown(count)}
          </Text>
          <Text kind="caption" centred>
            {label}
          </Text>
        </Touch>
      ))}
    </Card>
  );
}

export function Shortcuts(props: { shortcuts: Offered<Tool> }) {
  const shortcuts = offered(props.shortcuts);
  if (shortcuts.length === 0) return null;
  return (
    <Row align="stretch">
      {shortcuts.map(({ icon, label, onPress }) => (
        <Card key={label} onPress={onPress} style={styles.shortcut}>
          <IconPlate icon={icon} />
          <Text kind="strong" centred>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  counters: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 14,
  },
  counter: { flex: 1, alignItems: 'center', paddingHorizontal: 4 },
  divided: { borderLeftWidth: 1, borderLeftColor: palette.border },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 4,
    paddingVertical: space.md,
  },
});
