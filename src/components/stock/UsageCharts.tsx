import { uniq } from 'es-toolkit';
import { useState } from 'react';
import type { Format } from '@i18n/format';
import { quantityText } from '@i18n/stockWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { sumOf } from '@models/core/numbers';
import type { PartLine } from '@models/orders/terms';
import { UNIT } from '@models/stock/quantities';
import { Chips, Column } from '@ui';
import { Bars } from '@ui/charts/Bars';
import { Ranking } from '@ui/charts/Ranking';
import { shortNumber } from '@ui/charts/shortNumber';

/** A chart shows cost (null), or the quantity of one unit, so units are never added together. */
type Measure = string | null;

const amountOf = (line: PartLine, measure: Measure) => {
  if (measure === null) return line.cost;
  return line.unit === measure ? line.qty : 0;
};

const amountText = (amount: number, measure: Measure, format: Format) =>
  measure === null
    ? format.money(amount)
    : quantityText(amount, measure, format);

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
}: {
  groups: { label: string; title?: string; used: PartLine[] }[];
  measure: Measure;
}) {
  const format = useFormat();
  const scale = measure === null ? 10 ** format.moneyDigits : UNIT;
  return (
    <Bars
      label={measureName(measure)}

      bars={groups.map(({ used, ...words }) => ({
        ...words,
        values: [sumOf(used, line => amountOf(line, measure))],
      }))}
      short={value => shortNumber(value / scale)}
      full={value => amountText(value, measure, format)}
    />
  );
}

/** An order's parts, by cost or by the quantity of one unit. */
export function PartLines({
  lines,
  onItem = false,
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
      <Ranking
        full={amount => amountText(amount, measure, format)}
        entries={measured.map(line => {
          const other = measure === null ? line.unit : null;
          return {
            id: line.itemId,
            title: line.itemName,
            detail: amountText(amountOf(line, other), other, format),
            amount: amountOf(line, measure),
            onPress: onItem && (() => onItem(line.itemId)),
          };
        })}
      />
    </Column>
  );
}
