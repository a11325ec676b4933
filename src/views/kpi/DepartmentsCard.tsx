import { StyleSheet, useWindowDimensions } from 'react-native';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import { Column, ListRow, palette, Row, size, Text, Touch } from '@ui';
import { TotalCard } from '@ui/charts/TotalCard';
import type { Board } from '@viewmodels/kpi/useDashboard';

/** The narrowest window with room for a column per figure. */
const TABLE_WIDTH = 900;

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

/** Every figure for each department where there is room, and otherwise the two that matter most. */
export function DepartmentsCard({
  departments,
  total,
}: Pick<Board, 'departments' | 'total'>) {
  const values = (cells: Cells) => cells.map(cell => cell.value);
  const only = (cells: Cells, figure: Cells[number]['figure']) =>
    cells.filter(cell => cell.figure === figure);
  return (
    <TotalCard title={t('kpi.departments')}>
      {useWindowDimensions().width >= TABLE_WIDTH ? (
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
    </TotalCard>
  );
}

const styles = StyleSheet.create({
  pointable: { backgroundColor: palette.card },
  line: {
    minHeight: size.target,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  name: { flex: 1.3 },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
