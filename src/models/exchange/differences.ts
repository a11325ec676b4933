import { pick, pickBy } from 'es-toolkit';
import type { Asset } from '../assets/records';
import type { StockItem } from '../stock/records';
import type { ImportValues } from './calls';
import { tidy } from './table';

/** An asset's department, location and lifecycle are not among them: those change through its log. */
const UPDATABLE = [
  'name',
  'category',
  'manufacturer',
  'serial',
  'installDate',
  'downtimeCostPerHour',
  'stickerCode',
  'unit',
  'shelf',
  'onHand',
  'minLevel',
  'unitCost',
] as const;

/** What a row would change on a record that is here already. A blank cell changes nothing. */
export const differences = (record: Asset | StockItem, values: ImportValues) =>
  pickBy(pick(values, UPDATABLE), (value, field) => {
    const held: unknown = Reflect.get(record, field);
    return (
      value !== held && !(typeof held === 'string' && tidy(held) === value)
    );
  });
