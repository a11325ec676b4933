import { memoize, sortBy } from 'es-toolkit';
import type { Format } from '@i18n/format';
import { hoursText } from '@i18n/orderWords';
import { t as translate, type TextKey } from '@i18n/translate';
import { byTag, naturalKey, sortedBy } from '@models/assets/listing';
import type { Asset } from '@models/assets/records';
import { sumOf } from '@models/core/numbers';
import type { ImportKind } from '@models/exchange/calls';
import { importFields, type FieldName } from '@models/exchange/importFields';
import { exactPaths } from '@models/exchange/placeIndex';
import type { Holdings } from '@models/exchange/planImport';
import { isUnclearNumber } from '@models/exchange/readNumbers';
import { laborTotals } from '@models/orders/labor';
import type { ServiceOrder } from '@models/orders/records';
import { UNIT } from '@models/stock/quantities';
import type { StockItem } from '@models/stock/records';

type Value = string | number | null;
type Line = Record<string, Value>;

/** Every line names its columns, so each name is looked up once. */
const t = memoize((key: TextKey) => translate(key));
const title = (field: FieldName) => t(`exchange.fields.${field}`);
const priced = (name: string, { currency }: Format) => `${name} (${currency})`;

const tableOf = (lines: Line[]): Value[][] => [
  Object.keys(lines[0] ?? {}),
  ...lines.map(line => Object.values(line)),
];

/** "1.255" gets a last 0, so that nobody reads its point as a thousands mark. */
const clear = (figure: string) =>
  isUnclearNumber(figure) ? `${figure}0` : figure;
const quantity = (thousandths: number) => clear(String(thousandths / UNIT));
const amount = (minorUnits: number, { moneyDigits }: Format) =>
  clear((minorUnits / 10 ** moneyDigits).toFixed(moneyDigits));
const instant = (at: number | null, format: Format) =>
  at === null ? null : format.pattern(at, 'YYYY-MM-DD HH:mm');
const hours = (count: number) => Number(count.toFixed(4));

export const templateTable = (kind: ImportKind) => [
  importFields[kind].map(({ name, holds }) =>
    holds === 'day' ? `${title(name)} (YYYY-MM-DD)` : title(name),
  ),
];

export function assetTable(
  assets: readonly Asset[],
  { departments, locations }: Pick<Holdings, 'departments' | 'locations'>,
  format: Format,
) {
  const paths = exactPaths(locations);
  return tableOf(
    byTag(assets).map(asset => ({
      [title('tag')]: asset.tag,
      [title('name')]: asset.name,
      [title('category')]: asset.category,
      [title('department')]: departments[asset.departmentId]?.name ?? null,
      [title('location')]: paths[asset.locationId] ?? null,
      [title('manufacturer')]: asset.manufacturer,
      [title('serial')]: asset.serial,
      [title('installDate')]: asset.installDate,
      [priced(title('downtimeCostPerHour'), format)]: amount(
        asset.downtimeCostPerHour,
        format,
      ),
      [title('lifecycle')]: asset.lifecycle,
      [title('stickerCode')]: asset.stickerCode,
      [t('exchange.columns.qrCode')]: asset.qrCode,
    })),
  );
}

export const stockTable = (items: readonly StockItem[], format: Format) =>
  tableOf(
    sortedBy(items, item => naturalKey(item.sku)).map(item => ({
      [title('sku')]: item.sku,
      [title('name')]: item.name,
      [title('unit')]: item.unit,
      [title('onHand')]: quantity(item.onHand),
      [title('minLevel')]: quantity(item.minLevel),
      [priced(title('unitCost'), format)]: amount(item.unitCost, format),
      [title('shelf')]: item.shelf,
      [t('exchange.columns.archived')]: t(
        item.archived ? 'common.yes' : 'common.no',
      ),
    })),
  );

const naming = (order: ServiceOrder): Line => ({
  [t('exchange.columns.order')]: order.number,
  [t('orders.fields.title')]: order.title,
  [t('orders.fields.status')]: t(`orders.status.${order.status}`),
  [t('exchange.columns.assetTag')]: order.assetTag,
  [t('orders.fields.asset')]: order.assetName,
  [title('department')]: order.departmentName,
});

function orderLine(order: ServiceOrder, format: Format): Line {
  const partsCost = sumOf(order.parts, part => part.cost);
  return {
    [title('location')]: order.locationName,
    [t('orders.fields.type')]: t(`orders.type.${order.type}`),
    [t('orders.fields.priority')]: t(`orders.priority.${order.priority}`),
    [t('exchange.columns.requester')]: order.requesterName,
    [t('orders.fields.assignee')]: order.assigneeName,
    [t('exchange.columns.created')]: instant(order.createdAt, format),
    [t('exchange.columns.scheduled')]: instant(order.scheduledStart, format),
    [t('orders.fields.deadline')]: instant(order.deadline, format),
    [t('exchange.columns.started')]: instant(order.startedAt, format),
    [t('exchange.columns.ended')]: instant(order.endedAt, format),
    [t('exchange.columns.laborHours')]: hours(order.laborHours),
    [priced(t('exchange.columns.laborCost'), format)]: amount(
      order.laborCost,
      format,
    ),
    [priced(t('exchange.columns.partsCost'), format)]: amount(
      partsCost,
      format,
    ),
    [priced(t('exchange.columns.totalCost'), format)]: amount(
      order.laborCost + partsCost,
      format,
    ),
    [t('exchange.columns.labor')]: order.labor
      .filter(entry => entry.end !== null)
      .map(
        entry =>
          `${entry.userName} ${hoursText(laborTotals([entry]).laborHours)}`,
      )
      .join(' | '),
    [t('exchange.columns.parts')]: order.parts
      .map(({ qty, unit, itemName }) => `${qty / UNIT} ${unit} ${itemName}`)
      .join(' | '),
    [t('orders.fields.description')]: order.description,
    [t('orders.fields.notes')]: order.notes,
    [t('orders.fields.reason')]: order.reason,
  };
}

const orderLayouts = {
  orders: (order: ServiceOrder, format: Format) => [orderLine(order, format)],
  labor: ({ labor }: ServiceOrder, format: Format) =>
    labor.map((entry): Line => {
      const totals = entry.end === null ? null : laborTotals([entry]);
      return {
        [t('exchange.columns.person')]: entry.userName,
        [t('exchange.columns.from')]: instant(entry.start, format),
        [t('exchange.columns.until')]: instant(entry.end, format),
        [t('exchange.columns.hours')]: totals && hours(totals.laborHours),
        [priced(t('exchange.columns.rate'), format)]: amount(
          entry.rate,
          format,
        ),
        [priced(t('exchange.columns.cost'), format)]:
          totals && amount(totals.laborCost, format),
      };
    }),
  parts: ({ parts }: ServiceOrder, format: Format) =>
    parts.map((part): Line => ({
      [t('exchange.columns.part')]: part.itemName,
      [t('exchange.columns.quantity')]: quantity(part.qty),
      [title('unit')]: part.unit,
      [priced(t('exchange.columns.cost'), format)]: amount(part.cost, format),
    })),
};

export type OrderLayout = keyof typeof orderLayouts;

export const orderTable = (
  orders: readonly ServiceOrder[],
  layout: OrderLayout,
  format: Format,
) =>
  tableOf(
    sortBy(orders, ['number']).flatMap(order =>
      orderLayouts[layout](order, format).map(line => ({
        ...naming(order),
        ...line,
      })),
    ),
  );
