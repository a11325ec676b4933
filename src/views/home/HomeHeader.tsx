import { StyleSheet } from 'react-native';
import { t } from '@i18n/translate';
import {
  BrandMark,
  Card,
  Column,
  IconPlate,
  offered,
  palette,
  Row,
  space,
  Text,
  Touch,
  useDesk,
  type Tool,
} from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import type { Counter } from '@viewmodels/home/counter';

export function Greeting({
  date,
  greeting,
}: {
  date: string;
  greeting: string;
}) {
  const desk = useDesk();
  return (
    <Row gap="md">
      {!desk && <BrandMark size={48} />}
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

export function Shortcuts() {
  const { to, mayOpen } = useNavigate();
  const shortcuts = offered<Tool>([
    mayOpen('Scan') && {
      icon: 'scan',
      label: t('home.shortcuts.scan'),
      onPress: () => to('Scan'),
    },
    mayOpen('NewRequest') && {
      icon: 'add',
      label: t('home.shortcuts.report'),
      onPress: () => to('NewRequest'),
    },
    mayOpen('Assistant') && {
      icon: 'assistant',
      label: t('home.shortcuts.assistant'),
      onPress: () => to('Assistant'),
    },
  ]);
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
