import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { quantityText } from '@i18n/stockWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { sumOf } from '@models/core/numbers';
import type { PartLine } from '@models/orders/terms';
import { UNIT } from '@models/stock/quantities';
import { Chips, Column, ListRow, Text } from '@ui';
import { Bars } from '@ui/charts/Bars';
import { shortNumber } from '@ui/charts/shortNumber';

/** A chart shows cost (null), or the quantity of one unit, so units are never added together. */
type Measure = string | null;

const amountOf = (line: PartLine, measure: Measure) => {
  if (measure === null) return line.cost;
  return line.unit === measure ? line.qty : 0;
};

const measureName = (unit: Measure) =>
  unit === null ? t('stock.usage.cost') : t('stock.usage.quantity', { unit });

export function MeasureChips({
  measures,
  ...choosing
}: {
  measures: Measure[];
  value: Measure;
  onChange(measure: Measure): void;
}) {
  return (
    <Chips
      label={t('stock.usage.measure')}
      choices={measures.map(value => ({ value, label: measureName(value) }))}
      {...choosing}
    />
  );
}

export function UsageBars({
  groups,
  measure,
  startAt,
}: {
  groups: { label: string; title?: string; used: PartLine[] }[];
  measure: Measure;
  startAt?: number;
}) {
  const format = useFormat();
  const scale = measure === null ? 10 ** format.moneyDigits : UNIT;
  return (
    <Bars
      label={measureName(measure)}
      startAt={startAt}
      bars={groups.map(({ used, ...words }) => ({
        ...words,
        values: [sumOf(used, line => amountOf(line, measure))],
      }))}
      short={value => shortNumber(value / scale)}
      full={value =>
        measure === null
          ? format.money(value)
          : quantityText(value, measure, format)
      }
    />
  );
}

const MOST_BARS = 5;

/** An order's parts: a bar for each of the largest, then all of them in figures. */
export function PartLines({
  lines,
  onItem,
}: {
  lines: PartLine[];
  onItem?: ((itemId: string) => void) | false;
}) {
  const format = useFormat();
  const [picked, setPicked] = useState<Measure>(null);
  const units = uniq(lines.map(line => line.unit));
  const measure = units.find(unit => unit === picked) ?? null;
  const measured = lines
    .filter(line => measure === null || line.unit === measure)
    .sort((a, b) => amountOf(b, measure) - amountOf(a, measure));
  return (
    <Column>
      <MeasureChips
        measures={[null, ...units]}
        value={measure}
        onChange={setPicked}
      />
      <UsageBars
        measure={measure}
        startAt={0}
        groups={measured
          .slice(0, MOST_BARS)
          .map(line => ({ label: line.itemName, used: [line] }))}
      />
      {measured.length > MOST_BARS && (
        <Text kind="small" centred>
          {t('stock.usage.largest', { total: MOST_BARS })}
        </Text>
      )}
      <Column gap="none">
        {lines.map(({ itemId, itemName, qty, unit, cost }) => (
          <ListRow
            key={itemId}
            icon="stock"
            title={itemName}
            detail={quantityText(qty, unit, format)}
            aside={<Text kind="strong">{format.money(cost)}</Text>}
            onPress={onItem && (() => onItem(itemId))}
          />
        ))}
      </Column>
    </Column>
  );
}
