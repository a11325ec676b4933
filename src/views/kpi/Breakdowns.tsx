import { StyleSheet, View } from 'react-native';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import {
  Card,
  Column,
  corner,
  IconPlate,
  ListRow,
  palette,
  Row,
  seriesColours,
  size,
  space,
  Text,
  Touch,
  useDesk,
} from '@ui';
import type { Board } from '@viewmodels/kpi/useDashboard';

export const CardTitle = ({ children }: { children: string }) => (
  <Text role="heading" aria-level={2} kind="heading">
    {children}
  </Text>
);

export function RankingCard({
  by,
  title,
  summary,
  assets,
}: Board['rankings'][number]) {
  return (
    <Card style={styles.fills}>
      <Row gap="md">
        <IconPlate icon={by === 'cost' ? 'ranking' : 'downtime'} />
        <Column gap="none" grow>
          <CardTitle>{title}</CardTitle>
          <Text kind="caption">{summary}</Text>
        </Column>
      </Row>
      {assets.map(asset => (
        <Touch key={asset.id} onPress={asset.open} style={styles.ranked}>
          <Row justify="space-between">
            <Text lines={1} style={styles.shrinks}>
              {asset.name}
            </Text>
            <Text kind="strong">{asset.value}</Text>
          </Row>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${100 * asset.fraction}%` }]} />
          </View>
        </Touch>
      ))}
    </Card>
  );
}

type Cells = Board['total'];

const named = (cells: Cells) =>
  cells.map(({ name, value }) => `${name} ${value}`);

function TableRow({
  name,
  texts,
  kind,
}: {
  name: string;
  texts: string[];
  kind: 'overline' | 'body' | 'strong';
}) {
  return (
    <Row style={kind !== 'overline' && styles.line}>
      <Text kind={kind} lines={2} style={styles.name}>
        {name}
      </Text>
      {texts.map((text, index) => (
        <Text key={index} kind={kind} style={styles.cell}>
          {text}
        </Text>
      ))}
    </Row>
  );
}

/** Every figure for each department at a desk, and the two that matter most on a phone. */
export function DepartmentsCard({
  departments,
  total,
}: Pick<Board, 'departments' | 'total'>) {
  const values = (cells: Cells) => cells.map(cell => cell.value);
  const only = (cells: Cells, figure: Cells[number]['figure']) =>
    cells.filter(cell => cell.figure === figure);
  return (
    <Card>
      <CardTitle>{t('kpi.departments')}</CardTitle>
      {useDesk() ? (
        <>
          <TableRow
            kind="overline"
            name={t('kpi.scope.department')}
            texts={total.map(cell => cell.name)}
          />
          <Column gap="none">
            {departments.map(({ id, name, cells, open }) => (
              <Touch
                key={id}
                aria-label={dotted(name, ...named(cells))}
                onPress={open}
                style={styles.pointable}
              >
                <TableRow kind="body" name={name} texts={values(cells)} />
              </Touch>
            ))}
            <TableRow
              kind="strong"
              name={t('kpi.total')}
              texts={values(total)}
            />
          </Column>
        </>
      ) : (
        <Column gap="none">
          {departments.map(({ id, name, cells, open }) => (
            <ListRow
              key={id}
              title={name}
              detail={dotted(...named(only(cells, 'availability')))}
              aside={<Text kind="strong">{values(only(cells, 'cost'))}</Text>}
              onPress={open}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fills: { flexGrow: 1, gap: space.hair },
  shrinks: { flexShrink: 1 },
  ranked: { minHeight: size.target, justifyContent: 'flex-end', gap: space.xs },
  track: { borderRadius: corner.round, backgroundColor: palette.tag },
  bar: {
    height: space.xs,
    minWidth: space.xs,
    borderRadius: corner.round,
    backgroundColor: seriesColours[1],
  },
  pointable: { backgroundColor: palette.card },
  line: {
    minHeight: size.target,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  name: { flex: 1.3 },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
