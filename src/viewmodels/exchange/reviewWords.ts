import { dotted, type Format } from '@i18n/format';
import { plainDay } from '@i18n/planningWords';
import { t } from '@i18n/translate';
import {
  importLimits,
  type ImportKind,
  type ImportRow,
  type ImportValues,
} from '@models/exchange/calls';
import { importFields } from '@models/exchange/importFields';
import { pathText } from '@models/exchange/placeIndex';
import { readDay } from '@models/exchange/readDays';
import { readNumber } from '@models/exchange/readNumbers';
import { isFilled } from '@models/exchange/table';
import { UNIT } from '@models/stock/quantities';
import type { Worksheet } from '@services/exchange/readSpreadsheet';

const SAMPLED_ROWS = 200;
export const LONGEST_SAMPLE = 80;

/** Both readings of a date such as 03/04/2021. */
export const dayOrderChoices = (text: string) =>
  (['dayFirst', 'monthFirst'] as const).map(value => {
    const day = readDay(text, value);
    return { value, label: 'value' in day ? plainDay(day.value) : text };
  });

/** Both readings of a number such as 1,250. */
export const decimalMarkChoices = (text: string) =>
  (['.', ','] as const).map(value => {
    const read = readNumber(text, 2, value);
    const figure = 'value' in read ? read.value / 100 : text;
    const wording = text.includes(value) ? 'fraction' : 'whole';
    return {
      value,
      label: t(`exchange.import.questions.${wording}`, { figure }),
    };
  });

/** The sheet's columns, each with its first value. */
export function columnChoices({ header, rows }: Worksheet) {
  const body = rows
    .slice(0, SAMPLED_ROWS)
    .filter(({ line }) => line > header.line);
  return header.cells.slice(0, importLimits.columns).flatMap((name, value) => {
    const row = body.find(({ cells }) => isFilled(cells[value] ?? ''));
    const sample = row && String(row.shown?.(value) ?? row.cells[value]);
    if (name === '' && !sample) return [];
    return {
      value,
      label:
        String(name) ||
        t('exchange.import.columns.unnamed', { position: value + 1 }),
      hint: sample?.slice(0, LONGEST_SAMPLE),
    };
  });
}

/** The fields that an update changes, each with its number of records. */
export function updateHint(kind: ImportKind, changing: Record<string, number>) {
  const changes = importFields[kind].flatMap(({ name }) => {
    const count = changing[name];
    return count
      ? t('exchange.import.change', {
          field: t(`exchange.fields.${name}`),
          count,
        })
      : [];
  });
  return t('exchange.import.updateHint', {
    context: kind,
    changes: changes.join(', '),
  });
}

/** A row as it will be saved. */
export function rowWords(
  { line, values, path }: ImportRow,
  defaults: ImportValues,
  format: Format,
) {
  const { onHand, minLevel, installDate } = values;
  const cost = values.unitCost ?? values.downtimeCostPerHour;
  return {
    line,
    title: dotted(values.tag ?? values.sku, values.name),
    detail: dotted(
      values.department,
      pathText(path),
      installDate && plainDay(installDate),
      onHand !== undefined &&
        `${format.number(onHand / UNIT)} ${values.unit ?? defaults.unit}`,
      minLevel !== undefined &&
        t('exchange.import.minimum', {
          figure: format.number(minLevel / UNIT),
        }),
      cost !== undefined && format.money(cost),
    ),
  };
}
